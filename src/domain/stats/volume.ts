import { toDayNumber } from '../dates';
import { calculateVolumeKg } from '../sets';
import type { WorkoutSession } from '../types';
import type { SeriesPoint } from './series';

/** Returns one point per workout. `value` is its volume in kilograms. */
export function listVolumePoints(workouts: readonly WorkoutSession[]): SeriesPoint[] {
  return workouts.map((workout) => ({
    date: workout.date,
    dayNumber: toDayNumber(workout.date),
    value: calculateVolumeKg(workout),
  }));
}
