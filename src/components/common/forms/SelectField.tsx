import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { colors } from '../../../constants/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import type { Option } from '../option';
import { Sheet } from '../overlays/Sheet';
import { FieldFrame, type FieldFrameProps, fieldStyles } from './FieldFrame';
import { PickerTrigger } from './PickerTrigger';

interface PickerProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  testID?: string;
}

/** The platform's picker: a wheel in a sheet on iOS, otherwise a list that opens from the field. */
export function SelectField<Value extends string>({
  hint,
  error,
  style,
  ...pickerProps
}: FieldFrameProps & PickerProps<Value>): ReactElement {
  const { label, options, value } = pickerProps;
  const valueText = options.find((option) => option.value === value)?.label ?? '';
  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      {Platform.OS === 'ios' ? (
        <WheelPicker {...pickerProps} valueText={valueText} />
      ) : (
        <ListPicker {...pickerProps} valueText={valueText} />
      )}
    </FieldFrame>
  );
}

function renderItem({ value, label }: Option<string>): ReactElement {
  return <Picker.Item key={value} value={value} label={label} />;
}

function ListPicker<Value extends string>({
  label,
  options,
  value,
  valueText,
  onChange,
  testID,
}: PickerProps<Value> & { valueText: string }): ReactElement {
  return (
    <View style={fieldStyles.box}>
      <AppText aria-hidden style={fieldStyles.value}>
        {valueText}
      </AppText>
      <Icon name="chevron-down" color={colors.textSecondary} />
      <Picker
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={(nextValue) => onChange(nextValue)}
        testID={testID}
        style={[StyleSheet.absoluteFill, styles.transparentPicker]}
      >
        {options.map(renderItem)}
      </Picker>
    </View>
  );
}

function WheelPicker<Value extends string>({
  label,
  options,
  value,
  valueText,
  onChange,
  testID,
}: PickerProps<Value> & { valueText: string }): ReactElement {
  const { t } = useTranslation();
  const [draftValue, setDraftValue] = useState<Value | null>(null);

  function acceptDraft(): void {
    setDraftValue(null);
    if (draftValue !== null) onChange(draftValue);
  }

  return (
    <>
      <PickerTrigger
        label={label}
        valueText={valueText}
        onPress={() => setDraftValue(value)}
        testID={testID}
      />
      <Sheet
        isVisible={draftValue !== null}
        onClose={() => setDraftValue(null)}
        title={label}
        footer={<Button label={t('common.done')} onPress={acceptDraft} />}
      >
        <Picker
          accessibilityLabel={label}
          selectedValue={draftValue ?? value}
          onValueChange={(nextValue) => setDraftValue(nextValue)}
          itemStyle={styles.wheelItem}
        >
          {options.map(renderItem)}
        </Picker>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  // Screen readers skip a view whose opacity is 0.
  transparentPicker: { opacity: 0.01 },
  wheelItem: { color: colors.text },
});
