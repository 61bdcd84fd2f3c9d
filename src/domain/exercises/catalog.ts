import catalogEntries from '../../../server/ironline/exercises/catalog.json';
import type { Exercise, TrackedLift } from '../types';

export type PowerGroup = 'pull' | 'push' | 'legs' | 'none';

type CatalogEntry = Omit<Exercise, 'isCustom' | 'isArchived' | 'mergedIntoId'>;

const POWER_GROUP_BY_LIFT: Record<TrackedLift, PowerGroup> = {
  deadlift: 'pull',
  row: 'pull',
  bench: 'push',
  overhead_press: 'push',
  squat: 'legs',
};

/** The built-in exercises, with English names. The server reads the same file. */
export const CATALOG_EXERCISES: readonly Exercise[] = (catalogEntries as CatalogEntry[]).map(
  (entry) => ({ ...entry, isCustom: false, isArchived: false, mergedIntoId: null }),
);

export function getPowerGroup(trackedLift: TrackedLift | null): PowerGroup {
  return trackedLift === null ? 'none' : POWER_GROUP_BY_LIFT[trackedLift];
}
