import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { AppText } from './AppText';

const MAX_TITLE_SCALE = 1.3;

interface LargeHeaderProps {
  title: string;
  /** A small line above the title. */
  overline?: string;
  actions?: ReactNode;
}

/** The header of a tab. */
export function LargeHeader({ title, overline, actions }: LargeHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {overline ? (
          <AppText variant="caption" color={colors.textSecondary}>
            {overline}
          </AppText>
        ) : null}
        <AppText
          variant="title"
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
        >
          {title}
        </AppText>
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
});
