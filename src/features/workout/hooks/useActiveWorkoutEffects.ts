import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../services/ServicesContext';
import { setRestTimer } from '../../../store/activeWorkout/draftThunks';
import { selectHasActiveWorkout, selectRestTimer } from '../../../store/activeWorkout/selectors';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useIsAppActive } from './useIsAppActive';

const REST_NOTIFICATION_ID = 'rest-timer';

function useKeepAwake(): void {
  const { keepScreenAwake } = useServices();
  const hasActiveWorkout = useAppSelector(selectHasActiveWorkout);
  useEffect(
    () => (hasActiveWorkout ? keepScreenAwake() : undefined),
    [hasActiveWorkout, keepScreenAwake],
  );
}

function useRestNotification(endsAtMs: number | null, isAppActive: boolean): void {
  const { t } = useTranslation();
  const { notifications } = useServices();

  // Scheduling again when `isAppActive` changes picks up a permission granted during this rest.
  useEffect(() => {
    if (endsAtMs === null || endsAtMs <= Date.now()) return;
    void notifications.schedule({
      id: REST_NOTIFICATION_ID,
      title: t('workout.rest.overTitle'),
      body: t('workout.rest.overMessage'),
      channelName: t('workout.rest.title'),
      triggerAtMs: endsAtMs,
    });
  }, [endsAtMs, isAppActive, notifications, t]);

  const isRunning = endsAtMs !== null;
  useEffect(() => {
    if (!isRunning) return;
    return () => void notifications.cancel(REST_NOTIFICATION_ID);
  }, [isRunning, notifications]);
}

/** Clears the timer in the foreground only, because clearing it also removes its notification. */
function useRestExpiry(endsAtMs: number | null, isAppActive: boolean): void {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();

  useEffect(() => {
    if (endsAtMs === null || !isAppActive) return;
    const remainingMs = Math.max(0, endsAtMs - Date.now());
    const timeout = setTimeout(() => {
      if (remainingMs > 0) haptics.playSuccess();
      dispatch(setRestTimer(null));
    }, remainingMs);
    return () => clearTimeout(timeout);
  }, [dispatch, endsAtMs, haptics, isAppActive]);
}

/** Keeps the screen awake during a workout, and announces the end of each rest. */
export function useActiveWorkoutEffects(): void {
  const isAppActive = useIsAppActive();
  const restTimer = useAppSelector(selectRestTimer);
  const endsAtMs = restTimer?.pausedAtMs === null ? restTimer.endsAtMs : null;
  useKeepAwake();
  useRestNotification(endsAtMs, isAppActive);
  useRestExpiry(endsAtMs, isAppActive);
}
