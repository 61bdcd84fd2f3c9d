import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatStrip } from '../../../components/common/StatStrip';
import { MISSING_VALUE } from '../../../constants/text';
import { useFormatters } from '../../../i18n/useFormatters';
import { useAppSelector } from '../../../store/hooks';
import { selectUnits, selectWorkouts } from '../../../store/rows/selectors';
import { selectBodyFatPoints, selectLatestBodyEntry } from '../../../store/stats/bodySelectors';
import {
  selectStreakWeekCount,
  selectWeeklyFrequency,
} from '../../../store/stats/trainingSelectors';

export function ProfileStats(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatFixed, formatWeight, formatPercent } = useFormatters();
  const unit = useAppSelector(selectUnits);
  const workoutCount = useAppSelector(selectWorkouts).length;
  const weeklyFrequency = useAppSelector(selectWeeklyFrequency);
  const streakWeekCount = useAppSelector(selectStreakWeekCount);
  const bodyEntry = useAppSelector(selectLatestBodyEntry);
  const bodyFatPoint = useAppSelector(selectBodyFatPoints).at(-1);
  return (
    <>
      <StatStrip
        stats={[
          { label: t('analytics.stats.workouts'), value: formatNumber(workoutCount) },
          { label: t('analytics.stats.daysPerWeek'), value: formatFixed(weeklyFrequency) },
          { label: t('analytics.stats.weekStreak'), value: formatNumber(streakWeekCount) },
        ]}
      />
      <StatStrip
        stats={[
          {
            label: t('body.bodyweight'),
            value: bodyEntry ? formatWeight(bodyEntry.weightKg, unit) : MISSING_VALUE,
          },
          {
            label: t('body.bodyFat'),
            value: bodyFatPoint ? formatPercent(bodyFatPoint.value, 1) : MISSING_VALUE,
          },
        ]}
      />
    </>
  );
}
