import { formatInviteCode, isCompleteInviteCode } from '../inviteCodes';

test('a code is shown in two halves', () => {
  expect(formatInviteCode('K7MP2XQD')).toBe('K7MP 2XQD');
});

test.each([
  [' k7mp 2xqd ', true],
  ['K7MP 2XQ', false],
])('"%s" is complete: %s', (text, expected) => {
  expect(isCompleteInviteCode(text)).toBe(expected);
});
