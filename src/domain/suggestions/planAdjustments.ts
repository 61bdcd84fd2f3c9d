import type { SetSuggestion, SetValues } from '../draft/types';
import { createWeight, getWeightInUnit, WEIGHT_INCREMENTS } from '../draft/weights';
import { LIMITS } from '../limits.generated';
import { findNearestLoad } from '../plates';
import type { Exercise, PlateInventory, WeightUnit } from '../types';

const DELOAD_WEIGHT_FRACTION = 0.8;
const MAX_INCREASE_FRACTION = 0.05;
/** Light dumbbells and stacks come in finer steps than WEIGHT_INCREMENTS. */
const LIGHT_WEIGHTS: Record<WeightUnit, { limit: number; step: number }> = {
  kg: { limit: 10, step: 1 },
  lb: { limit: 25, step: 2.5 },
};

/** What an exercise is loaded with. */
export interface Loading {
  exercise: Pick<Exercise, 'equipment' | 'isAssisted'>;
  unit: WeightUnit;
  inventory: PlateInventory;
}

function calculateDeloadWeight(weight: number, { exercise, unit, inventory }: Loading): number {
  const targetWeight = weight * DELOAD_WEIGHT_FRACTION;
  if (exercise.equipment === 'barbell' && weight >= inventory.barWeight) {
    return findNearestLoad(targetWeight, inventory).totalWeight;
  }
  const { limit, step: lightStep } = LIGHT_WEIGHTS[unit];
  const step = targetWeight < limit ? lightStep : WEIGHT_INCREMENTS[unit];
  return Math.min(weight, Math.max(step, Math.round(targetWeight / step) * step));
}

function reduceValues(values: SetValues, loading: Loading): SetValues {
  // Less assistance would make the set harder.
  if (values.weight === null || loading.exercise.isAssisted) return values;
  const weight = calculateDeloadWeight(getWeightInUnit(values.weight, loading.unit), loading);
  return { ...values, weight: createWeight(weight, loading.unit) };
}

function increaseValues(values: SetValues, { exercise, unit }: Loading): SetValues {
  if (values.weight === null || values.reps === null) return values;
  const load = exercise.isAssisted ? 0 : getWeightInUnit(values.weight, unit);
  const increment = WEIGHT_INCREMENTS[unit];
  const weight = createWeight(load + increment, unit);
  const canAddWeight =
    increment <= load * MAX_INCREASE_FRACTION && weight.kg <= LIMITS.weightKg.max;
  if (canAddWeight) return { ...values, weight };
  return { ...values, reps: Math.min(values.reps + 1, LIMITS.reps.max) };
}

/** Lowers every weight to a loadable 80% and drops the last working set, unless it is the only one. */
export function applyDeloadPlan(sets: SetSuggestion[], loading: Loading): SetSuggestion[] {
  const workingSets = sets.filter((set) => !set.isWarmup);
  const droppedSet = workingSets.length > 1 ? workingSets.at(-1) : undefined;
  return sets
    .filter((set) => set !== droppedSet)
    .map((set) => ({ ...set, suggested: reduceValues(set.suggested, loading) }));
}

/** Adds one increment to each working set, or one rep where that would exceed 5% of the weight. */
export function applyHardPlan(sets: SetSuggestion[], loading: Loading): SetSuggestion[] {
  return sets.map((set) =>
    set.isWarmup ? set : { ...set, suggested: increaseValues(set.suggested, loading) },
  );
}
