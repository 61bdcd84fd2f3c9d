import type { WeightUnit } from '../types';
import { HEADER_NAMES } from './headerNames';
import { ImportError } from './ImportError';
import { isEmptyRow, readCsvBatch, type CsvPosition } from './readCsvRows';
import { findStrongColumns } from './strongLayouts';
import { REQUIRED_FIELDS, type Columns, type FileFormat, type ParseOptions } from './types';
import { findWeightUnit } from './unitNames';
import { indexByName, toLookupKey, toWords } from './words';

const DELIMITERS = [',', ';', '\t', '|'];
/** How many lines of titles and empty rows may precede the header. */
const MAX_HEADER_LINE_NUMBER = 30;
const FIELDS_BY_NAME = indexByName(HEADER_NAMES);
const NUMBER_PATTERN = /^\s*[\d.,]+\s*$/;

export interface Header {
  cells: string[];
  delimiter: string;
  columns: Columns;
  format: FileFormat;
  /** The unit that the weight column's name states. */
  weightUnit: WeightUnit | null;
  /** Where the rows under the header start. */
  end: CsvPosition;
}

function findHeaderUnit(cell: string): WeightUnit | null {
  return toWords(cell).map(findWeightUnit).find(Boolean) ?? null;
}

/** Recognizes `Weight`, `Weight (kgs)`, `weight_lbs` and a bare `kg`. */
function isWeightHeader(cell: string): boolean {
  const words = toWords(cell);
  const name = words.filter((word) => findWeightUnit(word) === null).join('');
  return words.length > 0 && (name === '' || FIELDS_BY_NAME.get(name) === 'weight');
}

function identifyColumns(cells: string[], preferredUnit: WeightUnit): Columns {
  const columns: Columns = {};
  cells.forEach((cell, index) => {
    const field = isWeightHeader(cell) ? 'weight' : FIELDS_BY_NAME.get(toLookupKey(cell));
    if (field === undefined) return;
    // One FitNotes layout has a column for each unit.
    const isPreferredWeight = field === 'weight' && findHeaderUnit(cell) === preferredUnit;
    if (columns[field] === undefined || isPreferredWeight) columns[field] = index;
  });
  if (columns.startTime !== undefined) columns.date ??= columns.startTime;
  return columns;
}

function identifyFormat(columns: Columns): FileFormat {
  if (columns.importKey !== undefined && columns.exerciseId !== undefined) return 'ironline';
  if (columns.setOrder !== undefined) return 'strong';
  if (columns.setType !== undefined && columns.startTime !== undefined) return 'hevy';
  return columns.category === undefined ? 'other' : 'fitnotes';
}

function splitLine(line: string, delimiter: string): string[] {
  return readCsvBatch(line, delimiter, { offset: 0, lineNumber: 1 }).rows[0]?.cells ?? [];
}

type Candidate = Pick<Header, 'cells' | 'delimiter' | 'columns' | 'end'>;

/** Returns the leading lines that could be a header, each split by its most frequent delimiter. */
function listCandidates(text: string, preferredUnit: WeightUnit): Candidate[] {
  let offset = 0;
  return text.split('\n', MAX_HEADER_LINE_NUMBER).flatMap((line, index) => {
    offset += line.length + 1;
    const delimiter = DELIMITERS.reduce((best, other) =>
      line.split(other).length > line.split(best).length ? other : best,
    );
    const cells = splitLine(line, delimiter);
    const nameCount = cells.filter((cell) => cell.trim() !== '').length;
    const isData = cells.some((cell) => NUMBER_PATTERN.test(cell));
    if (nameCount < REQUIRED_FIELDS.length || isData) return [];
    const end = { offset, lineNumber: index + 2 };
    return [{ cells, delimiter, columns: identifyColumns(cells, preferredUnit), end }];
  });
}

function rankCandidate({ columns, cells }: Candidate): number {
  return Object.keys(columns).length + cells.filter(Boolean).length;
}

/** Finds the header row and identifies its columns. Throws an ImportError if it cannot. */
export function findHeader(text: string, options: ParseOptions): Header {
  const candidates = listCandidates(text, options.fallbackUnit);
  if (candidates.length === 0) throw new ImportError({ code: 'missing_header' });
  const candidate = candidates.reduce((best, other) =>
    rankCandidate(other) > rankCandidate(best) ? other : best,
  );

  const { rows } = readCsvBatch(text, candidate.delimiter, candidate.end);
  const examples = rows.find((row) => !isEmptyRow(row))?.cells ?? [];
  const namedColumns = { ...candidate.columns, ...options.columns };
  const columns = findStrongColumns(namedColumns, examples) ?? namedColumns;

  if (columns.setCount !== undefined) throw new ImportError({ code: 'aggregated_sets' });
  if (REQUIRED_FIELDS.some((field) => columns[field] === undefined)) {
    throw new ImportError({ code: 'unknown_columns', headers: candidate.cells, examples, columns });
  }
  const weightUnit = findHeaderUnit(candidate.cells[columns.weight ?? -1] ?? '');
  return { ...candidate, columns, format: identifyFormat(columns), weightUnit };
}
