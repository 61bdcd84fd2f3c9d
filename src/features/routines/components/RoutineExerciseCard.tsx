import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { Stepper } from '../../../components/common/Stepper';
import { Touchable } from '../../../components/common/Touchable';
import { colors, controlSizes, radii, spacing } from '../../../constants/theme';
import { LIMITS } from '../../../domain/limits.generated';
import { isolateText } from '../../../i18n/bidi';
import { useExerciseName } from '../../exercises';
import { useReorderHandle } from '../../workout';
import type { EditedExercise } from '../hooks/useRoutineForm';

interface RoutineExerciseCardProps {
  exercise: EditedExercise;
  onChange: (exercise: EditedExercise) => void;
  onOpenMenu: () => void;
}

export function RoutineExerciseCard({
  exercise,
  onChange,
  onOpenMenu,
}: RoutineExerciseCardProps): ReactElement {
  const { t } = useTranslation();
  const reorderHandle = useReorderHandle();
  const name = useExerciseName()(exercise.exerciseId);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Touchable onPress={onOpenMenu} {...reorderHandle} style={styles.title}>
          <Icon name="drag-vertical" size={20} color={colors.textSecondary} />
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{name}</AppText>
            {exercise.notes !== '' && (
              <AppText variant="caption" color={colors.textSecondary} numberOfLines={2}>
                {isolateText(exercise.notes)}
              </AppText>
            )}
            {exercise.supersetGroup !== null && (
              <Badge
                icon="link-variant"
                color={colors.blue}
                label={t('routines.editor.superset', { number: exercise.supersetGroup + 1 })}
              />
            )}
          </View>
        </Touchable>
        <IconButton
          icon="dots-vertical"
          label={t('workout.exercise.options', { name })}
          testID="routine-exercise-menu"
          variant="ghost"
          onPress={onOpenMenu}
        />
      </View>
      <View style={styles.steppers}>
        <View style={styles.stepper}>
          <Stepper
            label={t('workout.summary.sets')}
            {...LIMITS.routineSetCount}
            value={exercise.setCount}
            formatValue={(count) => t('common.setCount', { count })}
            onChange={(setCount) => onChange({ ...exercise, setCount })}
          />
        </View>
        <View style={styles.stepper}>
          <Stepper
            label={t('workout.set.reps')}
            {...LIMITS.reps}
            value={exercise.targetReps}
            formatValue={(count) => t('common.repCount', { count })}
            onChange={(targetReps) => onChange({ ...exercise, targetReps })}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md, gap: spacing.xs, padding: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: {
    flex: 1,
    minHeight: controlSizes.small,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
  },
  texts: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  steppers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.sm,
  },
  stepper: { flexGrow: 1, borderRadius: radii.pill, backgroundColor: colors.raised },
});
