import type { ExerciseBests } from '../records/bests';
import { findRecordSetIndexes, type RecordKind } from '../records/setRecords';
import { toSetEntry } from './setValues';
import type { WorkoutDraft } from './types';

/** The key of the set that holds each kind of record. */
export type RecordSetKeys = Partial<Record<RecordKind, number>>;

/** Finds the records among the ticked sets of `exerciseId`, by the same rule as the summary. */
export function findRecordSetKeys(
  draft: WorkoutDraft,
  exerciseId: string,
  bests: ExerciseBests,
): RecordSetKeys {
  const exercises = draft.exercises.filter((exercise) => exercise.exerciseId === exerciseId);
  const keys = exercises.flatMap(({ sets }) => sets.map((set) => set.key));
  const entries = exercises.flatMap(({ sets, isAssisted }) =>
    sets.map((set) => (set.isCompleted ? toSetEntry(set, isAssisted) : null)),
  );
  const { personal, rep } = findRecordSetIndexes(bests, entries);
  return {
    personal: personal === null ? undefined : keys[personal],
    rep: rep === null ? undefined : keys[rep],
  };
}
