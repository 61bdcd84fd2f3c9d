import {
  buildCompletedSet,
  buildDraft,
  buildDraftExercise,
  buildSuggestedSet,
} from '../../../../test/builders/drafts';
import { buildSet, buildWorkout } from '../../../../test/builders/rows';
import { MS_PER_HOUR } from '../../dates';
import { createDraftFromWorkout } from '../createDraft';
import {
  countKeepableSets,
  findForgottenEndMs,
  findInvalidExercise,
  toWorkoutSession,
} from '../finish';
import type { WorkoutDraft } from '../types';

function saveDraft(draft: WorkoutDraft, keepsTypedSets = false) {
  return toWorkoutSession(draft, { endedAtMs: draft.startedAtMs + MS_PER_HOUR, keepsTypedSets });
}

describe('toWorkoutSession', () => {
  const typedSet = { ...buildSuggestedSet(100, 5), reps: 4 };
  const sets = [buildCompletedSet(100, 5), typedSet, buildSuggestedSet(100, 3)];
  const draft = buildDraft([buildDraftExercise('bench_press', sets)]);

  it('saves only ticked sets', () => {
    expect(saveDraft(draft).exercises[0]?.sets).toEqual([buildSet(100, 5)]);
  });

  it('offers to keep only the unticked sets with typed values', () => {
    expect(countKeepableSets(draft)).toBe(1);
  });

  it('saves typed sets on request', () => {
    expect(saveDraft(draft, true).exercises[0]?.sets).toEqual([buildSet(100, 5), buildSet(100, 4)]);
  });

  it('leaves out an exercise without a ticked set, and dissolves its superset', () => {
    const supersetDraft = buildDraft([
      buildDraftExercise('squat', [buildCompletedSet(100, 5)], { supersetGroup: 0 }),
      buildDraftExercise('pull_up', [buildSuggestedSet(0, 8)], { supersetGroup: 0 }),
    ]);

    expect(saveDraft(supersetDraft).exercises).toMatchObject([{ supersetGroup: null }]);
  });

  it('saves the weight of an assisted exercise as assistance', () => {
    const exercise = buildDraftExercise('dip', [buildCompletedSet(20, 8)], { isAssisted: true });

    const [set] = saveDraft(buildDraft([exercise])).exercises[0]!.sets;

    expect(set).toMatchObject({ weightKg: 0, assistanceKg: 20 });
  });

  it('does not store a plan that was switched off', () => {
    expect(saveDraft({ ...draft, plan: 'deload', isPlanApplied: false }).plan).toBeNull();
  });

  it('returns an unedited workout unchanged', () => {
    const poundSet = buildSet(61.23497, 8, { enteredUnit: 'lb', isWarmup: true, rpe: 7.5 });
    const workout = buildWorkout('2026-06-10', { squat: [poundSet] }, { plan: 'hard', name: 'A' });

    expect(saveDraft(createDraftFromWorkout(workout, new Map()))).toEqual(workout);
  });
});

describe('findInvalidExercise', () => {
  it('finds a ticked set that was given invalid text', () => {
    const set = { ...buildCompletedSet(100, 5), weight: null, invalidText: { weight: '7,2,5' } };
    const draft = buildDraft([buildDraftExercise('squat', [set])]);

    expect(findInvalidExercise(draft)?.exerciseId).toBe('squat');
  });
});

describe('findForgottenEndMs', () => {
  const draft = buildDraft(undefined, { lastSetCompletedAtMs: 5000 });

  it('offers the time of the last set 14 hours later', () => {
    expect(findForgottenEndMs(draft, 5000 + 14 * MS_PER_HOUR)).toBe(5000);
  });

  it('offers nothing after an ordinary cool-down', () => {
    expect(findForgottenEndMs(draft, 5000 + MS_PER_HOUR / 2)).toBeNull();
  });
});
