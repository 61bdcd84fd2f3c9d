import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartPlaceholder } from '../../../../components/charts/ChartPlaceholder';
import { ListCard } from '../../../../components/common/ListCard';
import { ListRow } from '../../../../components/common/ListRow';
import { colors } from '../../../../constants/theme';
import { convertFromKg } from '../../../../domain/units';
import { useFormatters } from '../../../../i18n/useFormatters';
import { useAppSelector } from '../../../../store/hooks';
import {
  selectBodyFatPoints,
  selectBodyFatTrend,
  selectWeightPoints,
  selectWeightTrend,
} from '../../../../store/stats/bodySelectors';
import { useStatFormatters } from '../../hooks/useStatFormatters';
import { BodyMeasureCard } from './BodyMeasureCard';

export function BodySegment(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatSigned, formatWithUnit, formatPercent } = useFormatters();
  const { unit, unitLabel, formatChartWeight } = useStatFormatters();
  const weightPoints = useAppSelector(selectWeightPoints);
  const weightTrend = useAppSelector(selectWeightTrend);
  const bodyFatPoints = useAppSelector(selectBodyFatPoints);
  const bodyFatTrend = useAppSelector(selectBodyFatTrend);
  const addAction = {
    label: t('body.addEntry'),
    onPress: () => navigation.navigate('BodyEntryForm'),
  };
  return (
    <>
      <BodyMeasureCard
        name={t('body.bodyweight')}
        color={colors.blue}
        points={weightPoints}
        trend={weightTrend}
        displayFactor={convertFromKg(1, unit)}
        unitLabel={unitLabel}
        formatValue={formatChartWeight}
        formatRate={(rate) =>
          t('analytics.body.weightRate', { weight: formatWithUnit(formatSigned(rate), unit) })
        }
        placeholder={
          <ChartPlaceholder message={t('analytics.body.missingWeight')} action={addAction} />
        }
        testID="weight-chart"
      />
      <BodyMeasureCard
        name={t('body.bodyFat')}
        color={colors.yellow}
        points={bodyFatPoints}
        trend={bodyFatTrend}
        displayFactor={1}
        unitLabel="%"
        formatValue={(percent) => formatPercent(percent, 1)}
        formatRate={(rate) => t('analytics.body.bodyFatRate', { points: formatSigned(rate) })}
        placeholder={<ChartPlaceholder message={t('analytics.body.missingBodyFat')} />}
        testID="body-fat-chart"
      />
      {weightPoints.length > 0 && (
        <ListCard>
          <ListRow
            title={t('body.title')}
            icon="scale-bathroom"
            value={t('body.entryCount', { count: weightPoints.length })}
            onPress={() => navigation.navigate('BodyLog')}
          />
        </ListCard>
      )}
    </>
  );
}
