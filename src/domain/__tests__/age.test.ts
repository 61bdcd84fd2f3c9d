import { getBirthYearRange } from '../age';

test('allows the birth years of ages 13 to 100', () => {
  expect(getBirthYearRange('2027-01-10')).toEqual({ min: 1927, max: 2014 });
});
