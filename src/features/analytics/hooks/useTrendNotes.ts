import { useTranslation } from 'react-i18next';

import {
  isLiftStale,
  TREND_POINT_COUNT,
  type PowerPoint,
  type Trend,
} from '../../../domain/stats/power';
import { selectToday } from '../../../store/clock/clockSlice';
import { useAppSelector } from '../../../store/hooks';
import { useStatFormatters } from './useStatFormatters';

/** Returns the reasons to read a trend badge with caution, and whether the lift is stale. */
export function useTrendNotes(
  points: readonly PowerPoint[],
  trend: Trend | null,
): { notes: string[]; isStale: boolean } {
  const { t } = useTranslation();
  const { formatDay } = useStatFormatters();
  const today = useAppSelector(selectToday);
  const lastDate = points.at(-1)?.date;
  if (lastDate === undefined) return { notes: [], isStale: false };

  const isStale = isLiftStale(lastDate, today);
  const notes: string[] = [];
  if (isStale) notes.push(t('analytics.power.lastTrained', { date: formatDay(lastDate) }));
  if (trend === null) notes.push(t('analytics.power.needsSecondDay'));
  else if (trend.pointCount < TREND_POINT_COUNT) {
    notes.push(t('analytics.power.fewPoints', { count: trend.pointCount }));
  }
  if (trend?.includesDeload) notes.push(t('analytics.power.includesDeload'));
  return { notes, isStale };
}
