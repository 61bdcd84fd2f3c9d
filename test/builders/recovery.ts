import { calculateReadiness, type RecoveryInput } from '../../src/domain/readiness';
import type { RecoveryCheckin } from '../../src/domain/types';

export function buildRecoveryCheckin(
  userId: string,
  date: string,
  input: RecoveryInput,
): RecoveryCheckin {
  return { id: `${userId}:${date}`, date, ...input, readiness: calculateReadiness(input) };
}
