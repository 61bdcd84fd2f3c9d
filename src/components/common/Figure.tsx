import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, type TextVariant } from '../../constants/theme';
import { AppText } from './AppText';

interface FigureProps {
  value: string;
  unit?: string;
  variant?: TextVariant;
  color?: string;
  testID?: string;
}

/** A prominent number followed by its small unit. */
export function Figure({
  value,
  unit,
  variant = 'subheading',
  color,
  testID,
}: FigureProps): ReactElement {
  return (
    <AppText variant={variant} color={color} testID={testID}>
      {value}
      {unit ? (
        <AppText
          variant="caption"
          color={colors.textSecondary}
          style={styles.unit}
        >{` ${unit}`}</AppText>
      ) : null}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // A nested text's own line height would clip the number on Android.
  unit: { lineHeight: undefined },
});
