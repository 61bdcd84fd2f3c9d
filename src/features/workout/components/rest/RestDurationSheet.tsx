import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../../../components/common/forms/ChoiceField';
import { Sheet } from '../../../../components/common/overlays/Sheet';
import { REST_SECONDS_OPTIONS, setExerciseRestSeconds } from '../../../../domain/trainingSettings';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import { saveRow } from '../../../../store/rows/thunks';
import { selectTrainingSettings } from '../../../../store/trainingSettings/selectors';
import { useExerciseName } from '../../../exercises';
import { useRestLabel } from '../../hooks/useRestLabel';

const DEFAULT_CHOICE = 'default';

interface RestDurationSheetProps {
  exerciseId: string;
  onClose: () => void;
}

export function RestDurationSheet({ exerciseId, onClose }: RestDurationSheetProps): ReactElement {
  const { t } = useTranslation();
  const getExerciseName = useExerciseName();
  const getRestLabel = useRestLabel();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectTrainingSettings);

  async function saveChoice(choice: number | typeof DEFAULT_CHOICE): Promise<void> {
    const restSeconds = choice === DEFAULT_CHOICE ? null : choice;
    const changedSettings = setExerciseRestSeconds(settings, exerciseId, restSeconds);
    if (await dispatch(saveRow('trainingSettings', changedSettings))) onClose();
  }

  const duration = getRestLabel(settings.defaultRestSeconds);
  return (
    <Sheet isVisible onClose={onClose} title={t('workout.rest.title')}>
      <ChoiceField<number | typeof DEFAULT_CHOICE>
        label={getExerciseName(exerciseId)}
        hint={t('workout.rest.exerciseHint')}
        options={[
          { value: DEFAULT_CHOICE, label: t('workout.rest.default', { duration }) },
          ...REST_SECONDS_OPTIONS.map((value) => ({ value, label: getRestLabel(value) })),
        ]}
        value={settings.restSecondsByExerciseId[exerciseId] ?? DEFAULT_CHOICE}
        onChange={saveChoice}
      />
    </Sheet>
  );
}
