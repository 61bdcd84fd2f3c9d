import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { ProgressBar } from '../../../../components/common/ProgressBar';
import { colors, spacing } from '../../../../constants/theme';
import { calculateTickedVolumeKg } from '../../../../domain/draft/finish';
import { countCompletedSets, countDraftSets } from '../../../../domain/draft/progress';
import { useFormatters } from '../../../../i18n/useFormatters';
import { useAppSelector } from '../../../../store/hooks';
import { selectUnits } from '../../../../store/rows/selectors';
import { useDraftSelector } from '../../hooks/useDraft';
import { ElapsedClock } from '../ElapsedClock';

export function LiveStats(): ReactElement | null {
  const { t } = useTranslation();
  const { formatVolume } = useFormatters();
  const unit = useAppSelector(selectUnits);
  const stats = useDraftSelector((draft) => ({
    startedAtMs: draft.startedAtMs,
    completedCount: countCompletedSets(draft.exercises),
    totalCount: countDraftSets(draft),
    volumeKg: calculateTickedVolumeKg(draft),
  }));
  if (!stats) return null;
  const { completedCount, totalCount } = stats;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <ElapsedClock startedAtMs={stats.startedAtMs} variant="title" />
        <View accessible style={styles.totals}>
          <AppText variant="bodyStrong">{formatVolume(stats.volumeKg, unit)}</AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {t('workout.setProgress', { completedCount, totalCount })}
          </AppText>
        </View>
      </View>
      <ProgressBar fraction={completedCount / Math.max(1, totalCount)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  totals: { flexGrow: 1, alignItems: 'flex-end' },
});
