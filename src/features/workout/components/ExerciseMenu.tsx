import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '../../../components/common/overlays/ActionSheet';
import { useToast } from '../../../components/common/overlays/ToastProvider';
import {
  linkExerciseWithNext,
  moveExercise,
  removeExercise,
  restoreExercise,
  unlinkExercise,
} from '../../../domain/draft/exerciseEdits';
import { findExerciseIndex } from '../../../domain/draft/lookup';
import { findExerciseGroup } from '../../../domain/draft/progress';
import { swapExercise } from '../../../domain/draft/suggestedEdits';
import { ExercisePicker, useExerciseName } from '../../exercises';
import { useDraftSelector, useEditDraft } from '../hooks/useDraft';

interface ExerciseMenuProps {
  exerciseKey: number;
  isVisible: boolean;
  onClose: () => void;
}

export function ExerciseMenu({ exerciseKey, isVisible, onClose }: ExerciseMenuProps): ReactElement {
  const editDraft = useEditDraft();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function replaceWith([exerciseId]: string[]): void {
    setIsPickerVisible(false);
    if (!exerciseId) return;
    editDraft((draft, sources) => swapExercise(draft, exerciseKey, exerciseId, sources));
  }

  return (
    <>
      {isVisible && (
        <ExerciseActions
          exerciseKey={exerciseKey}
          onReplace={() => setIsPickerVisible(true)}
          onClose={onClose}
        />
      )}
      {isPickerVisible && (
        <ExercisePicker
          isVisible
          selection="single"
          onSelect={replaceWith}
          onClose={() => setIsPickerVisible(false)}
        />
      )}
    </>
  );
}

interface ExerciseActionsProps {
  exerciseKey: number;
  onReplace: () => void;
  onClose: () => void;
}

function ExerciseActions({
  exerciseKey,
  onReplace,
  onClose,
}: ExerciseActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const getExerciseName = useExerciseName();
  const editDraft = useEditDraft();
  const showToast = useToast();
  const shownDraft = useDraftSelector((draft) => draft);
  if (!shownDraft) return null;

  const index = findExerciseIndex(shownDraft, exerciseKey);
  const exercise = shownDraft.exercises[index];
  if (!exercise) return null;
  const name = getExerciseName(exercise.exerciseId);
  const isLast = index === shownDraft.exercises.length - 1;
  const endsGroup = findExerciseGroup(shownDraft, exerciseKey).at(-1) === exercise;

  const actions: (SheetAction | false)[] = [
    { label: t('workout.exercise.replace'), icon: 'swap-horizontal', onPress: onReplace },
    endsGroup &&
      !isLast && {
        label: t('workout.exercise.link'),
        icon: 'link-variant',
        onPress: () => editDraft((draft) => linkExerciseWithNext(draft, exerciseKey)),
      },
    exercise.supersetGroup !== null && {
      label: t('workout.exercise.unlink'),
      icon: 'link-variant-off',
      onPress: () => editDraft((draft) => unlinkExercise(draft, exerciseKey)),
    },
    index > 0 && {
      label: t('workout.moveUp'),
      icon: 'arrow-up',
      onPress: () => editDraft((draft) => moveExercise(draft, index, index - 1)),
    },
    !isLast && {
      label: t('workout.moveDown'),
      icon: 'arrow-down',
      onPress: () => editDraft((draft) => moveExercise(draft, index, index + 1)),
    },
    {
      label: t('workout.exercise.remove'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => {
        editDraft((draft) => removeExercise(draft, exerciseKey));
        showToast({
          message: t('workout.exercise.removed', { name }),
          onUndo: () => editDraft((draft) => restoreExercise(draft, shownDraft, exerciseKey)),
        });
      },
    },
  ];

  return (
    <ActionSheet
      isVisible
      onClose={onClose}
      title={name}
      actions={actions.filter((action) => action !== false)}
    />
  );
}
