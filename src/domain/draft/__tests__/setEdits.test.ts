import {
  buildCompletedSet,
  buildDraft,
  buildDraftExercise,
  buildDraftSet,
  buildSuggestedSet,
  buildValues,
} from '../../../../test/builders/drafts';
import { locateSet } from '../lookup';
import {
  addSet,
  completeSet,
  moveSet,
  prependWarmupSets,
  removeSet,
  reopenSet,
  restoreSet,
} from '../setEdits';
import { resolveValues } from '../setValues';
import type { DraftSet, WorkoutDraft } from '../types';

const buildBenchDraft = (sets: DraftSet[]) => buildDraft([buildDraftExercise('bench_press', sets)]);
const getSets = (draft: WorkoutDraft) => draft.exercises[0]!.sets;
const describeSets = (draft: WorkoutDraft) =>
  getSets(draft)
    .map(resolveValues)
    .map(({ weight, reps }) => `${weight?.kg}x${reps}`);

function completeFirstSet(sets: DraftSet[]): WorkoutDraft {
  return completeSet(buildBenchDraft(sets), sets[0]!.key, 1000);
}

describe('completeSet', () => {
  it('accepts the placeholders', () => {
    const [set] = getSets(completeFirstSet([buildSuggestedSet(100, 5)]));

    expect(set).toMatchObject({ isCompleted: true, weight: { kg: 100 }, reps: 5 });
  });

  it('prefers a typed value to its placeholder', () => {
    const draft = completeFirstSet([{ ...buildSuggestedSet(100, 5), reps: 6 }]);

    expect(describeSets(draft)).toEqual(['100x6']);
  });

  it('leaves a set without a weight unticked', () => {
    const [set] = getSets(completeFirstSet([buildDraftSet({ reps: 5 })]));

    expect(set?.isCompleted).toBe(false);
  });

  it('does not accept the placeholder behind invalid text', () => {
    const invalidSet = { ...buildSuggestedSet(100, 5), invalidText: { weight: '7,2,5' } };

    expect(getSets(completeFirstSet([invalidSet]))[0]?.isCompleted).toBe(false);
  });

  it('suggests its values for later sets without history', () => {
    const draft = completeFirstSet([buildDraftSet(buildValues(60, 10)), buildDraftSet()]);

    expect(describeSets(draft)).toEqual(['60x10', '60x10']);
  });

  it('carries a new weight over to straight sets but not to a back-off set', () => {
    const draft = completeFirstSet([
      { ...buildSuggestedSet(100, 5), ...buildValues(102.5, 5) },
      buildSuggestedSet(100, 4),
      buildSuggestedSet(80, 8),
    ]);

    expect(describeSets(draft)).toEqual(['102.5x5', '102.5x4', '80x8']);
  });

  it('does not carry a warm-up over to working sets', () => {
    const warmup = buildDraftSet({ ...buildValues(20, 10), isWarmup: true });

    expect(getSets(completeFirstSet([warmup, buildDraftSet()]))[1]?.suggested.weight).toBeNull();
  });
});

describe('reopenSet', () => {
  it('keeps typed values and turns accepted ones back into placeholders', () => {
    const set = { ...buildSuggestedSet(100, 5), reps: 6 };

    const [reopenedSet] = getSets(reopenSet(completeFirstSet([set]), set.key));

    expect(reopenedSet).toMatchObject({ isCompleted: false, weight: null, reps: 6 });
  });
});

describe('editing the list of sets', () => {
  const sets = [buildCompletedSet(60, 10), buildCompletedSet(80, 8), buildCompletedSet(100, 5)];
  const draft = buildBenchDraft(sets);
  const exerciseKey = draft.exercises[0]!.key;

  it('adds a set that suggests the last one', () => {
    expect(describeSets(addSet(draft, exerciseKey)).at(-1)).toBe('100x5');
  });

  it('moves a set', () => {
    expect(describeSets(moveSet(draft, sets[2]!.key, 0))).toEqual(['100x5', '60x10', '80x8']);
  });

  it('restores a removed set at its index', () => {
    const location = locateSet(draft, sets[1]!.key)!;

    expect(restoreSet(removeSet(draft, location.set.key), location)).toEqual(draft);
  });

  it('adds warm-ups before the other sets', () => {
    const warmedUpDraft = prependWarmupSets(draft, exerciseKey, [buildValues(40, 5)]);

    expect(describeSets(warmedUpDraft)).toEqual(['40x5', '60x10', '80x8', '100x5']);
  });
});
