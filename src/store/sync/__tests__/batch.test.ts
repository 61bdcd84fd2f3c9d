import {
  buildCustomExercise,
  buildId,
  buildSet,
  buildWorkout,
} from '../../../../test/builders/rows';
import { createPendingEntry } from '../../queue/entries';
import { buildBatch } from '../batch';

function buildEntry(entity, row, fields = {}) {
  const operation = {
    id: buildId(),
    entity,
    rowId: row.id,
    row,
    baseVersion: 0,
    baseOperationId: null,
  };
  return { ...createPendingEntry(0, operation), ...fields };
}

function getBatchRowIds(entries) {
  return buildBatch(entries, {}).map((operation) => operation.rowId);
}

const exercise = buildCustomExercise({ id: 'custom' });
const dependentWorkout = buildWorkout(
  '2027-01-04',
  { custom: [buildSet(50, 5)] },
  { id: 'dependent' },
);

test('a batch has at most 200 operations', () => {
  const entries = Array.from({ length: 201 }, () =>
    buildEntry('workout', buildWorkout('2027-01-04')),
  );

  expect(buildBatch(entries, {})).toHaveLength(200);
});

test('a batch stays under 4 MB of UTF-8', () => {
  const notes = '重'.repeat(100_000);
  const entries = Array.from({ length: 20 }, () =>
    buildEntry('workout', buildWorkout('2027-01-04', undefined, { notes })),
  );

  expect(buildBatch(entries, {})).toHaveLength(12);
});

test('a second operation on a row waits for the first', () => {
  const workout = buildWorkout('2027-01-04', undefined, { id: 'edited' });

  expect(getBatchRowIds([buildEntry('workout', workout), buildEntry('workout', workout)])).toEqual([
    'edited',
  ]);
});

test('only the workouts that use a rejected exercise wait for it', () => {
  const entries = [
    buildEntry('exercise', exercise, { rejection: { code: 'invalid_value', params: {} } }),
    buildEntry('workout', dependentWorkout),
    buildEntry('workout', buildWorkout('2027-01-05', undefined, { id: 'independent' })),
  ];

  expect(getBatchRowIds(entries)).toEqual(['independent']);
});

test('a workout proceeds once its exercise is acknowledged', () => {
  const entries = [
    buildEntry('exercise', exercise, { acknowledgedVersion: 4 }),
    buildEntry('workout', dependentWorkout),
  ];

  expect(getBatchRowIds(entries)).toEqual(['dependent']);
});
