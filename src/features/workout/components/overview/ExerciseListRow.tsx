import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { IconButton } from '../../../../components/common/IconButton';
import { Touchable } from '../../../../components/common/Touchable';
import { colors, controlSizes, spacing } from '../../../../constants/theme';
import { findExerciseIndex } from '../../../../domain/draft/lookup';
import { countCompletedSets, isExerciseFinished } from '../../../../domain/draft/progress';
import { useExerciseName } from '../../../exercises';
import { useDraftSelector } from '../../hooks/useDraft';
import { useOpenExercise } from '../../hooks/useOpenExercise';
import { useReorderHandle } from '../../hooks/useReorderHandle';
import { ExerciseMenu } from '../ExerciseMenu';
import { ExerciseProgressBox } from './ExerciseProgressBox';

const LINK_WIDTH = 4;

export const ExerciseListRow = memo(function ExerciseListRow({
  exerciseKey,
}: {
  exerciseKey: number;
}): ReactElement | null {
  const { t } = useTranslation();
  const getExerciseName = useExerciseName();
  const openExercise = useOpenExercise();
  const handleProps = useReorderHandle();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const row = useDraftSelector((draft) => {
    const index = findExerciseIndex(draft, exerciseKey);
    const exercise = draft.exercises[index];
    if (!exercise) return undefined;
    const isInSuperset = exercise.supersetGroup !== null;
    return {
      exerciseId: exercise.exerciseId,
      completedCount: countCompletedSets([exercise]),
      totalCount: exercise.sets.length,
      isFinished: isExerciseFinished(exercise),
      isInSuperset,
      isLinkedToNext:
        isInSuperset && draft.exercises[index + 1]?.supersetGroup === exercise.supersetGroup,
    };
  });
  if (!row) return null;
  const { completedCount, totalCount } = row;
  const name = getExerciseName(row.exerciseId);

  return (
    <View style={styles.row}>
      {row.isLinkedToNext && <View style={styles.link} />}
      <Touchable
        {...handleProps}
        onPress={() => openExercise(exerciseKey)}
        testID="exercise-row"
        style={styles.content}
      >
        <ExerciseProgressBox
          fraction={completedCount / Math.max(1, totalCount)}
          isFinished={row.isFinished}
        />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{name}</AppText>
          <View style={styles.details}>
            <AppText variant="detail" color={colors.textSecondary}>
              {t('workout.setProgress', { completedCount, totalCount })}
            </AppText>
            {row.isInSuperset && (
              <AppText variant="detailStrong" color={colors.blue}>
                {t('workout.superset')}
              </AppText>
            )}
          </View>
        </View>
      </Touchable>
      <IconButton
        icon="dots-vertical"
        variant="ghost"
        label={t('workout.exercise.options', { name })}
        onPress={() => setIsMenuVisible(true)}
      />
      <ExerciseMenu
        exerciseKey={exerciseKey}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  link: {
    position: 'absolute',
    start: (controlSizes.medium - LINK_WIDTH) / 2,
    bottom: -7,
    width: LINK_WIDTH,
    height: 14,
    borderRadius: LINK_WIDTH,
    backgroundColor: colors.blue,
  },
});
