import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { useFormatters } from '../../i18n/useFormatters';
import { AppText } from './AppText';
import { Avatar } from './Avatar';

const AVATAR_SIZE = 30;

interface AvatarStackProps {
  names: readonly string[];
  /** Further names are counted instead of drawn. */
  maxCount: number;
}

/** Overlapping avatars, for use on a card. */
export function AvatarStack({ names, maxCount }: AvatarStackProps): ReactElement {
  const { formatSigned } = useFormatters();
  return (
    <View style={styles.stack}>
      {names.slice(0, maxCount).map((name, index) => (
        <View key={index} style={[styles.frame, index > 0 && styles.overlapping]}>
          <Avatar name={name} size={AVATAR_SIZE} />
        </View>
      ))}
      {names.length > maxCount && (
        <AppText variant="captionStrong" color={colors.textSecondary} style={styles.remainder}>
          {formatSigned(names.length - maxCount, 0)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row', alignItems: 'center' },
  frame: { padding: spacing.xxs, borderRadius: radii.pill, backgroundColor: colors.card },
  overlapping: { marginStart: -spacing.sm },
  remainder: { marginStart: spacing.xs },
});
