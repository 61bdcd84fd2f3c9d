import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/common/Button';
import { countCompletedSets, findCurrentExercise } from '../../../../domain/draft/progress';
import { useExerciseName } from '../../../exercises';
import { useDraftSelector } from '../../hooks/useDraft';
import { useMainButtonVariant } from '../../hooks/useMainButtonVariant';
import { useOpenExercise } from '../../hooks/useOpenExercise';

/** Opens the exercise that is due, or finishes the workout when none is left. */
export function ContinueButton({ onFinish }: { onFinish: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const getExerciseName = useExerciseName();
  const openExercise = useOpenExercise();
  const variant = useMainButtonVariant();
  const hasExercises = useDraftSelector((draft) => draft.exercises.length > 0);
  const current = useDraftSelector((draft) => {
    const exercise = findCurrentExercise(draft);
    if (!exercise) return undefined;
    const { key, exerciseId } = exercise;
    return { key, exerciseId, isStarted: countCompletedSets([exercise]) > 0 };
  });

  if (!hasExercises) return null;
  if (!current)
    return <Button label={t('workout.finish.fullAction')} variant={variant} onPress={onFinish} />;
  const name = getExerciseName(current.exerciseId);
  return (
    <Button
      label={t(current.isStarted ? 'workout.continueExercise' : 'workout.startExercise', { name })}
      variant={variant}
      onPress={() => openExercise(current.key)}
      testID="continue-workout"
    />
  );
}
