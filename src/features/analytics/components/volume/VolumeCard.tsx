import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../../components/common/Card';
import { StatStrip } from '../../../../components/common/StatStrip';
import { colors } from '../../../../constants/theme';
import { calculateCenteredMeans, calculateMean } from '../../../../domain/stats/series';
import { convertFromKg } from '../../../../domain/units';
import { useFormatters } from '../../../../i18n/useFormatters';
import { useAppSelector } from '../../../../store/hooks';
import { selectVolumePoints } from '../../../../store/stats/trainingSelectors';
import type { NamedSeries } from '../../chartSeries';
import { useRangedSeries } from '../../hooks/useRangedSeries';
import { useStatFormatters } from '../../hooks/useStatFormatters';
import { Headline } from '../Headline';
import { RangeLineChart } from '../RangeLineChart';
import { WorkoutsPlaceholder } from '../WorkoutsPlaceholder';

/** Long enough to even out the light and heavy days of a weekly split. */
const SMOOTHING_RADIUS_DAY_COUNT = 14;
/** With fewer workouts the line joins them directly. */
const MIN_SMOOTHED_POINT_COUNT = 12;

export function VolumeCard(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatWithUnit } = useFormatters();
  const { unit, unitLabel } = useStatFormatters();
  const points = useAppSelector(selectVolumePoints);

  const allSeries = useMemo((): NamedSeries[] => {
    const means =
      points.length < MIN_SMOOTHED_POINT_COUNT
        ? null
        : calculateCenteredMeans(points, SMOOTHING_RADIUS_DAY_COUNT);
    const chartPoints = points.map(({ dayNumber, value }, index) => ({
      dayNumber,
      value: convertFromKg(value, unit),
      lineValue: convertFromKg(means?.[index] ?? value, unit),
    }));
    const name = t('analytics.volume.title');
    return [{ key: 'volume', name, color: colors.yellow, points: chartPoints, hasStems: true }];
  }, [points, t, unit]);
  const ranged = useRangedSeries(allSeries, '3m');

  const volumes = ranged.series.flatMap((series) => series.points.map(({ value }) => value));
  const totalVolume = volumes.reduce((sum, volume) => sum + volume, 0);
  const formatVolume = (volume: number): string => formatWithUnit(formatNumber(volume, 0), unit);
  return (
    <>
      <Card>
        <Headline
          label={t('analytics.volume.title')}
          value={volumes.length > 0 ? formatNumber(calculateMean(volumes), 0) : null}
          unit={t('analytics.volume.average', { unit: unitLabel })}
        />
        <RangeLineChart
          ranged={ranged}
          unitLabel={unitLabel}
          formatValue={formatVolume}
          notes={[t('analytics.volume.total', { weight: formatVolume(totalVolume) })]}
          placeholder={<WorkoutsPlaceholder message={t('analytics.volume.missing')} />}
          testID="volume-chart"
        />
      </Card>
      {ranged.isDrawable && (
        <StatStrip
          stats={[
            { label: t('analytics.stats.workouts'), value: formatNumber(volumes.length) },
            {
              label: t('analytics.volume.best', { unit: unitLabel }),
              value: formatNumber(Math.max(0, ...volumes), 0),
            },
            {
              label: t('analytics.volume.latest', { unit: unitLabel }),
              value: formatNumber(volumes.at(-1) ?? 0, 0),
            },
          ]}
        />
      )}
    </>
  );
}
