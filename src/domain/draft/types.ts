import type { RestTimer } from '../restTimer';
import type { LocalDate, TrainingPlan, WeightUnit } from '../types';

/** The load of a set, or the assistance on an assisted exercise. */
export interface EnteredWeight {
  kg: number;
  enteredUnit: WeightUnit;
}

export interface SetValues {
  weight: EnteredWeight | null;
  reps: number | null;
}

export type SetField = keyof SetValues;

/** A set row. Its own `weight` and `reps` are null until they are typed or accepted. */
export interface DraftSet extends SetValues {
  /** Identifies the row within its draft. */
  key: number;
  isWarmup: boolean;
  isCompleted: boolean;
  rpe: number | null;
  /** The placeholders, which completing the set accepts. */
  suggested: SetValues;
  /** The same set in the workout that the suggestion is based on. */
  previous: SetValues | null;
  /** Typed text that is not a valid value. The field's value is null while it has such text. */
  invalidText: Partial<Record<SetField, string>>;
}

export interface DraftExercise {
  /** Identifies the exercise within its draft, where one `exerciseId` can occur twice. */
  key: number;
  exerciseId: string;
  isAssisted: boolean;
  notes: string;
  supersetGroup: number | null;
  /** The number of working sets before a training plan is applied. */
  baseSetCount: number;
  sets: DraftSet[];
}

/** A workout that is in progress or being edited. */
export interface WorkoutDraft {
  /** The id of the workout that saving the draft creates or replaces. */
  id: string;
  name: string;
  notes: string;
  date: LocalDate;
  startedAtMs: number;
  /** Null while the workout is in progress. */
  endedAtMs: number | null;
  lastSetCompletedAtMs: number | null;
  routineId: string | null;
  plan: TrainingPlan | null;
  isPlanApplied: boolean;
  restTimer: RestTimer | null;
  /** The `key` of the next exercise or set. Keys are never reused, so that an undo cannot collide. */
  nextKey: number;
  exercises: DraftExercise[];
}

export type SetSuggestion = Pick<DraftSet, 'isWarmup' | 'suggested' | 'previous'>;

/** An exercise with its suggested sets, before a draft assigns keys to them. */
export interface ExerciseSuggestion extends Omit<DraftExercise, 'key' | 'sets'> {
  sets: SetSuggestion[];
}
