import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RingSummary } from '../../../components/charts/RingSummary';
import { colors } from '../../../constants/theme';
import type { WeekProgress } from '../../../domain/streak';

interface ConsistencySummaryProps {
  week: WeekProgress;
  hasStreak: boolean;
}

export function ConsistencySummary({ week, hasStreak }: ConsistencySummaryProps): ReactElement {
  const { t } = useTranslation();
  const { status, trainedDayCount, targetDayCount, remainingDayCount } = week;
  const isNotStarted = !hasStreak && trainedDayCount === 0;

  function getTitle(): string {
    if (isNotStarted) return t('home.consistency.notStarted');
    if (status === 'atRisk' && !hasStreak) return t('home.consistency.noRestDays');
    return t(`home.consistency.title.${status}`);
  }

  function getMessage(): string {
    if (isNotStarted && status === 'outOfReach') return t('terms.modeDescription.consistency');
    if (status === 'met' || status === 'outOfReach') return t(`home.consistency.${status}`);
    return [
      t('home.consistency.missingDays', { count: targetDayCount - trainedDayCount }),
      t('home.consistency.remainingDays', { count: remainingDayCount }),
    ].join('\n');
  }

  return (
    <RingSummary
      title={getTitle()}
      message={getMessage()}
      fraction={trainedDayCount / targetDayCount}
      color={status === 'met' ? colors.green : colors.orange}
      ringContent={`${trainedDayCount}/${targetDayCount}`}
      ringLabel={t('home.weekProgress', { done: trainedDayCount, count: targetDayCount })}
    />
  );
}
