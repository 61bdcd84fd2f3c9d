import { calculateE1rmKg } from '../sets';
import type { LocalDate, SetEntry, WorkoutSession } from '../types';
import {
  addSetsToBests,
  collectBestsBefore,
  createBests,
  getNetLoadKg,
  type ExerciseBests,
} from './bests';
import { findRecordSetIndexes, type RecordKind } from './setRecords';

const RECORD_KINDS = ['personal', 'rep'] as const;

export interface WorkoutRecord {
  kind: RecordKind;
  exerciseId: string;
  workoutId: string;
  date: LocalDate;
  achievedAtMs: number;
  set: SetEntry;
  /** The index of the set, counted from 0 through the whole workout. */
  setOrder: number;
  e1rmKg: number | null;
  /** The exercise's highest e1RM before this workout. */
  previousE1rmKg: number | null;
  /** The most reps at this weight or assistance before this workout. */
  previousReps: number | null;
}

export type PersonalRecord = WorkoutRecord & { e1rmKg: number };

interface OrderedSets {
  sets: SetEntry[];
  setOrders: number[];
}

function groupSetsByExerciseId(workout: WorkoutSession): Map<string, OrderedSets> {
  const groups = new Map<string, OrderedSets>();
  let setOrder = 0;
  for (const { exerciseId, sets } of workout.exercises) {
    const group = groups.get(exerciseId) ?? { sets: [], setOrders: [] };
    groups.set(exerciseId, group);
    for (const set of sets) {
      group.sets.push(set);
      group.setOrders.push(setOrder++);
    }
  }
  return groups;
}

function listRecords(
  workout: WorkoutSession,
  bestsByExerciseId: ReadonlyMap<string, ExerciseBests>,
): WorkoutRecord[] {
  const records: WorkoutRecord[] = [];
  groupSetsByExerciseId(workout).forEach(({ sets, setOrders }, exerciseId) => {
    const bests = bestsByExerciseId.get(exerciseId) ?? createBests();
    const indexes = findRecordSetIndexes(bests, sets);
    for (const kind of RECORD_KINDS) {
      const index = indexes[kind];
      if (index === null) continue;
      const set = sets[index]!;
      records.push({
        kind,
        exerciseId,
        workoutId: workout.id,
        date: workout.date,
        achievedAtMs: workout.startedAtMs,
        set,
        setOrder: setOrders[index]!,
        e1rmKg: calculateE1rmKg(set),
        previousE1rmKg: bests.e1rmKg,
        previousReps: bests.maxRepsByLoadKg.get(getNetLoadKg(set)) ?? null,
      });
    }
  });
  return records;
}

/** Returns the records that `workout` sets against the earlier `workouts`, which may include it. */
export function findWorkoutRecords(
  workouts: readonly WorkoutSession[],
  workout: WorkoutSession,
): WorkoutRecord[] {
  const exerciseIds = workout.exercises.map((exercise) => exercise.exerciseId);
  return listRecords(workout, collectBestsBefore(workouts, workout, exerciseIds));
}

/** Returns the records of every workout in `workouts`, oldest first, in one pass. */
export function listRecordHistory(workouts: readonly WorkoutSession[]): WorkoutRecord[] {
  const records: WorkoutRecord[] = [];
  const bestsByExerciseId = new Map<string, ExerciseBests>();
  for (const workout of workouts) {
    records.push(...listRecords(workout, bestsByExerciseId));
    for (const { exerciseId, sets } of workout.exercises) {
      const bests = bestsByExerciseId.get(exerciseId) ?? createBests();
      bestsByExerciseId.set(exerciseId, bests);
      addSetsToBests(bests, sets);
    }
  }
  return records;
}

export function countRecordsByWorkoutId(records: readonly WorkoutRecord[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { workoutId } of records) counts.set(workoutId, (counts.get(workoutId) ?? 0) + 1);
  return counts;
}

function isPersonalRecord(record: WorkoutRecord): record is PersonalRecord {
  return record.kind === 'personal';
}

/** Returns the standing personal record of each exercise in `recordHistory`, heaviest first. */
export function listCurrentRecords(recordHistory: readonly WorkoutRecord[]): PersonalRecord[] {
  const latestByExerciseId = new Map(
    recordHistory.filter(isPersonalRecord).map((record) => [record.exerciseId, record]),
  );
  return [...latestByExerciseId.values()].sort((left, right) => right.e1rmKg - left.e1rmKg);
}
