import type { LocalDate, WorkoutSession } from './types';

export interface HistoryMonth {
  firstDate: LocalDate;
  workoutCount: number;
}

/** Returns `workouts` (oldest first) newest first, each month preceded by its summary. */
export function listHistoryItems(
  workouts: readonly WorkoutSession[],
): (HistoryMonth | WorkoutSession)[] {
  const items: (HistoryMonth | WorkoutSession)[] = [];
  let month: HistoryMonth | undefined;
  for (const workout of [...workouts].reverse()) {
    if (!month || workout.date < month.firstDate) {
      month = { firstDate: `${workout.date.slice(0, 'YYYY-MM'.length)}-01`, workoutCount: 0 };
      items.push(month);
    }
    month.workoutCount++;
    items.push(workout);
  }
  return items;
}
