import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { IconCircle } from '../../../components/common/IconCircle';
import { Touchable } from '../../../components/common/Touchable';
import { controlSizes, spacing } from '../../../constants/theme';

interface AddRowProps {
  label: string;
  onPress: () => void;
}

/** The last row of a list of sets or exercises. Its icon lines up with their checkboxes. */
export function AddRow({ label, onPress }: AddRowProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.row}>
      <IconCircle icon="plus" size={controlSizes.medium} />
      <AppText variant="bodyStrong" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  label: { flex: 1 },
});
