import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../i18n/useFormatters';

/** Returns a function that formats a rest duration: `1:30`, or `Off` for 0. */
export function useRestLabel(): (restSeconds: number) => string {
  const { t } = useTranslation();
  const { formatClock } = useFormatters();
  return (restSeconds) => (restSeconds === 0 ? t('workout.rest.off') : formatClock(restSeconds));
}
