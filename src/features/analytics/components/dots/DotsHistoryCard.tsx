import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../../components/common/Card';
import { SectionHeader } from '../../../../components/common/SectionHeader';
import { colors } from '../../../../constants/theme';
import { toDayNumber } from '../../../../domain/dates';
import { getDotsTier, listNearbyTiers, MIN_SCORE_BY_TIER } from '../../../../domain/dots';
import { useFormatters } from '../../../../i18n/useFormatters';
import { useAppSelector } from '../../../../store/hooks';
import { selectDotsHistory } from '../../../../store/stats/dotsSelectors';
import type { NamedSeries } from '../../chartSeries';
import { useRangedSeries } from '../../hooks/useRangedSeries';
import { RangeLineChart } from '../RangeLineChart';
import { WorkoutsPlaceholder } from '../WorkoutsPlaceholder';

/** A tier's line is drawn when a score comes this close to it. */
const TIER_MARGIN_POINTS = 15;

export function DotsHistoryCard(): ReactElement {
  const { t } = useTranslation();
  const { formatFixed } = useFormatters();
  const history = useAppSelector(selectDotsHistory);

  const allSeries = useMemo((): NamedSeries[] => {
    const points = history.map(({ date, score }) => ({
      dayNumber: toDayNumber(date),
      value: score,
    }));
    const name = t('analytics.dots.score');
    return [{ key: 'dots', name, color: colors.violet, points, hasArea: true }];
  }, [history, t]);
  const ranged = useRangedSeries(allSeries, 'all');

  const referenceLines = useMemo(() => {
    const scores = ranged.series.flatMap(({ points }) => points.map(({ value }) => value));
    return listNearbyTiers(scores, TIER_MARGIN_POINTS).map((tier) => ({
      value: MIN_SCORE_BY_TIER[tier],
      label: t(`terms.tier.${tier}`),
    }));
  }, [ranged.series, t]);

  return (
    <Card>
      <SectionHeader title={t('analytics.dots.history')} />
      <RangeLineChart
        ranged={ranged}
        unitLabel={t('analytics.segment.dots')}
        formatValue={formatFixed}
        describePoint={({ value }) => t(`terms.tier.${getDotsTier(value)}`)}
        referenceLines={referenceLines}
        placeholder={<WorkoutsPlaceholder message={t('analytics.dots.missingHistory')} />}
        testID="dots-chart"
      />
    </Card>
  );
}
