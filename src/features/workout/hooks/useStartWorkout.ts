import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../components/common/overlays/ConfirmProvider';
import { toRoutineExercises } from '../../../domain/routines';
import type { Routine, WorkoutSession } from '../../../domain/types';
import { selectDraft } from '../../../store/activeWorkout/selectors';
import { startWorkout, type WorkoutTemplate } from '../../../store/activeWorkout/workoutThunks';
import { useAppStore } from '../../../store/hooks';

interface StartWorkoutActions {
  startEmpty(): void;
  startRoutine(routine: Routine): void;
  repeatWorkout(workout: WorkoutSession): void;
  logPastWorkout(): void;
}

/** While a workout is in progress, starting another one offers to resume it instead. */
export function useStartWorkout(): StartWorkoutActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const confirm = useConfirm();

  async function openWorkout(template: WorkoutTemplate): Promise<void> {
    const activeDraft = selectDraft(store.getState(), 'activeWorkout');
    if (!activeDraft) {
      void store.dispatch(startWorkout(template));
    } else if (template.routineId === null || template.routineId !== activeDraft.routineId) {
      const isResumed = await confirm({
        icon: 'timer-outline',
        title: t('workout.alreadyActive.title'),
        message: t('workout.alreadyActive.message'),
        confirmLabel: t('workout.resume'),
      });
      if (!isResumed) return;
    }
    navigation.navigate('ActiveWorkout');
  }

  return {
    startEmpty: () => openWorkout({ name: '', routineId: null, exercises: [] }),
    startRoutine: ({ id, name, exercises }) => openWorkout({ name, routineId: id, exercises }),
    repeatWorkout: (workout) =>
      openWorkout({
        name: workout.name,
        routineId: workout.routineId,
        exercises: toRoutineExercises(workout),
      }),
    logPastWorkout: () => navigation.navigate('EditWorkout', {}),
  };
}
