import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';
import { Icon } from './Icon';

interface CheckMarkProps {
  isChecked: boolean;
  size?: number;
  /** Round for one choice out of several. */
  isRound?: boolean;
}

/** The box of a checkbox, for a row that is itself the control. */
export function CheckMark({ isChecked, size = 26, isRound }: CheckMarkProps): ReactElement {
  const borderRadius = isRound ? radii.pill : size / 4;
  return (
    <View
      style={[styles.box, { width: size, height: size, borderRadius }, isChecked && styles.checked]}
    >
      {isChecked && <Icon name="check" size={Math.min(26, size * 0.7)} color={colors.onPrimary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.border,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
});
