import type { ReactElement } from 'react';

import { isExerciseFinished } from '../../../domain/draft/progress';
import { addExercises } from '../../../domain/draft/suggestedEdits';
import { ExercisePicker } from '../../exercises';
import { useDraftSelector, useEditDraft } from '../hooks/useDraft';
import { useOpenExercise } from '../hooks/useOpenExercise';

/** Adds exercises to the draft, and opens the first one when nothing else is left to do. */
export function AddExercisePicker({ onClose }: { onClose: () => void }): ReactElement {
  const editDraft = useEditDraft();
  const openExercise = useOpenExercise();
  const firstNewKey = useDraftSelector((draft) => draft.nextKey);
  const areAllFinished = useDraftSelector((draft) => draft.exercises.every(isExerciseFinished));

  function addSelection(exerciseIds: string[]): void {
    const requests = exerciseIds.map((exerciseId) => ({ exerciseId }));
    const isAdded = editDraft((draft, sources) => addExercises(draft, requests, sources));
    onClose();
    if (isAdded && areAllFinished && firstNewKey !== undefined) openExercise(firstNewKey);
  }

  return (
    <ExercisePicker isVisible selection="multiple" onSelect={addSelection} onClose={onClose} />
  );
}
