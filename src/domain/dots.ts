import type { Sex } from './types';
import { roundToDecimals } from './units';

/** The polynomial coefficients a to e and the bodyweight clamp, as OpenPowerlifting publishes them. */
const DOTS_PARAMETERS: Record<Sex, { coefficients: number[]; minKg: number; maxKg: number }> = {
  m: {
    coefficients: [-307.75076, 24.0900756, -0.1918759221, 0.0007391293, -0.000001093],
    minKg: 40,
    maxKg: 210,
  },
  f: {
    coefficients: [-57.96288, 13.6175032, -0.1126655495, 0.0005158568, -0.0000010706],
    minKg: 40,
    maxKg: 150,
  },
};
const DOTS_SCALE = 500;

export const DOTS_TIERS = [
  'beginner',
  'novice',
  'intermediate',
  'advanced',
  'elite',
  'world_class',
] as const;
export type DotsTier = (typeof DOTS_TIERS)[number];

export const MIN_SCORE_BY_TIER: Record<DotsTier, number> = {
  beginner: 0,
  novice: 200,
  intermediate: 300,
  advanced: 380,
  elite: 450,
  world_class: 530,
};

interface DotsInput {
  sex: Sex;
  bodyweightKg: number;
  totalKg: number;
}

interface TierProgress {
  nextTier: DotsTier;
  missingPoints: number;
  /** How much the total must rise at the same bodyweight. */
  missingTotalKg: number;
  /** The completed share of the current tier, from 0 to 1. */
  fraction: number;
}

/** Returns the unrounded DOTS score. */
export function calculateDots({ sex, bodyweightKg, totalKg }: DotsInput): number {
  const { coefficients, minKg, maxKg } = DOTS_PARAMETERS[sex];
  const clampedKg = Math.min(Math.max(bodyweightKg, minKg), maxKg);
  const denominator = coefficients.reduce(
    (sum, coefficient, exponent) => sum + coefficient * clampedKg ** exponent,
    0,
  );
  return (totalKg * DOTS_SCALE) / denominator;
}

/** Returns the tier of `score` as it is displayed, with one decimal. */
export function getDotsTier(score: number): DotsTier {
  const displayedScore = roundToDecimals(score, 1);
  const reachedTiers = DOTS_TIERS.filter((tier) => displayedScore >= MIN_SCORE_BY_TIER[tier]);
  return reachedTiers[reachedTiers.length - 1] ?? 'beginner';
}

/** Returns the distance to the next tier, or null in the highest tier. */
export function calculateTierProgress(score: number, totalKg: number): TierProgress | null {
  const tier = getDotsTier(score);
  const nextTier = DOTS_TIERS[DOTS_TIERS.indexOf(tier) + 1];
  if (nextTier === undefined) return null;
  const nextScore = MIN_SCORE_BY_TIER[nextTier];
  const missingPoints = roundToDecimals(nextScore - roundToDecimals(score, 1), 1);
  return {
    nextTier,
    missingPoints,
    missingTotalKg: totalKg * (nextScore / score - 1),
    fraction: 1 - missingPoints / (nextScore - MIN_SCORE_BY_TIER[tier]),
  };
}

/** Returns the tiers whose lower limit lies within `margin` points of the range of `scores`. */
export function listNearbyTiers(scores: readonly number[], margin: number): DotsTier[] {
  return DOTS_TIERS.slice(1).filter(
    (tier) =>
      scores.some((score) => score - margin <= MIN_SCORE_BY_TIER[tier]) &&
      scores.some((score) => score + margin >= MIN_SCORE_BY_TIER[tier]),
  );
}
