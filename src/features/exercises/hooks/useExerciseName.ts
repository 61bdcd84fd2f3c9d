import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { selectExercisesById } from '../../../store/exercises/selectors';
import { useAppSelector } from '../../../store/hooks';

/** Returns a function that names an exercise. English has no `exerciseNames`: it uses the catalog. */
export function useExerciseName(): (exerciseId: string) => string {
  const { t } = useTranslation();
  const exercisesById = useAppSelector(selectExercisesById);

  return useCallback(
    (exerciseId) => {
      const exercise = exercisesById.get(exerciseId);
      if (!exercise) return t('exercises.unknownName');
      if (exercise.isCustom) return exercise.name;
      return t(`exerciseNames.${exerciseId}`, { defaultValue: exercise.name });
    },
    [exercisesById, t],
  );
}
