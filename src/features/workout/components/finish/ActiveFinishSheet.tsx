import type { ReactElement } from 'react';

import type { FinishOptions } from '../../../../domain/draft/finish';
import { finishWorkout } from '../../../../store/activeWorkout/workoutThunks';
import { useAppDispatch } from '../../../../store/hooks';
import { useCloseWorkoutScreens } from '../../hooks/useCloseWorkoutScreens';
import { useDiscardWorkout } from '../../hooks/useDiscardWorkout';
import { useDraftSelector } from '../../hooks/useDraft';
import { FinishSheet } from './FinishSheet';

/** Finishes the workout in progress and shows its summary. */
export function ActiveFinishSheet({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const closeWorkoutScreens = useCloseWorkoutScreens();
  const discardWorkout = useDiscardWorkout();
  const workoutId = useDraftSelector((draft) => draft.id);

  async function saveWorkout(options: FinishOptions): Promise<void> {
    if (await dispatch(finishWorkout(options))) closeWorkoutScreens(workoutId);
  }

  return (
    <FinishSheet
      onSave={saveWorkout}
      onDiscard={() => {
        onClose();
        void discardWorkout();
      }}
      onClose={onClose}
    />
  );
}
