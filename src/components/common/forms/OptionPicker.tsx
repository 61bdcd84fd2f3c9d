import { Picker } from '@react-native-picker/picker';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { colors } from '../../../constants/theme';
import { Button } from '../Button';
import type { Option } from '../option';
import { Sheet } from '../overlays/Sheet';
import { Touchable } from '../Touchable';

export interface OptionPickerProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** The closed control, which shows `value`. It must not be pressable itself. */
  children: ReactNode;
  testID?: string;
}

/** Makes `children` open the platform's picker: a wheel in a sheet on iOS, otherwise a list. */
export function OptionPicker<Value extends string>(props: OptionPickerProps<Value>): ReactElement {
  return Platform.OS === 'ios' ? <WheelPicker {...props} /> : <ListPicker {...props} />;
}

function renderItem({ value, label }: Option<string>): ReactElement {
  return <Picker.Item key={value} value={value} label={label} />;
}

function ListPicker<Value extends string>({
  label,
  options,
  value,
  onChange,
  children,
  testID,
}: OptionPickerProps<Value>): ReactElement {
  return (
    <View>
      <View aria-hidden>{children}</View>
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
  onChange,
  children,
  testID,
}: OptionPickerProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [draftValue, setDraftValue] = useState<Value | null>(null);

  function acceptDraft(): void {
    setDraftValue(null);
    if (draftValue !== null) onChange(draftValue);
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={options.find((option) => option.value === value)?.label}
        onPress={() => setDraftValue(value)}
        testID={testID}
      >
        {children}
      </Touchable>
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
  // TalkBack skips a view whose opacity is 0.
  transparentPicker: { opacity: Platform.select({ android: 0.01, default: 0 }) },
  wheelItem: { color: colors.text },
});
