import { toDayNumber } from '../dates';
import { getNetLoadKg } from '../records/bests';
import type { LocalDate, SetEntry, WorkoutSession } from '../types';
import { appendDailyBest } from './lifts';
import type { SeriesPoint } from './series';

/** The sets of one exercise in one workout. */
export interface ExerciseSession {
  workout: WorkoutSession;
  sets: SetEntry[];
}

export interface RepBest {
  set: SetEntry;
  date: LocalDate;
}

/** The working set with the most reps on one date. `value` is its reps. */
interface RepsPoint extends SeriesPoint {
  set: SetEntry;
}

/** Returns one session for each of `workouts` that contains `exerciseId`, in the same order. */
export function listExerciseSessions(
  workouts: readonly WorkoutSession[],
  exerciseId: string,
): ExerciseSession[] {
  return workouts.flatMap((workout) => {
    const sets = workout.exercises
      .filter((exercise) => exercise.exerciseId === exerciseId)
      .flatMap((exercise) => exercise.sets);
    return sets.length === 0 ? [] : { workout, sets };
  });
}

function listWorkingSets(sessions: readonly ExerciseSession[]): RepBest[] {
  return sessions.flatMap(({ workout, sets }) =>
    sets.filter((set) => !set.isWarmup).map((set) => ({ set, date: workout.date })),
  );
}

/** Returns the first working set with the most reps at each weight, hardest weight first. */
export function listRepBests(sessions: readonly ExerciseSession[]): RepBest[] {
  const bestsByLoadKg = new Map<number, RepBest>();
  for (const candidate of listWorkingSets(sessions)) {
    const loadKg = getNetLoadKg(candidate.set);
    const bestReps = bestsByLoadKg.get(loadKg)?.set.reps ?? 0;
    if (candidate.set.reps > bestReps) bestsByLoadKg.set(loadKg, candidate);
  }
  return [...bestsByLoadKg.values()].sort((a, b) => getNetLoadKg(b.set) - getNetLoadKg(a.set));
}

/** Returns the series for an exercise without an e1RM, such as bodyweight or high-rep work. */
export function listRepsPoints(sessions: readonly ExerciseSession[]): RepsPoint[] {
  const points: RepsPoint[] = [];
  for (const { set, date } of listWorkingSets(sessions)) {
    appendDailyBest(points, { date, dayNumber: toDayNumber(date), value: set.reps, set });
  }
  return points;
}
