import { buildSet, buildWorkout, buildWorkoutExercise } from '../../../../test/builders/rows';
import { buildSuggestionSources } from '../../../../test/builders/suggestions';
import { getWeightInUnit } from '../../draft/weights';
import type { SetEntry, TrainingPlan, WeightUnit, WorkoutSession } from '../../types';
import { convertToKg } from '../../units';
import { suggestExercise, type ExerciseRequest } from '../suggestExercise';

interface Options extends Partial<ExerciseRequest> {
  plan?: TrainingPlan;
  routineId?: string;
  unit?: WeightUnit;
  occurrenceIndex?: number;
}

/** Returns the sets suggested on 20 June, as `weight x reps`. */
function suggestSets(workouts: WorkoutSession[], options: Options = {}): string[] {
  const { plan = null, routineId = null, unit = 'kg', occurrenceIndex = 0, ...request } = options;
  const context = {
    ...buildSuggestionSources(workouts, unit),
    date: '2026-06-20',
    routineId,
    plan,
  };
  const { sets } = suggestExercise({ exerciseId: 'squat', ...request }, occurrenceIndex, context);
  return sets.map(
    ({ suggested: { weight, reps } }) => `${weight && getWeightInUnit(weight, unit)}x${reps}`,
  );
}

function buildSquats(day: number, sets: SetEntry[], fields: Partial<WorkoutSession> = {}) {
  return buildWorkout(`2026-06-${String(day).padStart(2, '0')}`, { squat: sets }, fields);
}

const WARMUP = buildSet(40, 5, { isWarmup: true });

describe('suggested sets', () => {
  it('repeat the last workout, warm-ups included', () => {
    const workouts = [
      buildSquats(1, [buildSet(90, 5)]),
      buildSquats(8, [WARMUP, buildSet(100, 5)]),
    ];

    expect(suggestSets(workouts)).toEqual(['40x5', '100x5']);
  });

  it('skip a deload', () => {
    const deload = buildSquats(8, [buildSet(80, 5)], { plan: 'deload' });

    expect(suggestSets([buildSquats(1, [buildSet(100, 5)]), deload])).toEqual(['100x5']);
  });

  it('come from the same routine where there is one', () => {
    const workouts = [
      buildSquats(1, [buildSet(120, 3)], { routineId: 'heavy' }),
      buildSquats(8, [buildSet(80, 10)], { routineId: 'light' }),
    ];

    expect(suggestSets(workouts, { routineId: 'heavy' })).toEqual(['120x3']);
  });

  it('come from any workout for a new routine', () => {
    expect(suggestSets([buildSquats(1, [buildSet(100, 5)])], { routineId: 'new' })).toEqual([
      '100x5',
    ]);
  });

  it('are extended to the set count of the routine', () => {
    const workouts = [buildSquats(1, [buildSet(100, 5), buildSet(90, 6)])];

    expect(suggestSets(workouts, { setCount: 3 })).toEqual(['100x5', '90x6', '90x6']);
  });

  it('use the target reps of the routine without history', () => {
    expect(suggestSets([], { setCount: 1, targetReps: 8 })).toEqual(['nullx8']);
  });

  it('start a bodyweight exercise at no added weight', () => {
    expect(suggestSets([], { exerciseId: 'pull_up', setCount: 1, targetReps: 8 })).toEqual(['0x8']);
  });

  it('follow each occurrence of an exercise that a workout has twice', () => {
    const exercises = [buildSet(140, 1), buildSet(100, 8)].map((set) =>
      buildWorkoutExercise('squat', [set]),
    );

    expect(suggestSets([buildSquats(1, [], { exercises })], { occurrenceIndex: 1 })).toEqual([
      '100x8',
    ]);
  });
});

describe('the deload plan', () => {
  const plan = 'deload';

  it('suggests a loadable 80% and one working set fewer', () => {
    const workouts = [buildSquats(1, [WARMUP, buildSet(102.5, 5), buildSet(102.5, 5)])];

    expect(suggestSets(workouts, { plan })).toEqual(['32.5x5', '82.5x5']);
  });

  it('keeps a single working set', () => {
    expect(suggestSets([buildSquats(1, [buildSet(100, 5)])], { plan })).toEqual(['80x5']);
  });

  it('does not go under the empty bar', () => {
    expect(suggestSets([buildSquats(1, [buildSet(20, 5)])], { plan })).toEqual(['20x5']);
  });

  it('lowers a light dumbbell in steps of 1 kg', () => {
    const workouts = [buildWorkout('2026-06-01', { lateral_raise: [buildSet(5, 12)] })];

    expect(suggestSets(workouts, { plan, exerciseId: 'lateral_raise' })).toEqual(['4x12']);
  });

  it('does not reduce assistance', () => {
    const set = buildSet(0, 8, { assistanceKg: 30 });
    const workouts = [buildWorkout('2026-06-01', { assisted_pull_up: [set] })];

    expect(suggestSets(workouts, { plan, exerciseId: 'assisted_pull_up' })).toEqual(['30x8']);
  });
});

describe('the hard plan', () => {
  const plan = 'hard';

  it('adds 2.5 kg to working sets when that is at most 5%', () => {
    expect(suggestSets([buildSquats(1, [WARMUP, buildSet(50, 5)])], { plan })).toEqual([
      '40x5',
      '52.5x5',
    ]);
  });

  it('adds 5 lb for a lifter in pounds', () => {
    const set = buildSet(convertToKg(225, 'lb'), 5, { enteredUnit: 'lb' });

    expect(suggestSets([buildSquats(1, [set])], { plan, unit: 'lb' })).toEqual(['230x5']);
  });

  it('adds a rep when 2.5 kg is more than 5%', () => {
    expect(suggestSets([buildSquats(1, [buildSet(47.5, 5)])], { plan })).toEqual(['47.5x6']);
  });

  it('adds nothing when the reps fell last time', () => {
    const workouts = [buildSquats(1, [buildSet(100, 5)]), buildSquats(8, [buildSet(100, 4)])];

    expect(suggestSets(workouts, { plan })).toEqual(['100x4']);
  });

  it.each([
    [14, '102.5x5'],
    [13, '105x5'],
  ])('after an increase on June %i, suggests %s on June 20', (day, expectedSet) => {
    const increased = buildSquats(day, [buildSet(102.5, 5)], { plan });

    expect(suggestSets([buildSquats(1, [buildSet(100, 5)]), increased], { plan })).toEqual([
      expectedSet,
    ]);
  });

  it('is not held back by a hard day without an increase', () => {
    const unchanged = buildSquats(17, [buildSet(100, 5)], { plan });

    expect(suggestSets([buildSquats(1, [buildSet(100, 5)]), unchanged], { plan })).toEqual([
      '102.5x5',
    ]);
  });
});
