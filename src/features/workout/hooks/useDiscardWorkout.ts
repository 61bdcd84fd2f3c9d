import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../components/common/overlays/ConfirmProvider';
import { isSetTouched } from '../../../domain/draft/setValues';
import { selectDraft } from '../../../store/activeWorkout/selectors';
import { discardWorkout } from '../../../store/activeWorkout/workoutThunks';
import { useAppStore } from '../../../store/hooks';
import { useCloseWorkoutScreens } from './useCloseWorkoutScreens';

/** Returns a function that discards the workout in progress, asking first if a set would be lost. */
export function useDiscardWorkout(): () => Promise<void> {
  const { t } = useTranslation();
  const store = useAppStore();
  const confirm = useConfirm();
  const closeWorkoutScreens = useCloseWorkoutScreens();

  return async () => {
    const exercises = selectDraft(store.getState(), 'activeWorkout')?.exercises ?? [];
    if (exercises.some(({ sets }) => sets.some(isSetTouched))) {
      const isConfirmed = await confirm({
        title: t('workout.finish.discardTitle'),
        message: t('workout.finish.discardMessage'),
        confirmLabel: t('workout.finish.discard'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    closeWorkoutScreens();
    await store.dispatch(discardWorkout());
  };
}
