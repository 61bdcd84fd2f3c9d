import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { swapExercise } from '../../../domain/draft/suggestedEdits';
import { ExercisePicker } from '../../exercises';
import { useEditDraft } from '../hooks/useDraft';
import { ExerciseActions } from './ExerciseActions';
import { ExerciseNoteSheet } from './ExerciseNoteSheet';

interface ExerciseMenuProps {
  exerciseKey: number;
  isVisible: boolean;
  onClose: () => void;
}

/** An exercise's action sheet, and the overlays that its actions open after it has closed. */
export function ExerciseMenu({ exerciseKey, isVisible, onClose }: ExerciseMenuProps): ReactElement {
  const { t } = useTranslation();
  const editDraft = useEditDraft();
  const [overlay, setOverlay] = useState<'note' | 'picker' | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  function replaceExercise([exerciseId]: string[]): void {
    closeOverlay();
    if (!exerciseId) return;
    editDraft((draft, sources) => swapExercise(draft, exerciseKey, exerciseId, sources));
  }

  return (
    <>
      {isVisible && (
        <ExerciseActions
          exerciseKey={exerciseKey}
          onEditNote={() => setOverlay('note')}
          onReplace={() => setOverlay('picker')}
          onClose={onClose}
        />
      )}
      {overlay === 'note' && <ExerciseNoteSheet exerciseKey={exerciseKey} onClose={closeOverlay} />}
      {overlay === 'picker' && (
        <ExercisePicker
          isVisible
          title={t('workout.exercise.replace')}
          selection="single"
          onSelect={replaceExercise}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
