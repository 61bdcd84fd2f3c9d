import { buildSet, buildWorkout, buildWorkoutExercise } from '../../../../test/builders/rows';
import type { SetEntry } from '../../types';
import {
  countRecordsByWorkoutId,
  findWorkoutRecords,
  listCurrentRecords,
  listRecordHistory,
} from '../workoutRecords';

function findRecords(earlierSets: SetEntry[], sets: SetEntry[]) {
  const earlierWorkout = buildWorkout('2026-01-05', { bench_press: earlierSets });
  const workout = buildWorkout('2026-01-07', { bench_press: sets });
  return findWorkoutRecords([earlierWorkout, workout], workout).map(({ kind, setOrder }) => ({
    kind,
    setOrder,
  }));
}

function buildAssistedSet(assistanceKg: number, reps: number): SetEntry {
  return buildSet(0, reps, { assistanceKg });
}

describe('personal records', () => {
  test('the first eligible set is a record', () => {
    const [record] = findWorkoutRecords([], buildWorkout('2026-01-05'));

    expect(record).toMatchObject({ kind: 'personal', e1rmKg: expect.closeTo(116.67) });
  });

  test('a tie stays with the earlier set', () => {
    expect(findRecords([buildSet(100, 6)], [buildSet(90, 10)])).toEqual([]);
  });

  test('only the best of several record sets is announced', () => {
    const sets = [buildSet(105, 5), buildSet(110, 5), buildSet(110, 5)];

    expect(findRecords([buildSet(100, 5)], sets)).toEqual([{ kind: 'personal', setOrder: 1 }]);
  });

  test('a set of 13 reps is no personal record', () => {
    expect(findRecords([buildSet(50, 5)], [buildSet(100, 13)])).toEqual([]);
  });

  test('an estimate counts when a set of over 12 reps preceded it at that weight', () => {
    expect(findRecords([buildSet(100, 15), buildSet(100, 10)], [buildSet(105, 5)])).toEqual([]);
  });

  test('a warm-up sets no record', () => {
    expect(findRecords([buildSet(100, 5)], [buildSet(100, 8, { isWarmup: true })])).toEqual([]);
  });

  test('an earlier warm-up blocks no record', () => {
    const records = findRecords([buildSet(120, 5, { isWarmup: true })], [buildSet(100, 5)]);

    expect(records).toEqual([{ kind: 'personal', setOrder: 0 }]);
  });

  test('a later workout does not take a record from an earlier one', () => {
    const workout = buildWorkout('2026-01-05');
    const laterWorkout = buildWorkout('2026-01-07', { bench_press: [buildSet(120, 5)] });

    expect(findWorkoutRecords([workout, laterWorkout], workout)).toHaveLength(1);
  });

  test('a workout moved to a later date does not compete with its saved version', () => {
    const workout = buildWorkout('2026-01-05');

    expect(findWorkoutRecords([workout], { ...workout, date: '2026-01-09' })).toHaveLength(1);
  });

  test('an exercise that occurs twice in a workout has one record', () => {
    const exercises = [
      buildWorkoutExercise('bench_press', [buildSet(100, 5)]),
      buildWorkoutExercise('bench_press', [buildSet(105, 5)]),
    ];

    const records = findWorkoutRecords([], buildWorkout('2026-01-05', {}, { exercises }));

    expect(records.map((record) => record.setOrder)).toEqual([1]);
  });
});

describe('rep records', () => {
  const repRecord = [{ kind: 'rep', setOrder: 0 }];

  test('more reps at an earlier weight are a rep record', () => {
    expect(findRecords([buildSet(120, 5), buildSet(80, 8)], [buildSet(80, 9)])).toEqual(repRecord);
  });

  test('equal reps are no rep record', () => {
    expect(findRecords([buildSet(80, 15)], [buildSet(80, 15)])).toEqual([]);
  });

  test('the first set at a weight is no rep record', () => {
    expect(findRecords([buildSet(120, 5)], [buildSet(80, 8)])).toEqual([]);
  });

  test('the heaviest of several rep records is announced', () => {
    const records = findRecords(
      [buildSet(40, 15), buildSet(50, 13)],
      [buildSet(40, 20), buildSet(50, 14)],
    );

    expect(records).toEqual([{ kind: 'rep', setOrder: 1 }]);
  });

  test('bodyweight work: 10 pull-ups after 8 are a rep record', () => {
    expect(findRecords([buildSet(0, 8)], [buildSet(0, 10)])).toEqual(repRecord);
  });

  test('less assistance at equal reps is a rep record', () => {
    expect(findRecords([buildAssistedSet(30, 8)], [buildAssistedSet(25, 8)])).toEqual(repRecord);
  });

  test('less assistance at fewer reps is no record', () => {
    expect(findRecords([buildAssistedSet(30, 8)], [buildAssistedSet(25, 7)])).toEqual([]);
  });

  test('more reps with more assistance are no record', () => {
    expect(findRecords([buildAssistedSet(30, 8)], [buildAssistedSet(40, 12)])).toEqual([]);
  });

  test('an assisted set that an earlier one beats is no record', () => {
    const earlierSets = [buildAssistedSet(30, 8), buildAssistedSet(20, 10)];

    expect(findRecords(earlierSets, [buildAssistedSet(25, 8)])).toEqual([]);
  });
});

describe('record history', () => {
  const workouts = [
    buildWorkout('2026-01-05', { bench_press: [buildSet(100, 5)], squat: [buildSet(140, 3)] }),
    buildWorkout('2026-01-07', { bench_press: [buildSet(90, 5)] }),
    buildWorkout('2026-01-09', { bench_press: [buildSet(105, 5)] }),
  ];

  test('counts the records of each workout', () => {
    const counts = countRecordsByWorkoutId(listRecordHistory(workouts));

    expect(workouts.map(({ id }) => counts.get(id))).toEqual([2, undefined, 1]);
  });

  test('lists the standing record of each exercise, heaviest first', () => {
    expect(listCurrentRecords(listRecordHistory(workouts))).toMatchObject([
      { exerciseId: 'squat', date: '2026-01-05' },
      { exerciseId: 'bench_press', date: '2026-01-09' },
    ]);
  });
});
