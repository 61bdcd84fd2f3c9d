import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, controlSizes, durationsMs, radii, spacing } from '../../../constants/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';

const VISIBLE_DURATION_MS = 3500;
const UNDOABLE_DURATION_MS = 7000;
/** Keeps the toast below the header's buttons. The keyboard and footers occupy the bottom. */
const HEADER_CLEARANCE = 64;

interface Toast {
  message: string;
  isError?: boolean;
  onUndo?: () => void;
}

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

/** Returns a function that shows a toast in place of the current one. */
export function useToast(): (toast: Toast) => void {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast must be called inside a ToastProvider');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.onUndo ? UNDOABLE_DURATION_MS : VISIBLE_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  function undoAction(): void {
    setToast(null);
    toast?.onUndo?.();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View style={[styles.position, { top: insets.top + HEADER_CLEARANCE }]}>
          <Animated.View
            entering={FadeInUp.duration(durationsMs.medium)}
            role="status"
            style={styles.toast}
          >
            <View style={styles.content}>
              <Icon
                name={toast.isError ? 'alert-circle-outline' : 'check-circle-outline'}
                size={20}
                color={toast.isError ? colors.red : colors.green}
              />
              <AppText variant="detailStrong" style={styles.message}>
                {toast.message}
              </AppText>
            </View>
            {toast.onUndo && <Button label={t('common.undo')} size="small" onPress={undoAction} />}
          </Animated.View>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    minHeight: controlSizes.medium,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.hero + spacing.xs,
    backgroundColor: colors.raised,
    boxShadow: `0 8px 24px ${colors.scrim}`,
    pointerEvents: 'box-none',
  },
  content: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
});
