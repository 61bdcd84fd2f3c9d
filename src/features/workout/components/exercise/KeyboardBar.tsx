import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../../components/common/Button';
import { IconButton } from '../../../../components/common/IconButton';
import { spacing } from '../../../../constants/theme';
import { getFieldStep, stepFieldValue } from '../../../../domain/draft/fieldEdits';
import type { FieldAddress } from '../../../../domain/draft/progress';
import { useAppSelector } from '../../../../store/hooks';
import { selectUnits } from '../../../../store/rows/selectors';
import { useEditDraft } from '../../hooks/useDraft';
import { useFocusControls } from '../../hooks/useFieldFocus';
import { useLogSet } from '../../hooks/useLogSet';

/** Sits on the keyboard, because the number pads of iOS have no return key. */
export function KeyboardBar({ address }: { address: FieldAddress }): ReactElement {
  const { t } = useTranslation();
  const unit = useAppSelector(selectUnits);
  const editDraft = useEditDraft();
  const logSet = useLogSet();
  const { focusNextField, dismissKeyboard } = useFocusControls();
  const label = t(`workout.set.${address.field}`);
  const step = getFieldStep(address.field, unit);

  function stepValue(difference: number): void {
    editDraft((draft) => stepFieldValue(draft, address, difference, unit));
  }

  return (
    <View style={styles.bar}>
      <IconButton
        icon="keyboard-close-outline"
        variant="ghost"
        label={t('workout.set.hideKeyboard')}
        onPress={dismissKeyboard}
      />
      <IconButton
        icon="minus"
        label={t('common.decrease', { label })}
        onPress={() => stepValue(-step)}
      />
      <IconButton
        icon="plus"
        label={t('common.increase', { label })}
        onPress={() => stepValue(step)}
      />
      <Button
        label={t('workout.set.nextField')}
        variant="secondary"
        size="small"
        onPress={() => focusNextField(address)}
        style={styles.nextButton}
      />
      <IconButton
        icon="check"
        variant="primary"
        label={t('workout.set.log')}
        onPress={() => logSet(address.setKey)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  nextButton: { flex: 1, paddingHorizontal: spacing.sm },
});
