import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { controlSizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StackHeaderProps {
  title?: string;
  actions?: ReactNode;
  /** Shows a down arrow, for a screen that slid up from the bottom. */
  isDismissible?: boolean;
  /** Replaces `navigation.goBack()`. */
  onBack?: () => void;
  backLabel?: string;
}

export function StackHeader({
  title,
  actions,
  isDismissible = false,
  onBack,
  backLabel,
}: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isDismissible ? 'arrow-down' : 'arrow-left'}
        label={backLabel ?? t(isDismissible ? 'common.close' : 'common.back')}
        onPress={onBack ?? navigation.goBack}
      />
      <View style={styles.title}>
        {title ? (
          <AppText variant="subheading" role="heading" isCentered numberOfLines={2}>
            {title}
          </AppText>
        ) : null}
      </View>
      <View style={styles.actions}>{actions}</View>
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
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
  actions: {
    minWidth: controlSizes.small,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
