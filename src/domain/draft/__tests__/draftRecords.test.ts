import {
  buildCompletedSet,
  buildDraft,
  buildDraftExercise,
  buildSuggestedSet,
} from '../../../../test/builders/drafts';
import { buildSet } from '../../../../test/builders/rows';
import { addSetsToBests, createBests } from '../../records/bests';
import { findRecordSetKeys } from '../draftRecords';
import type { DraftSet } from '../types';

/** Finds the records of a lifter whose best is 100 kg × 5. Each argument is one occurrence. */
function findRecords(...occurrences: DraftSet[][]) {
  const bests = createBests();
  addSetsToBests(bests, [buildSet(100, 5)]);
  const draft = buildDraft(occurrences.map((sets) => buildDraftExercise('squat', sets)));
  return findRecordSetKeys(draft, 'squat', bests);
}

describe('findRecordSetKeys', () => {
  it('marks both records on a set with more reps at the best weight', () => {
    const set = buildCompletedSet(100, 6);

    expect(findRecords([set])).toEqual({ personal: set.key, rep: set.key });
  });

  it('ignores a set that is not ticked', () => {
    expect(findRecords([buildSuggestedSet(120, 5)]).personal).toBeUndefined();
  });

  it('marks one record across two occurrences of an exercise', () => {
    const heavierSet = buildCompletedSet(110, 5);

    expect(findRecords([buildCompletedSet(105, 5)], [heavierSet]).personal).toBe(heavierSet.key);
  });
});
