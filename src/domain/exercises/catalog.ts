import catalogEntries from '../../../server/ironline/exercises/catalog.json';
import type { Exercise } from '../types';

type CatalogEntry = Omit<Exercise, 'isCustom' | 'isArchived' | 'mergedIntoId'>;

/** The built-in exercises, with English names. The server reads the same file. */
export const CATALOG_EXERCISES: readonly Exercise[] = (catalogEntries as CatalogEntry[]).map(
  (entry) => ({ ...entry, isCustom: false, isArchived: false, mergedIntoId: null }),
);
