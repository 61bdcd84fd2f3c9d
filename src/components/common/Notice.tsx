import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, opacities, radii, spacing, withOpacity } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useErrorAnnouncement } from './useErrorAnnouncement';

const TONES = {
  info: { icon: 'information-outline', color: colors.blue },
  success: { icon: 'check-circle-outline', color: colors.green },
  warning: { icon: 'alert-outline', color: colors.orange },
  error: { icon: 'alert-circle-outline', color: colors.red },
} as const;

interface NoticeProps {
  message: string;
  tone?: keyof typeof TONES;
}

/** An inline message, such as the reason why a form was refused. */
export function Notice({ message, tone = 'info' }: NoticeProps): ReactElement {
  const { icon, color } = TONES[tone];
  useErrorAnnouncement(tone === 'error' ? message : undefined);
  return (
    <View
      accessible
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: withOpacity(color, opacities.tint) }]}
    >
      <Icon name={icon} size={20} color={color} />
      <AppText variant="detail" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radii.field },
  message: { flex: 1 },
});
