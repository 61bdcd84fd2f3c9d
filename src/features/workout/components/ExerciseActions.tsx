import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '../../../components/common/overlays/ActionSheet';
import { useToast } from '../../../components/common/overlays/ToastProvider';
import { useMoveActions } from '../../../components/common/overlays/useMoveActions';
import {
  linkExerciseWithNext,
  moveExercise,
  removeExercise,
  restoreExercise,
  unlinkExercise,
} from '../../../domain/draft/exerciseEdits';
import { findExerciseGroup } from '../../../domain/draft/progress';
import { useExerciseName } from '../../exercises';
import { useDraftSelector, useEditDraft } from '../hooks/useDraft';

interface ExerciseActionsProps {
  exerciseKey: number;
  onEditNote: () => void;
  onReplace: () => void;
  onClose: () => void;
}

export function ExerciseActions({
  exerciseKey,
  onEditNote,
  onReplace,
  onClose,
}: ExerciseActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const getExerciseName = useExerciseName();
  const editDraft = useEditDraft();
  const showToast = useToast();
  const shownDraft = useDraftSelector((draft) => draft);
  const exercises = shownDraft?.exercises ?? [];
  const index = exercises.findIndex(({ key }) => key === exerciseKey);
  const moveActions = useMoveActions(index, exercises.length, (toIndex) =>
    editDraft((draft) => moveExercise(draft, index, toIndex)),
  );
  const exercise = exercises[index];
  if (!shownDraft || !exercise) return null;
  const name = getExerciseName(exercise.exerciseId);
  const isLast = index === exercises.length - 1;
  const endsGroup = findExerciseGroup(shownDraft, exerciseKey).at(-1) === exercise;

  const actions: (SheetAction | false)[] = [
    {
      label: t(exercise.notes.trim() ? 'common.notes' : 'workout.addNote'),
      icon: 'note-text-outline',
      onPress: onEditNote,
    },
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
    ...moveActions,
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
