import { useFormik } from 'formik';
import type { FormikProps } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { array, object } from 'yup';

import { useUnsavedGuard } from '../../../components/common/forms/useUnsavedGuard';
import { useToast } from '../../../components/common/overlays/ToastProvider';
import { LIMITS } from '../../../domain/limits.generated';
import { countRoutineSets, toRoutineExercises } from '../../../domain/routines';
import type { Routine, RoutineExercise, WorkoutSession } from '../../../domain/types';
import { useFieldRules } from '../../../i18n/useFieldRules';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch } from '../../../store/hooks';
import { addRoutines } from '../../../store/routines/thunks';
import { saveRow } from '../../../store/rows/thunks';

export interface EditedExercise extends RoutineExercise {
  /** Identifies the row while it moves, since one exercise can occur twice. */
  key: string;
}

export interface RoutineFormValues {
  name: string;
  exercises: EditedExercise[];
}

/** Returns the form for `routine`, or for a new routine that starts from `sourceWorkout`. Saving goes back. */
export function useRoutineForm(
  routine: Routine | undefined,
  sourceWorkout: WorkoutSession | undefined,
): FormikProps<RoutineFormValues> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { createId } = useServices();
  const showToast = useToast();
  const rules = useFieldRules();
  const [initialValues] = useState(() => {
    const name = (routine ?? sourceWorkout)?.name ?? '';
    const exercises = sourceWorkout
      ? toRoutineExercises(sourceWorkout)
      : (routine?.exercises ?? []);
    return { name, exercises: exercises.map((exercise) => ({ ...exercise, key: createId() })) };
  });

  const form = useFormik<RoutineFormValues>({
    initialValues,
    validationSchema: object({
      name: rules.text(LIMITS.name.max),
      exercises: array<EditedExercise>()
        .min(1, t('routines.editor.needsExercise'))
        .test({
          message: t('workout.setLimit', { max: LIMITS.workoutSetCount.max }),
          test: (exercises = []) => countRoutineSets(exercises) <= LIMITS.workoutSetCount.max,
        }),
    }),
    onSubmit: async (values) => {
      const content = {
        name: values.name.trim(),
        exercises: values.exercises.map(({ key: _key, ...exercise }) => exercise),
      };
      const save = routine
        ? saveRow('routine', { ...routine, ...content })
        : addRoutines([content]);
      if (!(await dispatch(save))) return;
      showToast({ message: t('routines.saved') });
      leaveScreen();
    },
  });
  const leaveScreen = useUnsavedGuard(form.dirty);
  return form;
}
