import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { colors, radii, spacing } from '../../../constants/theme';
import type { WorkoutSession } from '../../../domain/types';
import { joinDetails } from '../../../i18n/bidi';
import { useFormatters } from '../../../i18n/useFormatters';
import { useSetText } from '../../../i18n/useSetText';
import { useWorkoutSummaryText } from '../../../i18n/useWorkoutSummaryText';
import { useAppSelector } from '../../../store/hooks';
import { selectUnits } from '../../../store/rows/selectors';
import { useExerciseName } from '../../exercises';

interface WorkoutVersionProps {
  label: string;
  workout: WorkoutSession;
}

/** One side of a conflict, in enough detail to see how it differs from the other. */
export function WorkoutVersion({ label, workout }: WorkoutVersionProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const getExerciseName = useExerciseName();
  const units = useAppSelector(selectUnits);
  const getSetText = useSetText(units);
  const getSummaryText = useWorkoutSummaryText(units);

  return (
    <View style={styles.version}>
      <AppText variant="captionStrong" color={colors.violet}>
        {label}
      </AppText>
      <View>
        <AppText variant="detailStrong">
          {joinDetails([workout.name || t('terms.untitledWorkout'), formatDate(workout.date)])}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {[getSummaryText(workout), workout.notes].join('\n').trim()}
        </AppText>
      </View>
      {workout.exercises.map(({ exerciseId, notes, sets }, index) => (
        <View key={index}>
          <AppText variant="caption">{getExerciseName(exerciseId)}</AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {[joinDetails(sets.map(getSetText)), notes].join('\n').trim()}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  version: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.raised,
  },
});
