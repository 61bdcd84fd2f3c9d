import { randomUUID } from 'node:crypto';

import { matchExercises } from '../../src/domain/import/matchExercises';
import { parseWorkoutCsv } from '../../src/domain/import/parseWorkoutCsv';
import {
  findNewWorkouts,
  listSources,
  planImport,
  type ImportPlan,
} from '../../src/domain/import/planImport';
import type { AppStore } from '../../src/store/createStore';
import { selectExercisesById } from '../../src/store/exercises/selectors';
import { selectCustomExercises, selectWorkouts } from '../../src/store/rows/selectors';

/** Plans the import of the CSV `text` in kilograms, with every automatic match accepted. */
export function createImportPlan(store: AppStore, text: string): ImportPlan {
  const state = store.getState();
  const parsed = parseWorkoutCsv(text, { fallbackUnit: 'kg' });
  const workouts = findNewWorkouts(parsed.workouts, selectWorkouts(state));
  const matches = matchExercises(listSources(workouts), selectCustomExercises(state), (id) => id);
  const choices = new Map(matches.map((match) => [match.source.key, match]));
  return planImport(workouts, choices, selectExercisesById(state), randomUUID);
}
