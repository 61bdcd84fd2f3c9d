import { LIMITS } from './limits.generated';

export const INVITE_CODE_LENGTH = LIMITS.inviteCode.max;

/** Returns whether `text` has the length of a code, so that a typo spends no rate-limited attempt. */
export function isCompleteInviteCode(text: string): boolean {
  return text.replace(/\s/g, '').length === INVITE_CODE_LENGTH;
}

/** Splits a code into two halves for reading: `K7MP 2XQD`. */
export function formatInviteCode(inviteCode: string): string {
  const middleIndex = INVITE_CODE_LENGTH / 2;
  return `${inviteCode.slice(0, middleIndex)} ${inviteCode.slice(middleIndex)}`;
}
