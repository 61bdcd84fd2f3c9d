import { getFirstName, getInitials } from '../names';

test.each([
  ['Alex Morgan', 'Alex'],
  [' Anne-Marie  Roux', 'Anne-Marie'],
  ['美咲', '美咲'],
])('the first name of "%s" is %s', (displayName, expected) => {
  expect(getFirstName(displayName)).toBe(expected);
});

test('initials come from the first two words', () => {
  expect(getInitials('ana de Souza')).toBe('AD');
});
