import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeatmapGrid } from '../../../../components/charts/HeatmapGrid';
import { Card } from '../../../../components/common/Card';
import { StatStrip } from '../../../../components/common/StatStrip';
import type { LocalDate } from '../../../../domain/types';
import { useFormatters } from '../../../../i18n/useFormatters';
import { useServices } from '../../../../services/ServicesContext';
import { useAppSelector } from '../../../../store/hooks';
import {
  selectHeatmap,
  selectStreakWeekCount,
  selectWeeklyFrequency,
} from '../../../../store/stats/trainingSelectors';
import { Headline } from '../Headline';
import { WorkoutsPlaceholder } from '../WorkoutsPlaceholder';
import { DayWorkouts } from './DayWorkouts';
import { HeatmapLegend } from './HeatmapLegend';

export function HeatmapSegment(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatFixed } = useFormatters();
  const { haptics } = useServices();
  const { days, trainingDayCount, longestGapDayCount } = useAppSelector(selectHeatmap);
  const streakWeekCount = useAppSelector(selectStreakWeekCount);
  const weeklyFrequency = useAppSelector(selectWeeklyFrequency);
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const trainingDates = days.filter((day) => day.level > 0).map((day) => day.date);
  const selectedDate = chosenDate ?? trainingDates.at(-1);

  function selectDate(date: LocalDate): void {
    haptics.playSelection();
    setChosenDate(date);
  }

  const headline = (
    <Headline
      label={t('analytics.heatmap.window')}
      value={formatNumber(trainingDayCount)}
      unit={t('analytics.heatmap.trainingDays', { count: trainingDayCount })}
    />
  );
  if (selectedDate === undefined) {
    return (
      <Card>
        {headline}
        <WorkoutsPlaceholder message={t('analytics.heatmap.missing')} />
      </Card>
    );
  }
  return (
    <>
      <Card>
        {headline}
        <HeatmapGrid
          days={days}
          selectedDate={selectedDate}
          onSelect={selectDate}
          accessibilityLabel={t('analytics.heatmap.summary', { dayCount: trainingDayCount })}
        />
        <HeatmapLegend />
      </Card>
      <StatStrip
        stats={[
          { label: t('analytics.stats.weekStreak'), value: formatNumber(streakWeekCount) },
          { label: t('analytics.stats.daysPerWeek'), value: formatFixed(weeklyFrequency) },
          {
            label: t('analytics.heatmap.longestGap'),
            value: t('common.dayCount', { count: longestGapDayCount }),
          },
        ]}
      />
      <DayWorkouts date={selectedDate} trainingDates={trainingDates} onSelect={selectDate} />
    </>
  );
}
