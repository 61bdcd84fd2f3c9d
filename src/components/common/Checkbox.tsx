import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { controlSizes } from '../../constants/theme';
import { CheckMark } from './CheckMark';
import { Touchable } from './Touchable';

interface CheckboxProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** Read by screen readers. */
  label: string;
  size?: number;
  testID?: string;
}

export function Checkbox({
  isChecked,
  onChange,
  label,
  size,
  testID,
}: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={label}
      onPress={() => onChange(!isChecked)}
      testID={testID}
      style={styles.target}
    >
      <CheckMark isChecked={isChecked} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: controlSizes.small,
    minHeight: controlSizes.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
