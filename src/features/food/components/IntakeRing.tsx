import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressRing } from '../../../components/charts/ProgressRing';
import { AppText } from '../../../components/common/AppText';
import { colors, spacing } from '../../../constants/theme';

const RING_SIZE = 120;

interface IntakeRingProps {
  intake: number;
  /** Undefined leaves the ring empty. */
  target: number | undefined;
  valueText: string;
  caption: string;
  color: string;
  testID: string;
}

export function IntakeRing({
  intake,
  target,
  valueText,
  caption,
  color,
  testID,
}: IntakeRingProps): ReactElement {
  return (
    <View accessible style={styles.column} testID={testID}>
      <ProgressRing fraction={target ? intake / target : 0} color={color} size={RING_SIZE}>
        <AppText variant="heading" allowFontScaling={false}>
          {valueText}
        </AppText>
      </ProgressRing>
      <AppText variant="caption" color={colors.textSecondary} isCentered>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center', gap: spacing.sm },
});
