import { useTranslation } from 'react-i18next';

import { calculateVolumeKg, countSets } from '../domain/sets';
import type { WeightUnit, WorkoutSession } from '../domain/types';
import { joinDetails } from './bidi';
import { useFormatters } from './useFormatters';

/** Returns a function that writes `1 h 12 min · 18 sets · 9,840 kg`, leaving out what is zero. */
export function useWorkoutSummaryText(unit: WeightUnit): (workout: WorkoutSession) => string {
  const { t } = useTranslation();
  const { formatDuration, formatVolume } = useFormatters();
  return (workout) => {
    const durationMs = workout.endedAtMs - workout.startedAtMs;
    const volumeKg = calculateVolumeKg(workout);
    const parts = [
      durationMs > 0 && formatDuration(durationMs),
      t('common.setCount', { count: countSets(workout) }),
      volumeKg > 0 && formatVolume(volumeKg, unit),
    ];
    return joinDetails(parts);
  };
}
