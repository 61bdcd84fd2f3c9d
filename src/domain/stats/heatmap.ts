import { DAYS_PER_WEEK, fromDayNumber, getWeekStart, toDayNumber } from '../dates';
import { calculateVolumeKg } from '../sets';
import type { LocalDate, WorkoutSession } from '../types';
import { sliceWindow } from './windows';

export const HEATMAP_WEEK_COUNT = 26;
const HEATMAP_LEVEL_COUNT = 4;

export interface HeatmapDay {
  date: LocalDate;
  /** 0 without a workout, otherwise 1 to HEATMAP_LEVEL_COUNT. */
  level: number;
}

export interface Heatmap {
  /** From the Monday of the first of HEATMAP_WEEK_COUNT weeks through today. */
  days: HeatmapDay[];
  trainingDayCount: number;
  /** The most consecutive days without a workout, since the first training day in `days`. */
  longestGapDayCount: number;
}

/** Returns the quartile of `volumeKg` within `volumesKg`. Equal volumes share the higher one. */
function calculateLevel(volumeKg: number, volumesKg: readonly number[]): number {
  if (volumeKg === 0) return 1;
  const rank = volumesKg.filter((otherVolumeKg) => otherVolumeKg <= volumeKg).length;
  return Math.ceil((HEATMAP_LEVEL_COUNT * rank) / volumesKg.length);
}

function calculateLongestGap(days: readonly HeatmapDay[]): number {
  let longestDayCount = 0;
  let lastTrainedIndex: number | null = null;
  days.forEach(({ level }, index) => {
    if (level > 0) lastTrainedIndex = index;
    else if (lastTrainedIndex !== null) {
      longestDayCount = Math.max(longestDayCount, index - lastTrainedIndex);
    }
  });
  return longestDayCount;
}

export function buildHeatmap(workouts: readonly WorkoutSession[], today: LocalDate): Heatmap {
  const firstDayNumber =
    toDayNumber(getWeekStart(today)) - (HEATMAP_WEEK_COUNT - 1) * DAYS_PER_WEEK;
  const dayCount = toDayNumber(today) - firstDayNumber + 1;
  const volumeKgByDate = new Map<LocalDate, number>();
  for (const workout of sliceWindow(workouts, today, dayCount)) {
    const earlierVolumeKg = volumeKgByDate.get(workout.date) ?? 0;
    volumeKgByDate.set(workout.date, earlierVolumeKg + calculateVolumeKg(workout));
  }
  const volumesKg = [...volumeKgByDate.values()];
  const days = Array.from({ length: dayCount }, (_, index) => {
    const date = fromDayNumber(firstDayNumber + index);
    const volumeKg = volumeKgByDate.get(date);
    return { date, level: volumeKg === undefined ? 0 : calculateLevel(volumeKg, volumesKg) };
  });
  return {
    days,
    trainingDayCount: volumesKg.length,
    longestGapDayCount: calculateLongestGap(days),
  };
}
