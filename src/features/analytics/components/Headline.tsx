import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Figure } from '../../../components/common/Figure';
import { colors, spacing } from '../../../constants/theme';

interface HeadlineProps {
  label: string;
  /** Null while there is no data. */
  value: string | null;
  unit: string;
  /** A badge or a button at the end of the row. */
  children?: ReactNode;
}

/** The first row of a chart's card: its name and current value. */
export function Headline({ label, value, unit, children }: HeadlineProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="caption" color={colors.textSecondary} role="heading">
          {label}
        </AppText>
        {value !== null && <Figure variant="title" value={value} unit={unit} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  texts: { flexShrink: 1 },
});
