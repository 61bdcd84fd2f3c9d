import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { Icon } from '../../../../components/common/Icon';
import { Touchable } from '../../../../components/common/Touchable';
import { colors, controlSizes, radii, spacing, withOpacity } from '../../../../constants/theme';
import {
  adjustRestTimer,
  REST_ADJUSTMENT_SECONDS,
  toggleRestPause,
} from '../../../../domain/restTimer';
import { useFormatters } from '../../../../i18n/useFormatters';
import { setRestTimer } from '../../../../store/activeWorkout/draftThunks';
import { useAppDispatch } from '../../../../store/hooks';
import { useDraftSelector } from '../../hooks/useDraft';
import { RestAlertPrompt } from './RestAlertPrompt';
import { RestCountdown } from './RestCountdown';
import { RestProgress } from './RestProgress';

const ADJUSTMENTS = [
  { deltaSeconds: -REST_ADJUSTMENT_SECONDS, labelKey: 'workout.rest.shorten' },
  { deltaSeconds: REST_ADJUSTMENT_SECONDS, labelKey: 'workout.rest.extend' },
] as const;

export function RestTimerPill(): ReactElement | null {
  const { t } = useTranslation();
  const { formatSigned } = useFormatters();
  const dispatch = useAppDispatch();
  const timer = useDraftSelector((draft) => draft.restTimer);
  if (!timer) return null;
  const isPaused = timer.pausedAtMs !== null;

  return (
    <View style={styles.container}>
      <RestAlertPrompt />
      <View style={styles.pill}>
        <RestProgress timer={timer} />
        <Touchable
          aria-label={t(isPaused ? 'workout.rest.resume' : 'workout.rest.pause')}
          onPress={() => dispatch(setRestTimer(toggleRestPause(timer, Date.now())))}
          style={[styles.button, styles.filledButton]}
        >
          <Icon name={isPaused ? 'play' : 'pause'} />
        </Touchable>
        <View accessible style={styles.time}>
          <AppText variant="micro" color={withOpacity(colors.onPrimary, 0.7)} numberOfLines={1}>
            {t('workout.rest.label')}
          </AppText>
          <RestCountdown timer={timer} variant="bodyStrong" />
        </View>
        {ADJUSTMENTS.map(({ deltaSeconds, labelKey }) => (
          <Touchable
            key={labelKey}
            aria-label={t(labelKey, { seconds: REST_ADJUSTMENT_SECONDS })}
            onPress={() => dispatch(setRestTimer(adjustRestTimer(timer, deltaSeconds, Date.now())))}
            style={styles.button}
          >
            <AppText variant="detailStrong" color={colors.onPrimary} maxFontSizeMultiplier={1.4}>
              {formatSigned(deltaSeconds, 0)}
            </AppText>
          </Touchable>
        ))}
        <Touchable
          aria-label={t('workout.rest.skip')}
          onPress={() => dispatch(setRestTimer(null))}
          style={styles.button}
        >
          <Icon name="skip-next" size={24} color={colors.onPrimary} />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', marginBottom: spacing.xs },
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    padding: 6,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.primary,
  },
  time: { minWidth: 72, flexShrink: 1, paddingHorizontal: spacing.md },
  button: {
    minWidth: controlSizes.small,
    minHeight: controlSizes.small,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  filledButton: { backgroundColor: colors.onPrimary },
});
