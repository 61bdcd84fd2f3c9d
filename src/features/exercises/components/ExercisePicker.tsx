import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { CheckMark } from '../../../components/common/CheckMark';
import { FullScreenOverlay } from '../../../components/common/overlays/FullScreenOverlay';
import { Screen } from '../../../components/common/Screen';
import { StackHeader } from '../../../components/common/StackHeader';
import { Touchable } from '../../../components/common/Touchable';
import type { Exercise } from '../../../domain/types';
import { selectActiveExercises } from '../../../store/exercises/selectors';
import { useAppSelector } from '../../../store/hooks';
import { useExerciseName } from '../hooks/useExerciseName';
import { ExerciseBrowser } from './ExerciseBrowser';
import { ExerciseRow } from './ExerciseRow';

interface PickerContentProps {
  title: string;
  selection: 'single' | 'multiple';
  /** Hides the exercises for which it returns false. */
  filter?: (exercise: Exercise) => boolean;
  /** Receives the ids in the order of selection. The caller then hides the picker. */
  onSelect: (exerciseIds: string[]) => void;
  onClose: () => void;
}

type ExercisePickerProps = Omit<PickerContentProps, 'title'> & {
  isVisible: boolean;
  title?: string;
};

export function ExercisePicker({
  isVisible,
  title,
  ...contentProps
}: ExercisePickerProps): ReactElement {
  const { t } = useTranslation();
  const shownTitle = title ?? t('exercises.title');
  return (
    <FullScreenOverlay isVisible={isVisible} onClose={contentProps.onClose} label={shownTitle}>
      <PickerContent {...contentProps} title={shownTitle} />
    </FullScreenOverlay>
  );
}

function PickerContent({
  title,
  selection,
  filter,
  onSelect,
  onClose,
}: PickerContentProps): ReactElement {
  const { t } = useTranslation();
  const getExerciseName = useExerciseName();
  const activeExercises = useAppSelector(selectActiveExercises);
  const exercises = useMemo(
    () => (filter ? activeExercises.filter(filter) : activeExercises),
    [activeExercises, filter],
  );
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  function toggleExercise({ id }: Exercise): void {
    setSelectedIds((ids) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
    );
  }

  function renderExercise(exercise: Exercise): ReactElement {
    if (selection === 'single') {
      return (
        <ExerciseRow
          exercise={exercise}
          hasChevron={false}
          onPress={() => onSelect([exercise.id])}
        />
      );
    }
    const isSelected = selectedIds.includes(exercise.id);
    return (
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={getExerciseName(exercise.id)}
        onPress={() => toggleExercise(exercise)}
      >
        <ExerciseRow exercise={exercise} trailing={<CheckMark isChecked={isSelected} />} />
      </Touchable>
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={title} isDismissible onBack={onClose} />}
      footer={
        selectedIds.length > 0 && (
          <Button
            label={t('exercises.addSelected', { count: selectedIds.length })}
            onPress={() => onSelect(selectedIds)}
            testID="add-selected-exercises"
          />
        )
      }
    >
      <ExerciseBrowser
        exercises={exercises}
        renderExercise={renderExercise}
        onCreated={selection === 'multiple' ? toggleExercise : undefined}
      />
    </Screen>
  );
}
