import sharedRules from '../../../server/ironline/nutrition/target_rules.json';
import type { FoodGoal, FoodSettings, Sex } from '../types';

// The server's adjustment job inverts these rules, and reads the same file.
export const TRAINING_DAY_INCREASE = sharedRules.trainingDayIncrease;
export const WEEKLY_RATE_KG_BY_GOAL: Record<FoodGoal, number> = sharedRules.weeklyRateKgByGoal;
/** The daily surplus that changes bodyweight by 1 kg a week. */
const KCAL_PER_WEEKLY_KG = sharedRules.kcalPerWeeklyKg;
const MIN_BASE_KCAL_BY_SEX: Record<Sex, number> = sharedRules.minBaseKcalBySex;

const PROTEIN_G_PER_KG = 1.8;
const KCAL_PER_KG_BY_SEX: Record<Sex, number> = { m: 31, f: 28 };

export interface FoodTargets {
  restDayKcal: number;
  trainingDayKcal: number;
  proteinG: number;
}

function calculateGoalOffsetKcal(goal: FoodGoal): number {
  return KCAL_PER_WEEKLY_KG * WEEKLY_RATE_KG_BY_GOAL[goal];
}

function applyMinimumBase(baseKcal: number, sex: Sex): number {
  return Math.max(Math.round(baseKcal), MIN_BASE_KCAL_BY_SEX[sex]);
}

export function calculateBaseKcal(bodyweightKg: number, sex: Sex, goal: FoodGoal): number {
  const maintenanceKcal = KCAL_PER_KG_BY_SEX[sex] * bodyweightKg;
  return applyMinimumBase(maintenanceKcal + calculateGoalOffsetKcal(goal), sex);
}

/** Returns a typed or accepted `baseKcal`, moved by the difference between the two goals. */
export function convertBaseKcalToGoal(
  baseKcal: number,
  sex: Sex,
  previousGoal: FoodGoal,
  nextGoal: FoodGoal,
): number {
  const changeKcal = calculateGoalOffsetKcal(nextGoal) - calculateGoalOffsetKcal(previousGoal);
  return applyMinimumBase(baseKcal + changeKcal, sex);
}

export function calculateFoodTargets(
  bodyweightKg: number,
  sex: Sex,
  settings: Pick<FoodSettings, 'goal' | 'baseKcal'>,
): FoodTargets {
  const baseKcal = settings.baseKcal ?? calculateBaseKcal(bodyweightKg, sex, settings.goal);
  return {
    restDayKcal: baseKcal,
    trainingDayKcal: Math.round(baseKcal + baseKcal * TRAINING_DAY_INCREASE),
    proteinG: Math.round(PROTEIN_G_PER_KG * bodyweightKg),
  };
}
