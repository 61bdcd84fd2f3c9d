import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { HeroCard } from '../../../../components/common/HeroCard';
import { ProgressBar } from '../../../../components/common/ProgressBar';
import { colors, spacing } from '../../../../constants/theme';
import { calculateTierProgress, DOTS_TIERS } from '../../../../domain/dots';
import type { DotsSnapshot } from '../../../../domain/stats/dotsHistory';
import { convertFromKg } from '../../../../domain/units';
import { useFormatters } from '../../../../i18n/useFormatters';
import { useAppSelector } from '../../../../store/hooks';
import { selectHeaviestDots } from '../../../../store/stats/dotsSelectors';
import { useStatFormatters } from '../../hooks/useStatFormatters';
import { Caption } from '../Caption';

export function DotsScoreCard({ snapshot }: { snapshot: DotsSnapshot }): ReactElement {
  const { t } = useTranslation();
  const { formatFixed, formatNumber, formatWeight, formatWithUnit } = useFormatters();
  const { unit } = useStatFormatters();
  const heaviest = useAppSelector(selectHeaviestDots);
  const progress = calculateTierProgress(snapshot.score, snapshot.totalKg);
  const completedTierCount = DOTS_TIERS.indexOf(snapshot.tier) + (progress?.fraction ?? 1);
  const progressText = progress
    ? t('analytics.dots.toNextTier', {
        points: formatFixed(progress.missingPoints),
        tier: t(`terms.tier.${progress.nextTier}`),
        weight: formatWithUnit(
          formatNumber(Math.ceil(convertFromKg(progress.missingTotalKg, unit))),
          unit,
        ),
      })
    : t('analytics.dots.topTier');
  return (
    <HeroCard testID="dots-score">
      <View style={styles.score}>
        <AppText variant="caption" color={colors.textSecondary} role="heading">
          {t('analytics.dots.score')}
        </AppText>
        <AppText variant="display">{formatFixed(snapshot.score)}</AppText>
        <AppText variant="bodyStrong" color={colors.violetLight}>
          {t(`terms.tier.${snapshot.tier}`)}
        </AppText>
      </View>
      {heaviest && (
        <Caption
          text={t('analytics.dots.heaviest', {
            score: formatFixed(heaviest.score),
            total: formatWeight(heaviest.totalKg, unit),
          })}
          isCentered
        />
      )}
      <View style={styles.tiers}>
        {DOTS_TIERS.map((tier, index) => (
          <ProgressBar
            key={tier}
            fraction={completedTierCount - index}
            color={colors.violet}
            style={styles.tier}
          />
        ))}
      </View>
      <Caption text={progressText} isCentered />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  score: { alignItems: 'center', marginBottom: -spacing.sm },
  tiers: { flexDirection: 'row', gap: spacing.xs },
  tier: { flex: 1 },
});
