import {
  buildCompletedSet,
  buildDraft,
  buildDraftExercise,
  buildSuggestedSet,
} from '../../../../test/builders/drafts';
import { buildSet, buildWorkout } from '../../../../test/builders/rows';
import { buildSuggestionSources } from '../../../../test/builders/suggestions';
import { moveExercise, removeExercise, restoreExercise } from '../exerciseEdits';
import { completeSet } from '../setEdits';
import { resolveValues } from '../setValues';
import { addExercises, setPlanApplied, swapExercise } from '../suggestedEdits';
import type { DraftSet, WorkoutDraft } from '../types';

const sources = buildSuggestionSources([
  buildWorkout('2026-06-01', { squat: [buildSet(100, 5), buildSet(100, 5), buildSet(100, 5)] }),
  buildWorkout('2026-06-20', { squat: [buildSet(150, 5)] }),
]);

function describeWeights(draft: WorkoutDraft) {
  return draft.exercises.map(({ exerciseId, sets }) => [
    exerciseId,
    sets.map((set) => resolveValues(set).weight?.kg),
  ]);
}

describe('addExercises', () => {
  it('ignores workouts after the date of the draft', () => {
    const draft = addExercises(buildDraft([]), [{ exerciseId: 'squat' }], sources);

    expect(describeWeights(draft)).toEqual([['squat', [100, 100, 100]]]);
  });
});

describe('swapExercise', () => {
  function swapBenchForSquat(sets: DraftSet[]) {
    const bench = buildDraftExercise('bench_press', sets);
    return describeWeights(swapExercise(buildDraft([bench]), bench.key, 'squat', sources));
  }

  it('suggests the history of the replacement', () => {
    const sets = [buildSuggestedSet(60, 5), buildSuggestedSet(60, 5)];

    expect(swapBenchForSquat(sets)).toEqual([['squat', [100, 100]]]);
  });

  it('leaves completed sets with the original in the middle of an exercise', () => {
    expect(swapBenchForSquat([buildCompletedSet(60, 5), buildSuggestedSet(60, 5)])).toEqual([
      ['bench_press', [60]],
      ['squat', [100]],
    ]);
  });

  it('relabels the sets of a finished exercise', () => {
    expect(swapBenchForSquat([buildCompletedSet(60, 5)])).toEqual([['squat', [60]]]);
  });
});

describe('setPlanApplied', () => {
  const emptyDraft = buildDraft([], { plan: 'deload', isPlanApplied: true });
  const deloadDraft = addExercises(emptyDraft, [{ exerciseId: 'squat' }], sources);

  it('restores the weights and the dropped set when a deload is switched off', () => {
    expect(describeWeights(setPlanApplied(deloadDraft, false, sources))).toEqual([
      ['squat', [100, 100, 100]],
    ]);
  });

  it('keeps the sets that are already completed', () => {
    const startedDraft = completeSet(deloadDraft, deloadDraft.exercises[0]!.sets[0]!.key, 0);

    expect(describeWeights(setPlanApplied(startedDraft, false, sources))).toEqual([
      ['squat', [80, 100, 100]],
    ]);
  });
});

describe('editing the list of exercises', () => {
  const squat = buildDraftExercise('squat', undefined, { supersetGroup: 0 });
  const pullUp = buildDraftExercise('pull_up', undefined, { supersetGroup: 0 });
  const draft = buildDraft([squat, pullUp, buildDraftExercise('deadlift')]);

  it('restores a removed exercise into its superset', () => {
    expect(restoreExercise(removeExercise(draft, squat.key), draft, squat.key)).toEqual(draft);
  });

  it('dissolves a superset when a member is moved away', () => {
    const groups = moveExercise(draft, 0, 2).exercises.map(({ supersetGroup }) => supersetGroup);

    expect(groups).toEqual([null, null, null]);
  });
});
