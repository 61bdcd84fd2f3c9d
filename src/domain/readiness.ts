import type { RecoveryCheckin, TrainingPlan } from './types';

export type RecoveryInput = Pick<RecoveryCheckin, 'sleepHours' | 'sleepQuality' | 'soreness'>;
export type RecoveryFactor = keyof RecoveryInput;

export const MAX_READINESS = 100;
const MIN_NORMAL_READINESS = 40;
const MAX_NORMAL_READINESS = 70;
export const FULL_SLEEP_HOURS = 8;
const POINTS_PER_QUALITY_LEVEL = 20;
const POINTS_PER_SORENESS_LEVEL = 10;

/** Returns the points that each factor subtracts from MAX_READINESS, before clamping. */
export function calculateReadinessPenalties(input: RecoveryInput): Record<RecoveryFactor, number> {
  const qualityPoints = POINTS_PER_QUALITY_LEVEL * input.sleepQuality;
  return {
    sleepHours: qualityPoints * (1 - Math.min(input.sleepHours / FULL_SLEEP_HOURS, 1)),
    sleepQuality: MAX_READINESS - qualityPoints,
    soreness: POINTS_PER_SORENESS_LEVEL * (input.soreness - 1),
  };
}

/** Returns 20 × quality × min(hours / 8, 1) − 10 × (soreness − 1), rounded, and at least 0. */
export function calculateReadiness(input: RecoveryInput): number {
  const { sleepHours, sleepQuality, soreness } = calculateReadinessPenalties(input);
  return Math.max(0, Math.round(MAX_READINESS - sleepHours - sleepQuality - soreness));
}

export function getTrainingPlan(readiness: number): TrainingPlan {
  if (readiness < MIN_NORMAL_READINESS) return 'deload';
  return readiness > MAX_NORMAL_READINESS ? 'hard' : 'normal';
}

/** Returns the factor with the largest penalty, or null when readiness allows a hard day. */
export function findLimitingFactor(input: RecoveryInput): RecoveryFactor | null {
  if (getTrainingPlan(calculateReadiness(input)) === 'hard') return null;
  const penalties = calculateReadinessPenalties(input);
  const sleepFactor = penalties.sleepHours > penalties.sleepQuality ? 'sleepHours' : 'sleepQuality';
  return penalties.soreness > penalties[sleepFactor] ? 'soreness' : sleepFactor;
}
