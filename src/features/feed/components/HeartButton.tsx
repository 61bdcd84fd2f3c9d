import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import type { FeedWorkout } from '../../../api/api.generated';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import {
  colors,
  controlSizes,
  durationsMs,
  opacities,
  radii,
  spacing,
  withOpacity,
} from '../../../constants/theme';
import { useFormatters } from '../../../i18n/useFormatters';
import { useHeart } from '../hooks/useHeart';

const PULSE_SCALE = 1.4;

export function HeartButton({ workout }: { workout: FeedWorkout }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { count, isGiven, isOwnWorkout, giveHeart } = useHeart(workout);
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function pressHeart(): void {
    const timing = { duration: durationsMs.short };
    scale.set(withSequence(withTiming(PULSE_SCALE, timing), withTiming(1, timing)));
    void giveHeart();
  }

  function getLabel(): string {
    const hearts = t('social.heart.count', { count });
    if (isOwnWorkout) return hearts;
    return t(isGiven ? 'social.heart.given' : 'social.heart.give', { hearts });
  }

  return (
    <Touchable
      aria-label={getLabel()}
      disabled={isOwnWorkout}
      onPress={pressHeart}
      testID={`heart-${workout.id}`}
      style={[styles.button, isGiven && styles.given]}
    >
      <Animated.View style={pulseStyle}>
        <Icon
          name={isGiven ? 'heart' : 'heart-outline'}
          size={20}
          color={isGiven ? colors.red : colors.text}
        />
      </Animated.View>
      <AppText variant="detailStrong" color={isGiven ? colors.redLight : colors.text} isTabular>
        {formatNumber(count)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: controlSizes.small,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  given: { backgroundColor: withOpacity(colors.red, opacities.tint) },
});
