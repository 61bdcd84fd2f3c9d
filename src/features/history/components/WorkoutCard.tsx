import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Card } from '../../../components/common/Card';
import { colors, radii, spacing } from '../../../constants/theme';
import type { WorkoutSession } from '../../../domain/types';
import { joinDetails } from '../../../i18n/bidi';
import { useFormatters } from '../../../i18n/useFormatters';
import { useWorkoutSummaryText } from '../../../i18n/useWorkoutSummaryText';
import { useAppSelector } from '../../../store/hooks';
import { selectUnits } from '../../../store/rows/selectors';
import { selectRecordCountsByWorkoutId } from '../../../store/stats/recordSelectors';
import { selectIsRowRejected } from '../../../store/sync/selectors';
import { useExerciseName } from '../../exercises';

export function WorkoutCard({ workout }: { workout: WorkoutSession }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const getExerciseName = useExerciseName();
  const getSummaryText = useWorkoutSummaryText(useAppSelector(selectUnits));
  const recordCount = useAppSelector((state) =>
    selectRecordCountsByWorkoutId(state).get(workout.id),
  );
  const isRejected = useAppSelector((state) => selectIsRowRejected(state, workout.id));

  return (
    <Card
      onPress={() => navigation.navigate('WorkoutDetail', { workoutId: workout.id })}
      style={styles.card}
      testID="workout-card"
    >
      <View style={styles.date}>
        <AppText variant="micro" color={colors.textSecondary}>
          {formatDate(workout.date, 'weekdayShort')}
        </AppText>
        <AppText variant="subheading" isTabular>
          {Number(workout.date.slice('YYYY-MM-'.length))}
        </AppText>
      </View>
      <View style={styles.texts}>
        <View style={styles.title}>
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {workout.name || t('terms.untitledWorkout')}
          </AppText>
          {recordCount !== undefined && (
            <Badge
              icon="trophy-outline"
              color={colors.violet}
              label={t('history.recordCount', { count: recordCount })}
            />
          )}
          {isRejected && (
            <Badge icon="alert-circle-outline" color={colors.orange} label={t('sync.notSynced')} />
          )}
        </View>
        <AppText variant="caption">{getSummaryText(workout)}</AppText>
        <AppText variant="caption" color={colors.textSecondary} numberOfLines={1}>
          {joinDetails(workout.exercises.map(({ exerciseId }) => getExerciseName(exerciseId)))}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  date: {
    minWidth: 52,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.raised,
  },
  texts: { flex: 1, gap: spacing.xxs },
  title: {
    minHeight: 28,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  name: { flexGrow: 1, flexShrink: 1 },
});
