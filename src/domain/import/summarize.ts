import { toDayNumber } from '../dates';
import type { LocalDate } from '../types';
import { convertFromKg } from '../units';
import type { ParsedWorkout } from './types';

export interface WorkoutDistribution {
  firstDate: LocalDate;
  lastDate: LocalDate;
  /** The workouts in each of the equally long periods from `firstDate` to `lastDate`. */
  counts: number[];
}

export function countWorkoutsByPeriod(
  workouts: readonly { date: LocalDate }[],
  periodCount: number,
): WorkoutDistribution {
  const dates = workouts.map(({ date }) => date).sort();
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  if (!firstDate || !lastDate) throw new RangeError('workouts must not be empty');

  const firstDay = toDayNumber(firstDate);
  const periodDayCount = (toDayNumber(lastDate) - firstDay + 1) / periodCount;
  const counts = new Array<number>(periodCount).fill(0);
  for (const date of dates) {
    const index = Math.floor((toDayNumber(date) - firstDay + 0.5) / periodDayCount);
    counts[index] = (counts[index] ?? 0) + 1;
  }
  return { firstDate, lastDate, counts };
}

/** Returns the set by which the user can best tell the file's unit, with the number in the file. */
export function findHeaviestSet(workouts: readonly ParsedWorkout[]): {
  exerciseName: string;
  writtenWeight: number;
} {
  let heaviest = { exerciseName: '', writtenWeight: 0 };
  for (const { source, sets } of workouts.flatMap(({ exercises }) => exercises)) {
    for (const { weightKg, enteredUnit } of sets) {
      const writtenWeight = convertFromKg(weightKg, enteredUnit);
      if (writtenWeight > heaviest.writtenWeight)
        heaviest = { exerciseName: source.name, writtenWeight };
    }
  }
  return heaviest;
}
