import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/common/Button';
import { TextField } from '../../../../components/common/forms/TextField';
import { IconButton } from '../../../../components/common/IconButton';
import { Sheet } from '../../../../components/common/overlays/Sheet';
import { getFieldValue, setFieldValue } from '../../../../domain/draft/fieldEdits';
import { findExercise } from '../../../../domain/draft/lookup';
import { findOpenSet } from '../../../../domain/draft/progress';
import { prependWarmupSets } from '../../../../domain/draft/setEdits';
import { resolveValues } from '../../../../domain/draft/setValues';
import { createWeight } from '../../../../domain/draft/weights';
import { parseDecimal } from '../../../../domain/numberInput';
import { findNearestLoad, planWarmupSets } from '../../../../domain/plates';
import { useFormatters } from '../../../../i18n/useFormatters';
import { useAppSelector } from '../../../../store/hooks';
import { selectUnits } from '../../../../store/rows/selectors';
import { selectPlateInventory } from '../../../../store/trainingSettings/selectors';
import { useDraftSelector, useEditDraft } from '../../hooks/useDraft';
import { useSetFieldValidator } from '../../hooks/useSetFieldValidator';
import { PlateBreakdown } from './PlateBreakdown';

interface PlateSheetProps {
  exerciseKey: number;
  onClose: () => void;
}

/** Opens on the weight of the exercise's next set. */
export function PlateSheet({ exerciseKey, onClose }: PlateSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInput, formatWithUnit } = useFormatters();
  const editDraft = useEditDraft();
  const findError = useSetFieldValidator();
  const unit = useAppSelector(selectUnits);
  const inventory = useAppSelector(selectPlateInventory);
  const exercise = useDraftSelector((draft) => findExercise(draft, exerciseKey));
  const sets = exercise?.sets ?? [];
  const nextSet = exercise && findOpenSet(exercise);
  const shownSet = nextSet ?? sets.at(-1);
  const setWeight = shownSet ? getFieldValue(resolveValues(shownSet), 'weight', unit) : null;
  const [text, setText] = useState(formatInput(setWeight ?? inventory.barWeight));

  const error = findError('weight', text);
  const targetWeight = error ? null : parseDecimal(text);
  const load = findNearestLoad(targetWeight ?? 0, inventory);
  const canWarmUp = sets.every((set) => !set.isWarmup && !set.isCompleted);
  const warmups = canWarmUp ? planWarmupSets(load.totalWeight, inventory) : [];
  const canUseWeight = nextSet !== undefined && !error && load.totalWeight !== setWeight;

  function applyWeight(): void {
    if (!canUseWeight) return;
    const address = { setKey: nextSet.key, field: 'weight' } as const;
    editDraft((draft) => setFieldValue(draft, address, load.totalWeight, unit));
  }

  function addWarmups(): void {
    const values = warmups.map(({ weight, reps }) => ({
      weight: createWeight(weight, unit),
      reps,
    }));
    applyWeight();
    editDraft((draft) => prependWarmupSets(draft, exerciseKey, values));
  }

  function closeAfter(action: () => void): () => void {
    return () => {
      action();
      onClose();
    };
  }

  return (
    <Sheet isVisible onClose={onClose} title={t('workout.plates.title')}>
      <TextField
        label={t('workout.set.weight')}
        unit={t(`terms.unit.${unit}`)}
        value={text}
        onChangeText={setText}
        error={error}
        inputMode="decimal"
        selectTextOnFocus
        action={
          <IconButton
            icon="cog-outline"
            variant="ghost"
            label={t('workout.settings.barAndPlates')}
            onPress={closeAfter(() => navigation.navigate('TrainingSettings'))}
          />
        }
      />
      <PlateBreakdown
        load={load}
        targetWeight={targetWeight}
        barWeight={inventory.barWeight}
        unit={unit}
      />
      {canUseWeight && (
        <Button
          label={t('workout.plates.useWeight', {
            weight: formatWithUnit(formatInput(load.totalWeight), unit),
          })}
          onPress={closeAfter(applyWeight)}
        />
      )}
      {warmups.length > 0 && (
        <Button
          label={t('workout.plates.addWarmups')}
          variant="secondary"
          icon="thermometer-low"
          onPress={closeAfter(addWarmups)}
        />
      )}
    </Sheet>
  );
}
