import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
  /** A smaller form with a secondary button, for use inside a card. */
  isCompact?: boolean;
  /** Further controls below the action. */
  children?: ReactNode;
  testID?: string;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  isCompact = false,
  children,
  testID,
}: EmptyStateProps): ReactElement {
  return (
    <View testID={testID} style={[styles.container, !isCompact && styles.full]}>
      <IconCircle icon={icon} size={isCompact ? 48 : 72} />
      <View style={styles.texts}>
        <AppText variant={isCompact ? 'bodyStrong' : 'subheading'} role="heading" isCentered>
          {title}
        </AppText>
        <AppText variant="detail" color={colors.textSecondary} isCentered>
          {message}
        </AppText>
      </View>
      {action && (
        <Button
          {...action}
          variant={isCompact ? 'secondary' : 'primary'}
          size={isCompact ? 'small' : 'medium'}
          style={styles.button}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.sm,
  },
  full: { flexGrow: 1, gap: spacing.lg, padding: spacing.xl },
  texts: { width: '100%', maxWidth: 320, gap: spacing.xs },
  button: { maxWidth: '100%', paddingHorizontal: spacing.xl },
});
