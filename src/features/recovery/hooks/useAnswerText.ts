import { useTranslation } from 'react-i18next';

import type { RecoveryFactor } from '../../../domain/readiness';
import { useFormatters } from '../../../i18n/useFormatters';

export const SCALE_LEVELS = [1, 2, 3, 4, 5] as const;
type ScaleLevel = (typeof SCALE_LEVELS)[number];

/** Returns a function that words a check-in answer: `7.5 h`, `Good` or `Light`. */
export function useAnswerText(): (factor: RecoveryFactor, value: number) => string {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (factor, value) =>
    factor === 'sleepHours'
      ? t('common.duration.hours', { hours: formatNumber(value) })
      : t(`recovery.${factor}Level.${value as ScaleLevel}`);
}
