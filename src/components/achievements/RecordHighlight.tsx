import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { colors, durationsMs, opacities, radii, spacing, withOpacity } from '../../constants/theme';
import type { RecordKind } from '../../domain/records/setRecords';
import { AppText } from '../common/AppText';

const RECORD_COLORS: Record<RecordKind, string> = { personal: colors.violet, rep: colors.green };

/** Tints the pill that it is placed in, and pins a tag to the pill's corner. */
export function RecordHighlight({ kind }: { kind: RecordKind }): ReactElement {
  const { t } = useTranslation();
  const color = RECORD_COLORS[kind];
  const tintStyle = { borderColor: color, backgroundColor: withOpacity(color, opacities.tint) };
  return (
    <View testID={`${kind}-record`} style={[styles.tint, tintStyle]}>
      <Animated.View
        entering={ZoomIn.duration(durationsMs.medium)}
        style={[styles.tag, { backgroundColor: color }]}
      >
        <AppText
          variant="microStrong"
          color={colors.onPrimary}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {t(`achievements.tag.${kind}`)}
        </AppText>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  tint: {
    position: 'absolute',
    top: -1,
    bottom: -1,
    start: -1,
    end: -1,
    borderWidth: 1,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
  tag: {
    position: 'absolute',
    top: -9,
    end: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radii.pill,
  },
});
