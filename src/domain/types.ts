/** A calendar date without a time zone, as `YYYY-MM-DD`. Sorts correctly as a string. */
export type LocalDate = string;

export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export const SEXES = ['m', 'f'] as const;
export type Sex = (typeof SEXES)[number];

export const EXPERIENCE_LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type ExperienceLevel = (typeof EXPERIENCE_LEVELS)[number];

export const MODES = ['train_together', 'sharp', 'consistency'] as const;
export type Mode = (typeof MODES)[number];

export const MUSCLE_GROUPS = ['legs', 'back', 'chest', 'shoulders', 'arms', 'core'] as const;
export type MuscleGroup = (typeof MUSCLE_GROUPS)[number];

export const TRACKED_LIFTS = ['bench', 'deadlift', 'squat', 'row', 'overhead_press'] as const;
export type TrackedLift = (typeof TRACKED_LIFTS)[number];

export const EQUIPMENT_TYPES = [
  'barbell',
  'dumbbell',
  'machine',
  'cable',
  'bodyweight',
  'other',
] as const;
export type Equipment = (typeof EQUIPMENT_TYPES)[number];

export const TRAINING_PLANS = ['deload', 'normal', 'hard'] as const;
export type TrainingPlan = (typeof TRAINING_PLANS)[number];

export const FOOD_GOALS = ['lose', 'maintain', 'gain'] as const;
export type FoodGoal = (typeof FOOD_GOALS)[number];

export interface WeeklyTarget {
  /** The Monday of the first ISO week to which `dayCount` applies. */
  weekStart: LocalDate;
  dayCount: number;
}

export interface Profile {
  /** The user id. */
  id: string;
  displayName: string;
  sex: Sex;
  birthYear: number;
  experience: ExperienceLevel;
  units: WeightUnit;
  language: string;
  mode: Mode;
  /** The weekly target outside Consistency mode. */
  preferredWeeklyDayCount: number;
  /** Every target that has been in effect, oldest first. Never empty. */
  weeklyTargets: WeeklyTarget[];
}

/** A bar and its plates. Weights are in the unit that the inventory is stored under. */
export interface PlateInventory {
  barWeight: number;
  plates: { weight: number; pairCount: number }[];
}

export interface TrainingSettings {
  /** The user id. */
  id: string;
  /** 0 disables the rest timer. */
  defaultRestSeconds: number;
  restSecondsByExerciseId: Record<string, number>;
  isRpeEnabled: boolean;
  plateInventories: Record<WeightUnit, PlateInventory>;
}

export interface FoodSettings {
  /** The user id. */
  id: string;
  goal: FoodGoal;
  /** A typed or accepted base target. Null means that it is computed from bodyweight. */
  baseKcal: number | null;
  /** When an adjustment proposal was last accepted or dismissed. */
  lastAdjustmentDate: LocalDate | null;
}

/** A catalog exercise (slug id) or a custom one (UUID). */
export interface Exercise {
  id: string;
  name: string;
  muscleGroup: MuscleGroup;
  equipment: Equipment;
  trackedLift: TrackedLift | null;
  /** Whether the entered weight is assistance. Fixed at creation. */
  isAssisted: boolean;
  isCustom: boolean;
  isArchived: boolean;
  mergedIntoId: string | null;
}

export interface SetEntry {
  reps: number;
  /** The external load: 0 for a bodyweight or assisted set. */
  weightKg: number;
  /** The counterweight on an assisted exercise, otherwise 0. */
  assistanceKg: number;
  enteredUnit: WeightUnit;
  isWarmup: boolean;
  rpe: number | null;
}

export interface WorkoutExercise {
  exerciseId: string;
  notes: string;
  /** Adjacent exercises with the same number form a superset. */
  supersetGroup: number | null;
  sets: SetEntry[];
}

/** A finished workout. One exercise id can occur more than once in `exercises`. */
export interface WorkoutSession {
  id: string;
  /** Empty when the user gave none. */
  name: string;
  /** The local date on which the workout started. */
  date: LocalDate;
  startedAtMs: number;
  /** Equal to `startedAtMs` when the duration is unknown. */
  endedAtMs: number;
  notes: string;
  routineId: string | null;
  plan: TrainingPlan | null;
  importId: string | null;
  importKey: string | null;
  exercises: WorkoutExercise[];
}

export interface RoutineExercise {
  exerciseId: string;
  notes: string;
  supersetGroup: number | null;
  /** Working sets. Weights and warm-ups come from the exercise's last workout. */
  setCount: number;
  /** The reps suggested when the exercise has no history. */
  targetReps: number;
}

export interface Routine {
  id: string;
  name: string;
  /** The sort key within the user's list. */
  position: number;
  exercises: RoutineExercise[];
}

export interface BodyEntry {
  id: string;
  date: LocalDate;
  weightKg: number;
  bodyFatPct: number | null;
}

export interface RecoveryCheckin {
  /** `${userId}:${date}`, so that two devices edit the same row. */
  id: string;
  date: LocalDate;
  sleepHours: number;
  sleepQuality: number;
  soreness: number;
  readiness: number;
}

export interface Meal {
  id: string;
  date: LocalDate;
  name: string;
  kcal: number;
  proteinG: number;
  /** Orders the meals of a date. */
  loggedAtMs: number;
}

/** The "Training today" switch of the food tracker. */
export interface PlannedTrainingDay {
  /** `${userId}:${date}`, so that two devices edit the same row. */
  id: string;
  date: LocalDate;
  isPlanned: boolean;
}

/** Tells crew members that a workout is in progress. It is sent to the server and never pulled. */
export interface ActiveWorkoutMarker {
  /** The id that the finished workout will have. */
  id: string;
  date: LocalDate;
  startedAtMs: number;
}
