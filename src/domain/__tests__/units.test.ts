import fc from 'fast-check';

import { convertToKg, toDisplayWeight } from '../units';

test('135 lb shows as 61.2 kg', () => {
  expect(toDisplayWeight(convertToKg(135, 'lb'), 'lb', 'kg')).toBe(61.2);
});

test('a weight keeps two decimals in the unit in which it was entered', () => {
  expect(toDisplayWeight(convertToKg(101.25, 'kg'), 'kg', 'kg')).toBe(101.25);
});

test('any weight entered in pounds displays as entered', () => {
  const pounds = fc.integer({ min: 0, max: 110_000 }).map((hundredths) => hundredths / 100);
  fc.assert(
    fc.property(pounds, (weightLb) => {
      expect(toDisplayWeight(convertToKg(weightLb, 'lb'), 'lb', 'lb')).toBe(weightLb);
    }),
    { seed: 1 },
  );
});
