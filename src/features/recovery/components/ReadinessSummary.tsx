import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RingSummary } from '../../../components/charts/RingSummary';
import { findLimitingFactor, getTrainingPlan, MAX_READINESS } from '../../../domain/readiness';
import type { RecoveryCheckin } from '../../../domain/types';
import { useFormatters } from '../../../i18n/useFormatters';
import { COLORS_BY_PLAN } from '../planColors';

/** The plan of a check-in and the reason for it, beside the readiness ring. */
export function ReadinessSummary({ checkin }: { checkin: RecoveryCheckin }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { readiness, sleepHours } = checkin;
  const plan = getTrainingPlan(readiness);
  const reason = findLimitingFactor(checkin) ?? 'rested';

  return (
    <RingSummary
      title={t(`recovery.planTitle.${plan}`)}
      message={t(`recovery.reason.${reason}`, { hours: formatNumber(sleepHours) })}
      fraction={readiness / MAX_READINESS}
      color={COLORS_BY_PLAN[plan]}
      ringContent={formatNumber(readiness)}
      ringLabel={t('recovery.readinessValue', { readiness })}
    />
  );
}
