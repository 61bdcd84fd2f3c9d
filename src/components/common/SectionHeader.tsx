import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, controlSizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  /** Secondary text at the end of the row. With `onPressDetail` it is a button. */
  detail?: string;
  onPressDetail?: () => void;
}

/** The title of a group of cards, or the first row of a card. */
export function SectionHeader({ title, detail, onPressDetail }: SectionHeaderProps): ReactElement {
  const detailText = detail ? (
    <AppText variant="caption" color={colors.textSecondary}>
      {detail}
    </AppText>
  ) : null;
  return (
    <View style={styles.header}>
      <AppText variant="bodyStrong" role="heading" style={styles.title}>
        {title}
      </AppText>
      {onPressDetail ? (
        <Touchable onPress={() => onPressDetail()} style={styles.button}>
          {detailText}
        </Touchable>
      ) : (
        detailText
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
  button: {
    minWidth: controlSizes.small,
    minHeight: controlSizes.small,
    marginVertical: -spacing.sm,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
