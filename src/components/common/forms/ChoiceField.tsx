import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/theme';
import { Chip } from '../Chip';
import type { Option } from '../option';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

export interface ChoiceFieldProps<Value> extends FieldFrameProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** One choice out of a few, as wrapping chips. */
export function ChoiceField<Value extends string | number>({
  options,
  value,
  onChange,
  ...frameProps
}: ChoiceFieldProps<Value>): ReactElement {
  return (
    <FieldFrame {...frameProps}>
      <View role="radiogroup" aria-label={frameProps.label} style={styles.group}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xs },
});
