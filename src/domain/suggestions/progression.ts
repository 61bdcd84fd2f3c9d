import { getWindowStart } from '../dates';
import type { LocalDate, SetEntry } from '../types';
import { getWorkingSets, preferRoutine, type Performance } from './performances';

const PROGRESSION_INTERVAL_DAYS = 7;

function sumReps(sets: SetEntry[]): number {
  return sets.reduce((repCount, set) => repCount + set.reps, 0);
}

/** Compares the sets that both performances have, so that a dropped set is not a fall in reps. */
function calculateRepChange(later: Performance, earlier: Performance): number {
  const laterSets = getWorkingSets(later);
  const earlierSets = getWorkingSets(earlier);
  const setCount = Math.min(laterSets.length, earlierSets.length);
  return sumReps(laterSets.slice(0, setCount)) - sumReps(earlierSets.slice(0, setCount));
}

function getTopWeightKg(performance: Performance): number {
  return Math.max(0, ...getWorkingSets(performance).map((set) => set.weightKg));
}

/** A hard day on which the increase was withheld does not use up the next one. */
function wasIncreased(performance: Performance, earlierPerformances: Performance[]): boolean {
  const [baseline] = preferRoutine(earlierPerformances, performance.routineId);
  if (performance.plan !== 'hard' || !baseline) return false;
  return (
    getTopWeightKg(performance) > getTopWeightKg(baseline) ||
    calculateRepChange(performance, baseline) > 0
  );
}

/** Returns whether a hard plan on `date` raises the exercise. `performances` are newest first. */
export function canProgress(
  performances: Performance[],
  routineId: string | null,
  date: LocalDate,
): boolean {
  const windowStart = getWindowStart(date, PROGRESSION_INTERVAL_DAYS);
  const wasRecentlyIncreased = performances.some(
    (performance, index) =>
      performance.date >= windowStart && wasIncreased(performance, performances.slice(index + 1)),
  );
  const [last, beforeLast] = preferRoutine(performances, routineId);
  const didRepsFall = !!last && !!beforeLast && calculateRepChange(last, beforeLast) < 0;
  return !wasRecentlyIncreased && !didRepsFall;
}
