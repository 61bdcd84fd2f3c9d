import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../../constants/theme';
import { convertFromKg } from '../../../domain/units';
import { useFormatters } from '../../../i18n/useFormatters';
import { selectToday } from '../../../store/clock/clockSlice';
import type { HomeData } from '../../../store/home/selectors';
import { useAppSelector } from '../../../store/hooks';
import { selectUnits } from '../../../store/rows/selectors';
import { StatTile } from './StatTile';

export function StatTiles({ dots, weight }: Pick<HomeData, 'dots' | 'weight'>): ReactElement {
  const { t } = useTranslation();
  const { formatFixed, formatRelativeDay, formatSigned, formatWithUnit } = useFormatters();
  const navigation = useNavigation();
  const unit = useAppSelector(selectUnits);
  const today = useAppSelector(selectToday);
  const { latestEntry, weeklyRateKg } = weight;

  function openAnalytics(segment: 'dots' | 'body'): void {
    navigation.navigate('Tabs', { screen: 'Analytics', params: { segment } });
  }

  function getWeightCaption(): string {
    if (latestEntry === null) return t('home.weightMissing');
    if (weeklyRateKg === null) return formatRelativeDay(latestEntry.date, today);
    const weeklyRate = formatSigned(convertFromKg(weeklyRateKg, unit));
    return t('analytics.body.weightRate', { weight: formatWithUnit(weeklyRate, unit) });
  }

  return (
    <View style={styles.row}>
      <StatTile
        label={t('home.dots')}
        value={dots.current && formatFixed(dots.current.score)}
        caption={dots.current ? t(`terms.tier.${dots.current.tier}`) : t('home.dotsMissing')}
        trendValues={dots.recentScores}
        color={colors.violet}
        onPress={() => openAnalytics('dots')}
        testID="dots-tile"
      />
      <StatTile
        label={t('home.weight', { unit: t(`terms.unit.${unit}`) })}
        value={latestEntry && formatFixed(convertFromKg(latestEntry.weightKg, unit))}
        caption={getWeightCaption()}
        trendValues={weight.recentWeightsKg}
        color={colors.blue}
        onPress={() => (latestEntry ? openAnalytics('body') : navigation.navigate('BodyEntryForm'))}
        testID="weight-tile"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
});
