import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FeedExercise, FeedSet } from '../../../api/api.generated';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Card } from '../../../components/common/Card';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { colors, spacing } from '../../../constants/theme';
import { useFormatters } from '../../../i18n/useFormatters';
import { useAppSelector } from '../../../store/hooks';
import { selectUnits } from '../../../store/rows/selectors';
import { useExerciseName } from '../../exercises';

export function SharedExerciseCard({ exercise }: { exercise: FeedExercise }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatSetWeight } = useFormatters();
  const getExerciseName = useExerciseName();
  const units = useAppSelector(selectUnits);

  function describeSet(set: FeedSet): string {
    const reps = t('common.repCount', { count: set.reps });
    if (set.weightKg === 0 && set.assistanceKg === 0) return reps;
    return `${formatSetWeight(set, units)} × ${reps}`;
  }

  return (
    <Card style={styles.card}>
      <SectionHeader title={exercise.customName ?? getExerciseName(exercise.exerciseId)} />
      {exercise.sets.map((set, index) => (
        <View key={index} accessible style={styles.set}>
          <AppText
            variant="detailStrong"
            color={colors.textSecondary}
            isTabular
            style={styles.number}
          >
            {formatNumber(index + 1)}
          </AppText>
          <AppText isTabular style={styles.load}>
            {describeSet(set)}
          </AppText>
          {set.isWarmup && <Badge label={t('social.warmup')} color={colors.orange} />}
          {set.assistanceKg > 0 && <Badge label={t('social.assisted')} />}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  set: {
    minHeight: 28,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: spacing.sm,
  },
  number: { minWidth: 20 },
  load: { flexGrow: 1 },
});
