import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceField } from '../../../../components/common/forms/ChoiceField';
import { ListRow } from '../../../../components/common/ListRow';
import { Sheet } from '../../../../components/common/overlays/Sheet';
import { useToast } from '../../../../components/common/overlays/ToastProvider';
import { SwitchRow } from '../../../../components/common/SwitchRow';
import { changeSet, locateSet, type SetLocation } from '../../../../domain/draft/lookup';
import { moveSet, removeSet, restoreSet } from '../../../../domain/draft/setEdits';
import { RPE_OPTIONS } from '../../../../domain/trainingSettings';
import { useFormatters } from '../../../../i18n/useFormatters';
import type { DraftEdit } from '../../../../store/activeWorkout/draftThunks';
import { useAppSelector } from '../../../../store/hooks';
import { selectTrainingSettings } from '../../../../store/trainingSettings/selectors';
import { useDraftSelector, useEditDraft } from '../../hooks/useDraft';

interface SetSheetProps {
  setKey: number;
  title: string;
  onClose: () => void;
}

export function SetSheet({ setKey, title, onClose }: SetSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const editDraft = useEditDraft();
  const showToast = useToast();
  const { isRpeEnabled } = useAppSelector(selectTrainingSettings);
  const location = useDraftSelector((draft) => locateSet(draft, setKey));
  if (!location) return null;
  const { set, setIndex, exercise } = location;

  function editAndClose(edit: DraftEdit): void {
    onClose();
    editDraft(edit);
  }

  function removeWithUndo(removedLocation: SetLocation): void {
    editAndClose((draft) => removeSet(draft, setKey));
    showToast({
      message: t('workout.set.removed'),
      onUndo: () => editDraft((draft) => restoreSet(draft, removedLocation)),
    });
  }

  return (
    <Sheet isVisible onClose={onClose} title={title}>
      {(isRpeEnabled || set.rpe !== null) && (
        <ChoiceField<number>
          label={t('workout.set.rpe')}
          hint={t('workout.set.rpeHint')}
          options={RPE_OPTIONS.map((value) => ({ value, label: formatNumber(value) }))}
          value={set.rpe}
          onChange={(rpe) =>
            editAndClose((draft) => changeSet(draft, setKey, { rpe: rpe === set.rpe ? null : rpe }))
          }
        />
      )}
      <View>
        <SwitchRow
          icon="thermometer-low"
          title={t('workout.set.warmup')}
          subtitle={t('workout.set.warmupHint')}
          isOn={set.isWarmup}
          onChange={(isWarmup) => editAndClose((draft) => changeSet(draft, setKey, { isWarmup }))}
        />
        {setIndex > 0 && (
          <ListRow
            icon="arrow-up"
            title={t('workout.moveUp')}
            hasChevron={false}
            onPress={() => editAndClose((draft) => moveSet(draft, setKey, setIndex - 1))}
          />
        )}
        {setIndex < exercise.sets.length - 1 && (
          <ListRow
            icon="arrow-down"
            title={t('workout.moveDown')}
            hasChevron={false}
            onPress={() => editAndClose((draft) => moveSet(draft, setKey, setIndex + 1))}
          />
        )}
        <ListRow
          icon="trash-can-outline"
          title={t('workout.set.remove')}
          isDestructive
          hasChevron={false}
          onPress={() => removeWithUndo(location)}
        />
      </View>
    </Sheet>
  );
}
