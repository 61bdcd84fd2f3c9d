import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, controlSizes, radii, spacing } from '../../../constants/theme';
import { AppText } from '../AppText';
import { useErrorAnnouncement } from '../useErrorAnnouncement';

export interface FieldFrameProps {
  label: string;
  /** Shown below the control while there is no `error`. */
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label above a control, and the hint or error below it. */
export function FieldFrame({
  label,
  hint,
  error,
  style,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactElement {
  useErrorAnnouncement(error);
  return (
    <View style={[fieldStyles.frame, style]}>
      <AppText variant="captionStrong" color={colors.textSecondary}>
        {label}
      </AppText>
      {children}
      {error ? (
        <AppText variant="caption" color={colors.redLight} role="alert" aria-live="polite">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color={colors.textSecondary}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  frame: { gap: 6 },
  box: {
    minHeight: controlSizes.large,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.transparent,
    borderRadius: radii.field,
    backgroundColor: colors.control,
  },
  focused: { borderColor: colors.textSecondary },
  invalid: { borderColor: colors.red },
  value: { flex: 1 },
});
