import type { ReactElement } from 'react';

import { changeExercise, findExercise } from '../../../domain/draft/lookup';
import { useExerciseName } from '../../exercises';
import { useDraftSelector, useEditDraft } from '../hooks/useDraft';
import { NoteSheet } from './NoteSheet';

interface ExerciseNoteSheetProps {
  exerciseKey: number;
  onClose: () => void;
}

export function ExerciseNoteSheet({
  exerciseKey,
  onClose,
}: ExerciseNoteSheetProps): ReactElement | null {
  const getExerciseName = useExerciseName();
  const editDraft = useEditDraft();
  const exercise = useDraftSelector((draft) => findExercise(draft, exerciseKey));
  if (!exercise) return null;
  return (
    <NoteSheet
      title={getExerciseName(exercise.exerciseId)}
      notes={exercise.notes}
      onChange={(notes) => editDraft((draft) => changeExercise(draft, exerciseKey, { notes }))}
      onClose={onClose}
    />
  );
}
