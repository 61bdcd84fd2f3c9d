import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { ChoiceField } from '../../../components/common/forms/ChoiceField';
import { Sheet } from '../../../components/common/overlays/Sheet';
import type { ExerciseChoice } from '../../../domain/import/types';
import { MUSCLE_GROUPS } from '../../../domain/types';
import { ExercisePicker } from '../../exercises';
import type { ReviewItem } from '../hooks/useImportDraft';

interface ExerciseChoiceSheetProps {
  item: ReviewItem;
  onChoose: (choice: ExerciseChoice) => void;
  onClose: () => void;
}

export function ExerciseChoiceSheet({
  item,
  onChoose,
  onClose,
}: ExerciseChoiceSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const { source, setCount, choice } = item;

  function acceptChoice(newChoice: ExerciseChoice): void {
    onChoose(newChoice);
    onClose();
  }

  return (
    <>
      <Sheet
        isVisible={!isPicking}
        onClose={onClose}
        title={source.name}
        message={t('common.setCount', { count: setCount })}
      >
        <Button
          label={t('import.review.chooseExercise')}
          icon="magnify"
          variant="secondary"
          onPress={() => setIsPicking(true)}
        />
        <ChoiceField
          label={t('import.review.keepCustom')}
          options={MUSCLE_GROUPS.map((value) => ({
            value,
            label: t(`terms.muscleGroup.${value}`),
          }))}
          value={choice.exerciseId === null ? choice.muscleGroup : null}
          onChange={(muscleGroup) => acceptChoice({ exerciseId: null, muscleGroup })}
        />
      </Sheet>
      <ExercisePicker
        isVisible={isPicking}
        selection="single"
        onSelect={([exerciseId = null]) => acceptChoice({ ...choice, exerciseId })}
        onClose={onClose}
      />
    </>
  );
}
