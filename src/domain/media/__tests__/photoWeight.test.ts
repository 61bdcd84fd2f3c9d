import { findPhotoWeightKg } from '../photoWeight';

const ENTRIES = [
  { id: 'a', date: '2026-06-01', weightKg: 81, bodyFatPct: null },
  { id: 'b', date: '2026-06-04', weightKg: 80, bodyFatPct: null },
];

test('a photo takes the last weight logged up to its date', () => {
  expect(findPhotoWeightKg(ENTRIES, '2026-06-03')).toBe(81);
});

test('a weight from more than a week earlier is not used', () => {
  expect(findPhotoWeightKg(ENTRIES, '2026-06-11')).toBeNull();
});
