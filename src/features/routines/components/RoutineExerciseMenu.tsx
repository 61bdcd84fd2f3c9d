import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../components/common/overlays/ActionSheet';
import type { SheetAction } from '../../../components/common/overlays/ActionSheet';
import { useMoveActions } from '../../../components/common/overlays/useMoveActions';
import { moveItem } from '../../../domain/arrays';
import { linkWithNext, removeFromSuperset } from '../../../domain/supersets';
import { ExercisePicker, useExerciseName } from '../../exercises';
import { NoteSheet } from '../../workout';
import type { EditedExercise } from '../hooks/useRoutineForm';

interface RoutineExerciseMenuProps {
  exercises: EditedExercise[];
  /** The exercise whose menu is open, or null. */
  exerciseKey: string | null;
  onChange: (exercises: EditedExercise[]) => void;
  onUpdate: (exercise: EditedExercise) => void;
  onRemove: (exercise: EditedExercise) => void;
  onClose: () => void;
}

/** An exercise's menu in the routine editor, and the note sheet or picker that it leads to. */
export function RoutineExerciseMenu({
  exercises,
  exerciseKey,
  onChange,
  onUpdate,
  onRemove,
  onClose,
}: RoutineExerciseMenuProps): ReactElement {
  const { t } = useTranslation();
  const getExerciseName = useExerciseName();
  const [noteExercise, setNoteExercise] = useState<EditedExercise | null>(null);
  const [replacedExercise, setReplacedExercise] = useState<EditedExercise | null>(null);
  const index = exercises.findIndex(({ key }) => key === exerciseKey);
  const moveActions = useMoveActions(index, exercises.length, (toIndex) =>
    onChange(moveItem(exercises, index, toIndex)),
  );
  const menuExercise = exercises[index];

  function listSupersetActions({ supersetGroup }: EditedExercise): SheetAction[] {
    const nextExercise = exercises[index + 1];
    const actions: SheetAction[] = [];
    if (nextExercise && (supersetGroup === null || nextExercise.supersetGroup !== supersetGroup)) {
      actions.push({
        label: t('workout.exercise.link'),
        icon: 'link-variant',
        onPress: () => onChange(linkWithNext(exercises, index)),
      });
    }
    if (supersetGroup !== null) {
      actions.push({
        label: t('workout.exercise.unlink'),
        icon: 'link-variant-off',
        onPress: () => onChange(removeFromSuperset(exercises, index)),
      });
    }
    return actions;
  }

  function replaceExercise([exerciseId]: string[]): void {
    if (replacedExercise && exerciseId) onUpdate({ ...replacedExercise, exerciseId });
    setReplacedExercise(null);
  }

  return (
    <>
      {menuExercise && (
        <ActionSheet
          isVisible
          onClose={onClose}
          title={getExerciseName(menuExercise.exerciseId)}
          actions={[
            {
              label: t('common.notes'),
              icon: 'note-text-outline',
              onPress: () => setNoteExercise(menuExercise),
            },
            {
              label: t('workout.exercise.replace'),
              icon: 'swap-horizontal',
              onPress: () => setReplacedExercise(menuExercise),
            },
            ...listSupersetActions(menuExercise),
            ...moveActions,
            {
              label: t('workout.exercise.remove'),
              icon: 'trash-can-outline',
              isDestructive: true,
              onPress: () => onRemove(menuExercise),
            },
          ]}
        />
      )}
      {noteExercise && (
        <NoteSheet
          title={getExerciseName(noteExercise.exerciseId)}
          notes={noteExercise.notes}
          onChange={(notes) => onUpdate({ ...noteExercise, notes })}
          onClose={() => setNoteExercise(null)}
        />
      )}
      <ExercisePicker
        isVisible={replacedExercise !== null}
        selection="single"
        onSelect={replaceExercise}
        onClose={() => setReplacedExercise(null)}
      />
    </>
  );
}
