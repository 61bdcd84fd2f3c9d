import { getDefaultUnit } from '../defaultUnit';

test.each([
  ['en-US', 'lb'],
  ['fr-CA', 'lb'],
  ['en-GB', 'kg'],
  ['ca-ES', 'kg'],
  ['en', 'kg'],
])('a device in %s starts with %s', (languageTag, expected) => {
  expect(getDefaultUnit(languageTag)).toBe(expected);
});
