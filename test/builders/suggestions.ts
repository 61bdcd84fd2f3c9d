import type { SuggestionSources } from '../../src/domain/draft/suggestedEdits';
import { createDefaultTrainingSettings } from '../../src/domain/trainingSettings';
import type { WeightUnit, WorkoutSession } from '../../src/domain/types';
import { CATALOG_BY_ID } from './statistics';

/** Builds the sources of a lifter with the catalog's exercises and the default plates. */
export function buildSuggestionSources(
  workouts: WorkoutSession[],
  unit: WeightUnit = 'kg',
): SuggestionSources {
  return {
    workouts,
    exercisesById: CATALOG_BY_ID,
    unit,
    inventory: createDefaultTrainingSettings('user').plateInventories[unit],
  };
}
