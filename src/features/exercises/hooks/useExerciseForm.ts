import { useFormik, type FormikProps } from 'formik';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { isSameName } from '../../../domain/exercises/search';
import { LIMITS } from '../../../domain/limits.generated';
import type { Equipment, Exercise, MuscleGroup, TrackedLift } from '../../../domain/types';
import { useFieldRules } from '../../../i18n/useFieldRules';
import { useServices } from '../../../services/ServicesContext';
import { selectActiveExercises } from '../../../store/exercises/selectors';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { saveRow } from '../../../store/rows/thunks';
import { useExerciseName } from './useExerciseName';

export const NO_TRACKED_LIFT = 'none';

interface ExerciseFormValues {
  name: string;
  muscleGroup: MuscleGroup | null;
  equipment: Equipment;
  trackedLift: TrackedLift | typeof NO_TRACKED_LIFT;
  isAssisted: boolean;
}

/** Edits the custom exercise `initial` if it has an id, otherwise creates one from its fields. */
export function useExerciseForm(
  initial: Partial<Exercise>,
  onSaved: (exercise: Exercise) => void,
): FormikProps<ExerciseFormValues> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { createId } = useServices();
  const rules = useFieldRules();
  const getExerciseName = useExerciseName();
  const exercises = useAppSelector(selectActiveExercises);

  function isNameAvailable(name = ''): boolean {
    if (name === '' || (initial.id !== undefined && name === initial.name)) return true;
    return !exercises.some(({ id }) => id !== initial.id && isSameName(name, getExerciseName(id)));
  }

  async function saveExercise(values: ExerciseFormValues): Promise<void> {
    if (values.muscleGroup === null) return;
    const exercise: Exercise = {
      id: initial.id ?? createId(),
      name: values.name.trim(),
      muscleGroup: values.muscleGroup,
      equipment: values.equipment,
      trackedLift:
        values.trackedLift === NO_TRACKED_LIFT || values.isAssisted ? null : values.trackedLift,
      isAssisted: values.isAssisted,
      isCustom: true,
      isArchived: initial.isArchived ?? false,
      mergedIntoId: null,
    };
    if (await dispatch(saveRow('exercise', exercise))) onSaved(exercise);
  }

  return useFormik<ExerciseFormValues>({
    initialValues: {
      name: initial.name ?? '',
      muscleGroup: initial.muscleGroup ?? null,
      equipment: initial.equipment ?? 'other',
      trackedLift: initial.trackedLift ?? NO_TRACKED_LIFT,
      isAssisted: initial.isAssisted ?? false,
    },
    validationSchema: object({
      name: rules
        .text(LIMITS.name.max)
        .test('isAvailable', t('exercises.form.nameTaken'), (name) => isNameAvailable(name)),
      muscleGroup: string().required(t('exercises.form.muscleGroupRequired')),
    }),
    onSubmit: saveExercise,
  });
}
