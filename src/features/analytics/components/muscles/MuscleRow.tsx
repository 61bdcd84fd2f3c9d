import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { Figure } from '../../../../components/common/Figure';
import { colors, spacing } from '../../../../constants/theme';
import { calculateConfidenceGap, type MuscleScore } from '../../../../domain/stats/muscles';
import { joinDetails } from '../../../../i18n/bidi';
import { useStatFormatters } from '../../hooks/useStatFormatters';
import { Caption } from '../Caption';
import { ConfidenceMeter } from './ConfidenceMeter';

export function MuscleRow({ score }: { score: MuscleScore }): ReactElement {
  const { t } = useTranslation();
  const { unitLabel, formatFigure } = useStatFormatters();
  const hasData = score.setCount > 0;
  const gap = calculateConfidenceGap(score);

  function formatCounts({
    exerciseCount,
    setCount,
  }: Pick<MuscleScore, 'exerciseCount' | 'setCount'>): string {
    return joinDetails([
      exerciseCount > 0 && t('common.exerciseCount', { count: exerciseCount }),
      setCount > 0 && t('common.setCount', { count: setCount }),
    ]);
  }

  function describeConfidence(): string {
    if (!hasData) return t('analytics.muscles.noSets');
    if (gap === null) return formatCounts(score);
    return t(`analytics.muscles.raise.${gap.nextConfidence}`, { additions: formatCounts(gap) });
  }

  return (
    <View accessible testID={`muscle-${score.muscleGroup}`} style={styles.container}>
      <View style={styles.row}>
        <AppText variant="bodyStrong" style={styles.name}>
          {t(`terms.muscleGroup.${score.muscleGroup}`)}
        </AppText>
        {hasData && <ConfidenceMeter confidence={score.confidence} />}
        <View style={styles.value}>
          {hasData ? (
            <Figure
              variant="bodyStrong"
              value={formatFigure(score.avgWorkingKg)}
              unit={unitLabel}
            />
          ) : (
            <Figure variant="bodyStrong" value="—" color={colors.textSecondary} />
          )}
        </View>
      </View>
      <Caption text={describeConfidence()} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: 10 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexGrow: 1 },
  value: { minWidth: 68, alignItems: 'flex-end' },
});
