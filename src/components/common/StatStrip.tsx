import { Fragment, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';

/** At the default text size. A narrower column would break words and numbers across lines. */
const MIN_COLUMN_WIDTH = 95;

interface StatStripProps {
  stats: readonly { value: string; label: string; color?: string; testID?: string }[];
}

/** Shows `stats` in columns, or in rows when large text leaves the columns too narrow. */
export function StatStrip({ stats }: StatStripProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isStacked = fontScale > 1 && width / stats.length < MIN_COLUMN_WIDTH * fontScale;
  const divider = isStacked ? <Divider /> : <View style={styles.divider} />;
  return (
    <Card style={isStacked ? styles.rows : styles.columns}>
      {stats.map(({ value, label, color, testID }, index) => (
        <Fragment key={label}>
          {index > 0 && divider}
          <View accessible style={isStacked ? styles.row : styles.column} testID={testID}>
            <AppText variant="subheading" color={color} isCentered={!isStacked}>
              {value}
            </AppText>
            <AppText variant="caption" color={colors.textSecondary} isCentered={!isStacked}>
              {label}
            </AppText>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  column: { flex: 1 },
  divider: { width: 1, backgroundColor: colors.border },
  rows: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
