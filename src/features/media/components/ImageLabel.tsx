import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { colors, radii, spacing, withOpacity } from '../../../constants/theme';

interface ImageLabelProps {
  text: string;
  /** A smaller label in the bottom corner, for a thumbnail. */
  isCompact?: boolean;
}

/** A pill in a corner of a ServerImage, dark enough to be legible on any picture. */
export function ImageLabel({ text, isCompact = false }: ImageLabelProps): ReactElement {
  return (
    <View style={[styles.pill, isCompact ? styles.compact : styles.regular]}>
      <AppText variant={isCompact ? 'microStrong' : 'captionStrong'}>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    maxWidth: '90%',
    borderRadius: radii.card,
    backgroundColor: withOpacity(colors.page, 0.8),
  },
  regular: {
    top: spacing.md,
    start: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
  compact: { bottom: 6, start: 6, paddingHorizontal: spacing.sm, paddingVertical: spacing.xxs },
});
