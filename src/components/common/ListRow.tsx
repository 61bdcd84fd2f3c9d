import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, controlSizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: string;
  /** Replaces the icon: an avatar, say. */
  leading?: ReactNode;
  /** Secondary text at the end of the row. */
  value?: string;
  /** Content at the end of the row, inside its touch target. */
  trailing?: ReactNode;
  /** A separate control at the end of the row, outside its touch target. */
  action?: ReactNode;
  onPress?: () => void;
  /** By default, a pressable row without `trailing` or `action` has one. */
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconColor,
  leading,
  value,
  trailing,
  action,
  onPress,
  hasChevron = Boolean(onPress) && !trailing && !action,
  isDestructive = false,
  isDisabled,
  accessibilityLabel,
  testID,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      {icon && <IconCircle icon={icon} color={isDestructive ? colors.red : iconColor} />}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <AppText variant="bodyStrong" color={isDestructive ? colors.redLight : colors.text}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color={colors.textSecondary}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText variant="detail" color={colors.textSecondary}>
            {value}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" size={20} color={colors.textSecondary} />}
    </>
  );

  return (
    <View style={styles.row} testID={testID}>
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: {
    flex: 1,
    minHeight: controlSizes.large,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  // The value moves below the titles when both do not fit on one line.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  titles: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
});
