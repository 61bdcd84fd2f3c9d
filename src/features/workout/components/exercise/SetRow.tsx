import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { spacing } from '../../../../constants/theme';
import { locateSet } from '../../../../domain/draft/lookup';
import { reopenSet } from '../../../../domain/draft/setEdits';
import { getSetNumber } from '../../../../domain/draft/setValues';
import { selectRecordSetKeys } from '../../../../store/activeWorkout/selectors';
import { useAppSelector } from '../../../../store/hooks';
import { useDraftKind, useDraftSelector, useEditDraft } from '../../hooks/useDraft';
import { useFocusControls } from '../../hooks/useFieldFocus';
import { useLogSet } from '../../hooks/useLogSet';
import { useSetTitle } from '../../hooks/useSetTitle';
import { SetCaption } from './SetCaption';
import { SetCheckbox } from './SetCheckbox';
import { SetInput } from './SetInput';
import { SetOptionsButton } from './SetOptionsButton';
import { SetSheet } from './SetSheet';

interface SetRowProps {
  setKey: number;
  exerciseId: string;
}

/** Selects its own set, so that typing renders no other row. */
export const SetRow = memo(function SetRow({
  setKey,
  exerciseId,
}: SetRowProps): ReactElement | null {
  const { t } = useTranslation();
  const getSetTitle = useSetTitle();
  const kind = useDraftKind();
  const editDraft = useEditDraft();
  const logSet = useLogSet();
  const { dismissKeyboard } = useFocusControls();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const row = useDraftSelector((draft) => {
    const location = locateSet(draft, setKey);
    if (!location) return undefined;
    const { set, exercise, setIndex } = location;
    return { set, isAssisted: exercise.isAssisted, number: getSetNumber(exercise.sets, setIndex) };
  });
  const records = useAppSelector((state) => {
    const { personal, rep } = selectRecordSetKeys(state, kind, exerciseId);
    return { isPersonal: personal === setKey, isRep: rep === setKey };
  }, shallowEqual);
  if (!row) return null;
  const { set, number } = row;
  const title = getSetTitle(set.isWarmup, number);

  return (
    <View testID="set-row" style={styles.container}>
      <View style={styles.row}>
        <SetCheckbox
          label={title}
          number={number}
          isWarmup={set.isWarmup}
          isChecked={set.isCompleted}
          onPress={() =>
            set.isCompleted ? editDraft((draft) => reopenSet(draft, setKey)) : logSet(setKey)
          }
        />
        <SetInput
          set={set}
          field="weight"
          label={t(row.isAssisted ? 'workout.set.assistanceLabel' : 'workout.set.weightLabel', {
            set: title,
          })}
          recordKind={records.isPersonal ? 'personal' : undefined}
        />
        <SetInput
          set={set}
          field="reps"
          label={t('workout.set.repsLabel', { set: title })}
          recordKind={records.isRep ? 'rep' : undefined}
        />
        <SetOptionsButton
          label={t('workout.set.optionsLabel', { set: title })}
          rpe={set.rpe}
          onPress={() => {
            dismissKeyboard();
            setIsSheetVisible(true);
          }}
        />
      </View>
      <SetCaption set={set} />
      {isSheetVisible && (
        <SetSheet setKey={setKey} title={title} onClose={() => setIsSheetVisible(false)} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  // The top padding keeps a record's tag inside the list, which clips it.
  container: { paddingTop: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
