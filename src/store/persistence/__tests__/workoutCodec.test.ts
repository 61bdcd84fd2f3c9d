import fc from 'fast-check';

import { buildWorkout } from '../../../../test/builders/rows';
import { workoutCodec } from '../codec/workoutCodec';
import { deserializeValue, serializeValue } from '../storedText';

const weightKg = fc.integer({ min: 0, max: 50_000 }).map((hundredths) => hundredths / 100);
const setEntry = fc.record({
  reps: fc.integer({ min: 1, max: 100 }),
  weightKg,
  assistanceKg: fc.oneof(fc.constant(0), weightKg),
  enteredUnit: fc.constantFrom('kg', 'lb'),
  isWarmup: fc.boolean(),
  rpe: fc.constantFrom(null, 7, 9.5),
});

test('any workout is the same after it is stored and read', () => {
  fc.assert(
    fc.property(fc.array(setEntry), fc.string({ unit: 'grapheme' }), (sets, notes) => {
      const workout = buildWorkout('2027-01-04', { squat: sets }, { notes });

      expect(deserializeValue(workoutCodec, serializeValue(workoutCodec, workout))).toEqual(
        workout,
      );
    }),
    { seed: 1 },
  );
});
