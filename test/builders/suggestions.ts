import type { SuggestionSources } from '../../src/domain/draft/suggestedEdits';
import { CATALOG_EXERCISES } from '../../src/domain/exercises/catalog';
import { createDefaultTrainingSettings } from '../../src/domain/trainingSettings';
import type { WeightUnit, WorkoutSession } from '../../src/domain/types';

/** Builds the sources of a lifter with the catalog's exercises and the default plates. */
export function buildSuggestionSources(
  workouts: WorkoutSession[],
  unit: WeightUnit = 'kg',
): SuggestionSources {
  return {
    workouts,
    exercisesById: new Map(CATALOG_EXERCISES.map((exercise) => [exercise.id, exercise])),
    unit,
    inventory: createDefaultTrainingSettings('user').plateInventories[unit],
  };
}
