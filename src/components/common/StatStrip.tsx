import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';

interface StatStripProps {
  stats: readonly { value: string; label: string; color?: string; testID?: string }[];
}

export function StatStrip({ stats }: StatStripProps): ReactElement {
  return (
    <Card style={styles.card}>
      {stats.map(({ value, label, color, testID }, index) => (
        <Fragment key={label}>
          {index > 0 && <View style={styles.divider} />}
          <View accessible style={styles.stat} testID={testID}>
            <AppText variant="subheading" color={color} isCentered>
              {value}
            </AppText>
            <AppText variant="caption" color={colors.textSecondary} isCentered>
              {label}
            </AppText>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  stat: { flex: 1 },
  divider: { width: 1, backgroundColor: colors.border },
});
