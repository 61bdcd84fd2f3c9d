import {
  buildCompletedSet,
  buildDraft,
  buildDraftExercise,
  buildDraftSet,
} from '../../../../test/builders/drafts';
import {
  findCurrentExercise,
  findDueSet,
  findNextExercise,
  findNextField,
  isExerciseFinished,
  isRestDue,
} from '../progress';

function buildProgress(exerciseId: string, completedCount: number, supersetGroup?: number) {
  const sets = [0, 1].map((index) =>
    index < completedCount ? buildCompletedSet(60, 8) : buildDraftSet(),
  );
  return buildDraftExercise(exerciseId, sets, { supersetGroup: supersetGroup ?? null });
}

describe('moving through a workout', () => {
  it('counts an exercise with a skipped warm-up as finished', () => {
    const sets = [buildDraftSet({ isWarmup: true }), buildCompletedSet(100, 5)];

    expect(isExerciseFinished(buildDraftExercise('squat', sets))).toBe(true);
  });

  it('resumes the exercise that is under way', () => {
    const draft = buildDraft([buildProgress('squat', 0), buildProgress('deadlift', 1)]);

    expect(findCurrentExercise(draft)?.exerciseId).toBe('deadlift');
  });

  it('returns to a skipped exercise after the last one', () => {
    const deadlift = buildProgress('deadlift', 2);
    const draft = buildDraft([buildProgress('squat', 0), buildProgress('pull_up', 2), deadlift]);

    expect(findNextExercise(draft, deadlift.key)?.exerciseId).toBe('squat');
  });

  it('does not offer a member of the same superset as the next exercise', () => {
    const squat = buildProgress('squat', 0, 0);
    const draft = buildDraft([squat, buildProgress('pull_up', 0, 0), buildProgress('deadlift', 0)]);

    expect(findNextExercise(draft, squat.key)?.exerciseId).toBe('deadlift');
  });
});

describe('findDueSet', () => {
  it('alternates between the members of a superset', () => {
    const pullUp = buildProgress('pull_up', 0, 0);
    const draft = buildDraft([buildProgress('squat', 1, 0), pullUp]);

    expect(findDueSet(draft, pullUp.key)).toBe(pullUp.sets[0]);
  });

  it('passes over a skipped warm-up', () => {
    const sets = [buildDraftSet({ isWarmup: true }), buildCompletedSet(100, 5), buildDraftSet()];
    const squat = buildDraftExercise('squat', sets);

    expect(findDueSet(buildDraft([squat]), squat.key)).toBe(sets[2]);
  });
});

describe('isRestDue', () => {
  it('is false in the middle of a superset round', () => {
    const squat = buildProgress('squat', 1, 0);
    const draft = buildDraft([squat, buildProgress('pull_up', 0, 0)]);

    expect(isRestDue(draft, squat.sets[0]!.key)).toBe(false);
  });

  it('is true at the end of a superset round', () => {
    const pullUp = buildProgress('pull_up', 1, 0);
    const draft = buildDraft([buildProgress('squat', 1, 0), pullUp]);

    expect(isRestDue(draft, pullUp.sets[0]!.key)).toBe(true);
  });
});

describe('findNextField', () => {
  const squat = buildProgress('squat', 0);
  const draft = buildDraft([squat, buildProgress('deadlift', 0)]);
  const [firstKey, lastKey] = squat.sets.map((set) => set.key) as [number, number];

  it('goes from weight to reps', () => {
    const address = findNextField(draft, { setKey: firstKey, field: 'weight' });

    expect(address).toEqual({ setKey: firstKey, field: 'reps' });
  });

  it('goes from reps to the weight of the next set', () => {
    const address = findNextField(draft, { setKey: firstKey, field: 'reps' });

    expect(address).toEqual({ setKey: lastKey, field: 'weight' });
  });

  it('ends after the last set on the screen', () => {
    expect(findNextField(draft, { setKey: lastKey, field: 'reps' })).toBeNull();
  });
});
