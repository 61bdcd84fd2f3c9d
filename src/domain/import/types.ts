import type {
  Equipment,
  LocalDate,
  MuscleGroup,
  SetEntry,
  TrackedLift,
  WeightUnit,
  WorkoutSession,
} from '../types';

export type FileFormat = 'strong' | 'hevy' | 'fitnotes' | 'ironline' | 'other';

export const REQUIRED_FIELDS = ['date', 'exercise', 'weight', 'reps'] as const;
export type RequiredField = (typeof REQUIRED_FIELDS)[number];

export type Field =
  | RequiredField
  | 'workoutId'
  | 'workoutName'
  | 'workoutNotes'
  | 'startTime'
  | 'endTime'
  | 'duration'
  | 'plan'
  | 'importKey'
  | 'exerciseIndex'
  | 'exerciseId'
  | 'exerciseNotes'
  | 'category'
  | 'equipment'
  | 'trackedLift'
  | 'isAssisted'
  | 'superset'
  | 'setOrder'
  | 'setCount'
  | 'setType'
  | 'isWarmup'
  | 'status'
  | 'weightUnit'
  | 'enteredUnit'
  | 'assistance'
  | 'rpe';

/** The column index of each field that a file has. */
export type Columns = Partial<Record<Field, number>>;

/** How to read a date such as 01/02/24. */
export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

export interface ParseOptions {
  /** The unit of the weights for which the file states none. */
  fallbackUnit: WeightUnit;
  /** The user's answer to an `ambiguous_dates` problem. */
  dateOrder?: DateOrder;
  /** The user's answer to an `unknown_columns` problem. */
  columns?: Columns;
  /** When given, rows dated later are skipped. */
  today?: LocalDate;
}

export type SkipReason =
  | 'malformed_row'
  | 'invalid_date'
  | 'future_date'
  | 'missing_exercise'
  | 'no_reps'
  | 'invalid_reps'
  | 'invalid_weight'
  | 'unknown_unit'
  | 'not_completed'
  | 'too_many_sets';

export interface SkippedRow {
  /** The 1-based line on which the row starts. */
  lineNumber: number;
  reason: SkipReason;
  /** The text that identifies the problem: the unreadable cell, or else the exercise name. */
  value: string;
}

/** An exercise as the file describes it. */
export interface SourceExercise {
  /** Unique within the file. */
  key: string;
  name: string;
  /** Only Ironline's own export has ids. */
  id: string | null;
  muscleGroup: MuscleGroup | null;
  equipment: Equipment | null;
  trackedLift: TrackedLift | null;
  isAssisted: boolean | null;
}

/** `weightKg` is the weight as written, which is assistance if the exercise proves to be assisted. */
export type ParsedSet = Omit<SetEntry, 'assistanceKg'>;

export interface ParsedExercise {
  source: SourceExercise;
  notes: string;
  supersetGroup: number | null;
  sets: ParsedSet[];
}

export interface ParsedWorkout extends Pick<
  WorkoutSession,
  'name' | 'date' | 'startedAtMs' | 'endedAtMs' | 'notes' | 'plan'
> {
  importKey: string;
  exercises: ParsedExercise[];
  /** The sets of all `exercises`, in order. */
  sets: ParsedSet[];
}

export interface ParsedFile {
  format: FileFormat;
  /** Oldest first. */
  workouts: ParsedWorkout[];
  /** In line order. Empty rows, rest timers and note rows are not listed. */
  skippedRows: SkippedRow[];
  /** Whether any weight above 0 was read in `fallbackUnit`. */
  usesFallbackUnit: boolean;
}

export interface SourceUsage {
  source: SourceExercise;
  setCount: number;
}

/** What a file's exercise becomes: the existing `exerciseId`, or else a new custom exercise. */
export interface ExerciseChoice {
  exerciseId: string | null;
  /** Applies to a new custom exercise. */
  muscleGroup: MuscleGroup;
}

/** The proposed choice. `exerciseId` is set only when that exercise is certainly the same. */
export interface ExerciseMatch extends SourceUsage, ExerciseChoice {
  /** A similar catalog exercise to offer. It is never applied unless the user picks it. */
  suggestedExerciseId: string | null;
}
