import { detectDateOrder } from './detectDateOrder';
import { findHeader } from './findHeader';
import { ImportError } from './ImportError';
import { readCsvBatch } from './readCsvRows';
import { RowCollector } from './RowCollector';
import type { ParsedFile, ParsedWorkout, ParseOptions } from './types';
import { WorkoutAssembler } from './WorkoutAssembler';

export const MAX_FILE_MEGABYTES = 20;

/** The share of the progress that reading rows takes. Assembling workouts takes the rest. */
const ROW_PROGRESS_SHARE = 0.8;

function normalizeText(text: string): string {
  if (text.includes('\0')) throw new ImportError({ code: 'not_text' });
  if (text.trim() === '') throw new ImportError({ code: 'empty_file' });
  return text.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n');
}

/**
 * Parses an export in short steps, each of which yields the progress from 0 to 1, so that the caller
 * can let the screen update. Throws an ImportError when the file as a whole cannot be read.
 */
export function* parseWorkoutCsvInSteps(
  rawText: string,
  options: ParseOptions,
): Generator<number, ParsedFile> {
  const text = normalizeText(rawText);
  const header = findHeader(text, options);

  const collector = new RowCollector(header, options.fallbackUnit);
  for (let position = header.end; position.offset < text.length;) {
    const batch = readCsvBatch(text, header.delimiter, position);
    batch.rows.forEach((row) => collector.addRow(row));
    position = batch.end;
    yield (ROW_PROGRESS_SHARE * position.offset) / text.length;
  }

  const { skippedRows } = collector;
  const groups = [...collector.workouts.values()].filter((rows) => rows.setLineNumbers.length > 0);
  const assembler = new WorkoutAssembler(header, options.dateOrder ?? detectDateOrder(groups));
  const workouts: ParsedWorkout[] = [];
  for (const [index, rows] of groups.entries()) {
    const workout = assembler.assembleWorkout(rows);
    if (workout !== null && (options.today === undefined || workout.date <= options.today)) {
      workouts.push(workout);
    } else {
      const reason = workout === null ? 'invalid_date' : 'future_date';
      for (const lineNumber of rows.setLineNumbers) {
        skippedRows.push({ lineNumber, reason, value: rows.dateText });
      }
    }
    yield ROW_PROGRESS_SHARE + ((1 - ROW_PROGRESS_SHARE) * index) / groups.length;
  }

  return {
    format: header.format,
    workouts: workouts.sort((left, right) => left.startedAtMs - right.startedAtMs),
    skippedRows: skippedRows.sort((left, right) => left.lineNumber - right.lineNumber),
    usesFallbackUnit: collector.setParser.usesFallbackUnit,
  };
}

/** Parses a Strong, Hevy, FitNotes or Ironline export. Throws an ImportError if it cannot. */
export function parseWorkoutCsv(text: string, options: ParseOptions): ParsedFile {
  const steps = parseWorkoutCsvInSteps(text, options);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
