import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { IconButton } from '../../../../components/common/IconButton';
import { colors, spacing } from '../../../../constants/theme';
import { findExerciseIndex } from '../../../../domain/draft/lookup';
import type { Exercise } from '../../../../domain/types';
import { selectExercisesById } from '../../../../store/exercises/selectors';
import { useAppSelector } from '../../../../store/hooks';
import { useExerciseName } from '../../../exercises';
import { useDraftSelector } from '../../hooks/useDraft';
import { ExerciseMenu } from '../ExerciseMenu';
import { ExerciseTools } from './ExerciseTools';
import { SetList } from './SetList';

type WeightHint = 'assistedHint' | 'dumbbellHint' | 'bodyweightHint';

function findWeightHint(exercise: Exercise | undefined): WeightHint | null {
  if (exercise?.isAssisted) return 'assistedHint';
  if (exercise?.equipment === 'dumbbell') return 'dumbbellHint';
  return exercise?.equipment === 'bodyweight' ? 'bodyweightHint' : null;
}

export const ExerciseSection = memo(function ExerciseSection({
  exerciseKey,
}: {
  exerciseKey: number;
}): ReactElement | null {
  const { t } = useTranslation();
  const getExerciseName = useExerciseName();
  const exercisesById = useAppSelector(selectExercisesById);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const section = useDraftSelector((draft) => {
    const index = findExerciseIndex(draft, exerciseKey);
    const exercise = draft.exercises[index];
    return (
      exercise && {
        exerciseId: exercise.exerciseId,
        isInSuperset: exercise.supersetGroup !== null,
        number: index + 1,
        totalCount: draft.exercises.length,
      }
    );
  });
  if (!section) return null;
  const { exerciseId, number, totalCount } = section;
  const name = getExerciseName(exerciseId);
  const weightHint = findWeightHint(exercisesById.get(exerciseId));

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <View style={styles.overline}>
            <AppText variant="caption" color={colors.textSecondary}>
              {t('workout.exercisePosition', { number, totalCount })}
            </AppText>
            {section.isInSuperset && (
              <AppText variant="captionStrong" color={colors.blue}>
                {t('workout.superset')}
              </AppText>
            )}
          </View>
          <AppText variant="heading" role="heading">
            {name}
          </AppText>
          {weightHint && (
            <AppText variant="caption" color={colors.textSecondary}>
              {t(`workout.exercise.${weightHint}`)}
            </AppText>
          )}
        </View>
        <IconButton
          icon="dots-horizontal"
          testID="exercise-options"
          label={t('workout.exercise.options', { name })}
          onPress={() => setIsMenuVisible(true)}
        />
      </View>
      <ExerciseTools exerciseKey={exerciseKey} exerciseId={exerciseId} />
      <SetList exerciseKey={exerciseKey} exerciseId={exerciseId} />
      <ExerciseMenu
        exerciseKey={exerciseKey}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
  overline: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
