import { countRowsThrough, sliceWindow } from '../stats/windows';
import type { BodyEntry, FoodSettings, LocalDate, Meal, Sex } from '../types';
import { calculateFoodTargets, type FoodTargets } from './targets';

/** The rows that determine a day's intake and targets. Lists are ordered oldest first. */
export interface FoodLog {
  sex: Sex;
  settings: FoodSettings;
  meals: readonly Meal[];
  bodyEntries: readonly BodyEntry[];
  /** The dates with an active or finished workout. */
  workoutDates: ReadonlySet<LocalDate>;
  plannedTrainingDates: ReadonlySet<LocalDate>;
}

export interface FoodDay {
  date: LocalDate;
  meals: readonly Meal[];
  kcal: number;
  proteinG: number;
  hasWorkout: boolean;
  isTrainingDay: boolean;
  /** Null without a body entry. `kcal` is the one of the two calorie targets that applies. */
  targets: (FoodTargets & { kcal: number }) | null;
}

/** Returns the last bodyweight on or before `date`; dates before the first entry use that entry. */
function findBodyweightKg(entries: readonly BodyEntry[], date: LocalDate): number | null {
  const entry = entries[countRowsThrough(entries, date) - 1] ?? entries[0];
  return entry?.weightKg ?? null;
}

function calculateDayTargets(
  log: FoodLog,
  date: LocalDate,
  isTrainingDay: boolean,
): FoodDay['targets'] {
  const bodyweightKg = findBodyweightKg(log.bodyEntries, date);
  if (bodyweightKg === null) return null;
  const targets = calculateFoodTargets(bodyweightKg, log.sex, log.settings);
  return { ...targets, kcal: isTrainingDay ? targets.trainingDayKcal : targets.restDayKcal };
}

export function summarizeFoodDay(log: FoodLog, date: LocalDate): FoodDay {
  const meals = sliceWindow(log.meals, date, 1);
  const hasWorkout = log.workoutDates.has(date);
  const isTrainingDay = hasWorkout || log.plannedTrainingDates.has(date);
  return {
    date,
    meals,
    kcal: meals.reduce((total, meal) => total + meal.kcal, 0),
    proteinG: meals.reduce((total, meal) => total + meal.proteinG, 0),
    hasWorkout,
    isTrainingDay,
    targets: calculateDayTargets(log, date, isTrainingDay),
  };
}

/** Returns the mean intake of the `days` that have a meal, or null when none has. */
export function calculateMeanIntake(
  days: readonly FoodDay[],
): Pick<FoodDay, 'kcal' | 'proteinG'> | null {
  const loggedDays = days.filter((day) => day.meals.length > 0);
  if (loggedDays.length === 0) return null;
  return {
    kcal: loggedDays.reduce((total, day) => total + day.kcal, 0) / loggedDays.length,
    proteinG: loggedDays.reduce((total, day) => total + day.proteinG, 0) / loggedDays.length,
  };
}
