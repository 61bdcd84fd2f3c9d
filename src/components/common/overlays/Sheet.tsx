import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../../constants/theme';
import { AppText } from '../AppText';
import type { IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { IconCircle } from '../IconCircle';
import { Overlay } from './Overlay';
import { SheetFrame } from './SheetFrame';

interface SheetProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  /** Centers the title and message under this icon, for a question or an announcement. */
  icon?: IconName;
  iconColor?: string;
  children?: ReactNode;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
}

export function Sheet({
  isVisible,
  onClose,
  title,
  message,
  icon,
  iconColor,
  children,
  footer,
}: SheetProps): ReactElement {
  const { t } = useTranslation();

  const header = icon ? (
    <View style={styles.iconHeader}>
      <IconCircle icon={icon} color={iconColor} size={64} />
      <AppText variant="subheading" role="heading" isCentered>
        {title}
      </AppText>
    </View>
  ) : (
    <View style={styles.titleHeader}>
      <AppText variant="subheading" role="heading" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      <IconButton icon="close" label={t('common.close')} variant="ghost" onPress={onClose} />
    </View>
  );

  return (
    <Overlay isVisible={isVisible} onClose={onClose}>
      <SheetFrame label={title} onClose={onClose} header={header}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          alwaysBounceVertical={false}
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          {message ? (
            <AppText variant="detail" color={colors.textSecondary} isCentered={icon !== undefined}>
              {message}
            </AppText>
          ) : null}
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </SheetFrame>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  iconHeader: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: spacing.xs,
  },
  titleHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
});
