import { colors } from '../../constants/theme';

const MIN_STRONG_MATCH_PERCENT = 75;

export const SERIES_COLORS = { own: colors.violet, partner: colors.orange };

export function getCompatibilityColor(compatibility: number | null): string {
  if (compatibility === null) return colors.textSecondary;
  return compatibility >= MIN_STRONG_MATCH_PERCENT ? colors.green : colors.text;
}
