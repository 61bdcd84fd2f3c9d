import { LIMITS } from '../limits.generated';
import { normalizeSupersets } from '../supersets';
import { TRACKED_LIFTS, TRAINING_PLANS } from '../types';
import { getCell, parseBoolean, parseChoice, unescapeText } from './cells';
import { findEquipment, findMuscleGroup } from './exerciseAttributes';
import type { Header } from './findHeader';
import { parseDurationMs } from './parseDuration';
import { parseTimestamp, type Timestamp } from './parseTimestamp';
import type { ExerciseRows, WorkoutRows } from './RowCollector';
import type { DateOrder, Field, ParsedExercise, ParsedWorkout, SourceExercise } from './types';

/** Cuts `text` to `maxLength` without splitting a surrogate pair, which the server would reject. */
function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength ? text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '') : text;
}

/** Turns the grouped rows of one file into workouts. */
export class WorkoutAssembler {
  private readonly sourcesByKey = new Map<string, SourceExercise>();
  private readonly workoutCountsByStart = new Map<string, number>();

  constructor(
    private readonly header: Header,
    private readonly dateOrder: DateOrder,
  ) {}

  /** Returns null when the workout's date is invalid. */
  assembleWorkout(rows: WorkoutRows): ParsedWorkout | null {
    const cells = rows.firstCells;
    const { date: dateIndex, startTime: startIndex } = this.header.columns;
    const day = parseTimestamp(rows.dateText, this.dateOrder);
    if (day === null) return null;
    const start = (startIndex === dateIndex ? null : this.readTimestamp(cells, 'startTime')) ?? day;
    const endedAtMs =
      this.readTimestamp(cells, 'endTime')?.instantMs ??
      start.instantMs + parseDurationMs(this.readCell(cells, 'duration'));
    const exercises = [...rows.exercises.values()]
      .filter(({ sets }) => sets.length > 0)
      .map((exerciseRows) => this.assembleExercise(exerciseRows));
    const planText = this.readCell(cells, 'plan');

    return {
      name: this.toUserText(this.readCell(cells, 'workoutName'), LIMITS.workoutName.max),
      date: day.date,
      startedAtMs: start.instantMs,
      endedAtMs: Math.max(endedAtMs, start.instantMs),
      notes: this.toUserText(rows.notes, LIMITS.notes.max),
      plan: planText === '' ? null : parseChoice(planText, TRAINING_PLANS),
      importKey:
        this.toUserText(this.readCell(cells, 'importKey'), LIMITS.importKey.max) ||
        this.createImportKey(start),
      exercises: normalizeSupersets(exercises),
      sets: exercises.flatMap(({ sets }) => sets),
    };
  }

  /**
   * A workout is identified by its start alone, so that it is recognized in a later export even if
   * it was renamed or edited, or the file is read in another unit.
   */
  private createImportKey(start: Timestamp): string {
    const earlierCount = this.workoutCountsByStart.get(start.key) ?? 0;
    this.workoutCountsByStart.set(start.key, earlierCount + 1);
    return earlierCount === 0 ? start.key : `${start.key}#${earlierCount + 1}`;
  }

  private assembleExercise({ firstCells, notes, sets }: ExerciseRows): ParsedExercise {
    const supersetGroup = parseInt(this.readCell(firstCells, 'superset'), 10);
    return {
      source: this.getSource(firstCells),
      notes: notes.size === 0 ? '' : this.toUserText([...notes].join('\n'), LIMITS.notes.max),
      supersetGroup: Number.isNaN(supersetGroup) ? null : supersetGroup,
      sets,
    };
  }

  private getSource(cells: string[]): SourceExercise {
    const id = this.readCell(cells, 'exerciseId').trim();
    const name = this.readCell(cells, 'exercise');
    const equipmentText = this.readCell(cells, 'equipment');
    const key = id || `${name.trim().toLowerCase()}\n${equipmentText.toLowerCase()}`;
    let source = this.sourcesByKey.get(key);
    if (source === undefined) {
      const assistedText = this.readCell(cells, 'isAssisted');
      source = {
        key,
        name: this.toUserText(name, LIMITS.name.max),
        id: id || null,
        muscleGroup: findMuscleGroup(this.readCell(cells, 'category')),
        equipment: findEquipment(equipmentText),
        trackedLift: parseChoice(this.readCell(cells, 'trackedLift'), TRACKED_LIFTS),
        isAssisted: assistedText === '' ? null : parseBoolean(assistedText),
      };
      this.sourcesByKey.set(key, source);
    }
    return source;
  }

  private readCell(cells: string[], field: Field): string {
    return getCell(cells, this.header.columns[field]);
  }

  private readTimestamp(cells: string[], field: Field): Timestamp | null {
    const text = this.readCell(cells, field);
    return text === '' ? null : parseTimestamp(text, this.dateOrder);
  }

  private toUserText(cell: string, maxLength: number): string {
    return truncateText(unescapeText(cell, this.header.format), maxLength);
  }
}
