import { LIMITS } from '../limits.generated';
import type { WeightUnit } from '../types';
import { getCell } from './cells';
import type { Header } from './findHeader';
import { memoizeByText } from './memoizeByText';
import { isEmptyRow, type CsvRow } from './readCsvRows';
import { SetParser, type Rejection } from './SetParser';
import { REQUIRED_FIELDS, type ParsedSet, type SkippedRow } from './types';
import { toLookupKey } from './words';

const MAX_REPORTED_VALUE_LENGTH = 60;

/** The rows of one exercise within a workout. */
export interface ExerciseRows {
  firstCells: string[];
  notes: Set<string>;
  sets: ParsedSet[];
}

/** The rows of one workout. Its date is parsed later, once the file's date order is known. */
export interface WorkoutRows {
  dateText: string;
  lineNumber: number;
  firstCells: string[];
  notes: string;
  exercises: Map<string, ExerciseRows>;
  setLineNumbers: number[];
}

/** Groups the rows of one file into workouts and exercises, and lists those that it skips. */
export class RowCollector {
  readonly workouts = new Map<string, WorkoutRows>();
  readonly skippedRows: SkippedRow[] = [];
  readonly setParser: SetParser;
  private readonly minCellCount: number;
  private readonly toLookupKey = memoizeByText(toLookupKey);

  constructor(
    private readonly header: Header,
    fallbackUnit: WeightUnit,
  ) {
    this.setParser = new SetParser(header, fallbackUnit);
    this.minCellCount = Math.max(...REQUIRED_FIELDS.map((field) => header.columns[field] ?? 0)) + 1;
  }

  addRow(row: CsvRow): void {
    const rejection = this.collectRow(row);
    if (rejection === null || isEmptyRow(row)) return;
    const value = rejection.value.trim().slice(0, MAX_REPORTED_VALUE_LENGTH);
    this.skippedRows.push({ lineNumber: row.lineNumber, reason: rejection.reason, value });
  }

  private collectRow({ cells, lineNumber, isBroken }: CsvRow): Rejection | null {
    const { columns, delimiter } = this.header;
    // A surplus cell means an unquoted delimiter, which shifts every value after it.
    if (isBroken || cells.length > this.header.cells.length || cells.length < this.minCellCount) {
      return { reason: 'malformed_row', value: cells.join(delimiter) };
    }
    if (getCell(cells, columns.exercise).trim() === '') {
      return { reason: 'missing_exercise', value: getCell(cells, columns.date) };
    }

    const workout = this.getWorkout(cells, lineNumber);
    const exercise = this.getExercise(workout, cells);
    workout.notes ||= getCell(cells, columns.workoutNotes);
    const note = getCell(cells, columns.exerciseNotes);
    if (note !== '') exercise.notes.add(note);
    if (this.setParser.isAnnotation(cells)) return null;

    const set = this.setParser.parseSet(cells, exercise.sets);
    if ('reason' in set) return set;
    if (workout.setLineNumbers.length === LIMITS.workoutSetCount.max) {
      return { reason: 'too_many_sets', value: workout.dateText };
    }
    exercise.sets.push(set);
    workout.setLineNumbers.push(lineNumber);
    return null;
  }

  private getWorkout(cells: string[], lineNumber: number): WorkoutRows {
    const { date, startTime, workoutId, workoutName } = this.header.columns;
    const dateText = getCell(cells, date).trim();
    const identity = this.toLookupKey(getCell(cells, workoutId ?? workoutName));
    const key = `${dateText}\n${startTime === date ? '' : getCell(cells, startTime)}\n${identity}`;
    let workout = this.workouts.get(key);
    if (workout === undefined) {
      workout = {
        dateText,
        lineNumber,
        firstCells: cells,
        notes: '',
        exercises: new Map(),
        setLineNumbers: [],
      };
      this.workouts.set(key, workout);
    }
    return workout;
  }

  /** Rows are grouped by name, not by adjacency, because FitNotes interleaves a superset's sets. */
  private getExercise(workout: WorkoutRows, cells: string[]): ExerciseRows {
    const { exercise: name, exerciseIndex, equipment, superset } = this.header.columns;
    const key = `${getCell(cells, exerciseIndex ?? name).trim()}\n${getCell(cells, superset ?? equipment)}`;
    let exercise = workout.exercises.get(key);
    if (exercise === undefined) {
      exercise = { firstCells: cells, notes: new Set(), sets: [] };
      workout.exercises.set(key, exercise);
    }
    return exercise;
  }
}
