import { useLayoutEffect, useState, type ReactElement } from 'react';

import { createDraftFromWorkout, createPastDraft } from '../../../domain/draft/createDraft';
import type { ScreenProps } from '../../../navigation/routes';
import { useServices } from '../../../services/ServicesContext';
import { editedWorkoutSlice } from '../../../store/activeWorkout/editedWorkoutSlice';
import { selectExercisesById } from '../../../store/exercises/selectors';
import { useAppStore } from '../../../store/hooks';
import { selectWorkoutById } from '../../../store/rows/selectors';
import { MissingWorkoutScreen } from '../components/MissingWorkoutScreen';
import { WorkoutEditor } from '../components/WorkoutEditor';
import { DraftKindContext } from '../hooks/useDraft';

const { draftOpened, draftClosed } = editedWorkoutSlice.actions;

export function EditWorkoutScreen({ route }: ScreenProps<'EditWorkout'>): ReactElement {
  const { workoutId } = route.params;
  const store = useAppStore();
  const { createId } = useServices();
  const [initialDraft] = useState(() => {
    if (workoutId === undefined) return createPastDraft(createId(), Date.now());
    const workout = selectWorkoutById(store.getState(), workoutId);
    return workout && createDraftFromWorkout(workout, selectExercisesById(store.getState()));
  });

  useLayoutEffect(() => {
    if (!initialDraft) return;
    store.dispatch(draftOpened(initialDraft));
    return () => void store.dispatch(draftClosed());
  }, [initialDraft, store]);

  if (!initialDraft) return <MissingWorkoutScreen />;
  return (
    <DraftKindContext value="editedWorkout">
      <WorkoutEditor initialDraft={initialDraft} isNew={workoutId === undefined} />
    </DraftKindContext>
  );
}
