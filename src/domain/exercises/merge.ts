import type { Exercise } from '../types';

/**
 * Returns whether the sets of `source` can move to `target`. Assistance and load are not
 * comparable, and a merged `target` could close a cycle.
 */
export function canMergeInto(source: Exercise, target: Exercise): boolean {
  return (
    source.isCustom &&
    source.id !== target.id &&
    source.isAssisted === target.isAssisted &&
    target.mergedIntoId === null
  );
}
