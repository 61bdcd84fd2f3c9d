import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { IconCircle } from '../../../components/common/IconCircle';
import { Touchable } from '../../../components/common/Touchable';
import { colors, radii, spacing } from '../../../constants/theme';
import { useActiveWorkoutEffects } from '../hooks/useActiveWorkoutEffects';
import { useDraftSelector } from '../hooks/useDraft';
import { ElapsedClock } from './ElapsedClock';
import { RestCountdown } from './rest/RestCountdown';

/**
 * The minimized workout. It also runs the workout's device effects, because the tab bar stays
 * mounted under every other screen. Mount it once.
 */
export function ActiveWorkoutBar(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workout = useDraftSelector(({ name, startedAtMs, restTimer }) => ({
    name,
    startedAtMs,
    restTimer,
  }));
  useActiveWorkoutEffects();
  if (!workout) return null;

  return (
    <Touchable
      aria-label={t('workout.resume')}
      onPress={() => navigation.navigate('ActiveWorkout')}
      style={styles.bar}
    >
      <View style={styles.texts}>
        <ElapsedClock startedAtMs={workout.startedAtMs} variant="bodyStrong" />
        <AppText variant="caption" color={colors.textSecondary} numberOfLines={1}>
          {workout.name || t('terms.untitledWorkout')}
        </AppText>
      </View>
      {workout.restTimer && (
        <View style={styles.rest}>
          <Icon
            name={workout.restTimer.pausedAtMs === null ? 'timer-sand' : 'pause'}
            size={16}
            color={colors.onPrimary}
          />
          <RestCountdown timer={workout.restTimer} variant="detailStrong" />
        </View>
      )}
      <IconCircle icon="arrow-up" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    paddingStart: spacing.lg,
    paddingEnd: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.card,
    backgroundColor: colors.raised,
  },
  texts: { flex: 1 },
  rest: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
