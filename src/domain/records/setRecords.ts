import { calculateE1rmKg } from '../sets';
import { getNetLoadKg, isHigherE1rm, type ExerciseBests, type RecordSet } from './bests';

/** A personal record is the highest e1RM; a rep record is the most reps at a weight. */
export type RecordKind = 'personal' | 'rep';

/** The index of the set that holds each kind of record, or null. */
type RecordSetIndexes = Record<RecordKind, number | null>;

function isPersonalRecord(bests: ExerciseBests, set: RecordSet): boolean {
  return !set.isWarmup && isHigherE1rm(calculateE1rmKg(set), bests.e1rmKg);
}

/** An unloaded set must improve on an earlier one, and no earlier one may equal or beat it. */
function isUnloadedRepRecord(bests: ExerciseBests, set: RecordSet): boolean {
  const loadKg = getNetLoadKg(set);
  let hasImproved = false;
  for (const [earlierLoadKg, earlierReps] of bests.maxRepsByLoadKg) {
    if (earlierLoadKg > 0) continue;
    if (earlierLoadKg >= loadKg && earlierReps >= set.reps) return false;
    if (earlierLoadKg <= loadKg && earlierReps <= set.reps) hasImproved = true;
  }
  return hasImproved;
}

/** The first set at a weight has nothing to beat, so it is no rep record. */
function isRepRecord(bests: ExerciseBests, set: RecordSet): boolean {
  if (set.isWarmup) return false;
  if (set.weightKg === 0) return isUnloadedRepRecord(bests, set);
  const earlierReps = bests.maxRepsByLoadKg.get(set.weightKg);
  return earlierReps !== undefined && set.reps > earlierReps;
}

function isHarderSet(set: RecordSet, other: RecordSet): boolean {
  const loadDifferenceKg = getNetLoadKg(set) - getNetLoadKg(other);
  return loadDifferenceKg === 0 ? set.reps > other.reps : loadDifferenceKg > 0;
}

/**
 * Finds at most one record of each kind among one exercise's `sets` in one workout: the highest
 * e1RM, and the heaviest rep record. A null entry stands for a row without values.
 */
export function findRecordSetIndexes(
  bests: ExerciseBests,
  sets: readonly (RecordSet | null)[],
): RecordSetIndexes {
  const indexes: RecordSetIndexes = { personal: null, rep: null };
  let recordE1rmKg: number | null = null;
  let repRecordSet: RecordSet | null = null;
  sets.forEach((set, index) => {
    if (set === null) return;
    if (isPersonalRecord(bests, set) && isHigherE1rm(calculateE1rmKg(set), recordE1rmKg)) {
      recordE1rmKg = calculateE1rmKg(set);
      indexes.personal = index;
    }
    if (isRepRecord(bests, set) && (repRecordSet === null || isHarderSet(set, repRecordSet))) {
      repRecordSet = set;
      indexes.rep = index;
    }
  });
  return indexes;
}
