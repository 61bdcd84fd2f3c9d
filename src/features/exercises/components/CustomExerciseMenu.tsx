import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../components/common/overlays/ActionSheet';
import { useConfirm } from '../../../components/common/overlays/ConfirmProvider';
import { useToast } from '../../../components/common/overlays/ToastProvider';
import { canMergeInto } from '../../../domain/exercises/merge';
import type { Exercise } from '../../../domain/types';
import { useAppDispatch } from '../../../store/hooks';
import { saveRow } from '../../../store/rows/thunks';
import { useExerciseName } from '../hooks/useExerciseName';
import { ExerciseEditor } from './ExerciseEditor';
import { ExercisePicker } from './ExercisePicker';

type Step = { kind: 'edit' | 'merge'; exercise: Exercise };

interface CustomExerciseMenuProps {
  /** Null hides the menu. An editor or picker that it opened stays visible. */
  exercise: Exercise | null;
  onClose: () => void;
}

/** The actions of a custom exercise: edit, archive or restore, and merge. */
export function CustomExerciseMenu({ exercise, onClose }: CustomExerciseMenuProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const getExerciseName = useExerciseName();
  const [step, setStep] = useState<Step | null>(null);
  const closeStep = (): void => setStep(null);

  async function toggleArchived(source: Exercise): Promise<void> {
    const isArchived = !source.isArchived;
    const isSaved = await dispatch(saveRow('exercise', { ...source, isArchived }));
    if (!isSaved || !isArchived) return;
    showToast({
      message: t('exercises.archivedToast', { name: source.name }),
      onUndo: () => void dispatch(saveRow('exercise', source)),
    });
  }

  async function mergeExercise(source: Exercise, targetId: string): Promise<void> {
    const names = { source: source.name, target: getExerciseName(targetId) };
    const isConfirmed = await confirm({
      icon: 'call-merge',
      title: t('exercises.merge.confirmTitle', names),
      message: t('exercises.merge.confirmMessage', names),
      confirmLabel: t('exercises.merge.action'),
    });
    if (!isConfirmed) return;
    if (!(await dispatch(saveRow('exercise', { ...source, mergedIntoId: targetId })))) return;
    closeStep();
    showToast({ message: t('exercises.merge.done', names) });
  }

  return (
    <>
      {exercise && (
        <ActionSheet
          isVisible
          onClose={onClose}
          title={exercise.name}
          actions={[
            {
              label: t('common.edit'),
              icon: 'pencil-outline',
              onPress: () => setStep({ kind: 'edit', exercise }),
            },
            {
              label: t('exercises.merge.action'),
              description: t('exercises.merge.hint'),
              icon: 'call-merge',
              onPress: () => setStep({ kind: 'merge', exercise }),
            },
            {
              label: t(exercise.isArchived ? 'exercises.restore' : 'exercises.archive'),
              description: exercise.isArchived ? undefined : t('exercises.archiveHint'),
              icon: exercise.isArchived ? 'archive-arrow-up-outline' : 'archive-outline',
              onPress: () => void toggleArchived(exercise),
            },
          ]}
        />
      )}
      {step?.kind === 'edit' && (
        <ExerciseEditor initial={step.exercise} onSaved={closeStep} onClose={closeStep} />
      )}
      {step?.kind === 'merge' && (
        <ExercisePicker
          isVisible
          title={t('exercises.merge.pickTarget')}
          selection="single"
          filter={(target) => canMergeInto(step.exercise, target)}
          onSelect={([targetId]) => targetId && void mergeExercise(step.exercise, targetId)}
          onClose={closeStep}
        />
      )}
    </>
  );
}
