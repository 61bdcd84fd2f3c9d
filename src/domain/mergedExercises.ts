import type { Exercise } from './types';

/** Maps each merged exercise id to the id at the end of its chain of merges. */
export function buildMergeTargets(exercises: readonly Exercise[]): Map<string, string> {
  const mergedIntoIds = new Map(exercises.map(({ id, mergedIntoId }) => [id, mergedIntoId]));
  const mergeTargets = new Map<string, string>();
  for (const { id } of exercises) {
    const targetId = followMerges(id, mergedIntoIds);
    if (targetId !== id) mergeTargets.set(id, targetId);
  }
  return mergeTargets;
}

function followMerges(startId: string, mergedIntoIds: Map<string, string | null>): string {
  const chain = [startId];
  let currentId = startId;
  for (let nextId = mergedIntoIds.get(currentId); nextId; nextId = mergedIntoIds.get(currentId)) {
    // Two offline phones can merge two exercises into each other. The cycle's smallest id wins.
    if (chain.includes(nextId)) {
      return chain
        .slice(chain.indexOf(nextId))
        .reduce((left, right) => (left < right ? left : right));
    }
    chain.push(nextId);
    currentId = nextId;
  }
  return currentId;
}

/** Replaces merged exercise ids in workouts or routines. Rows without one keep their identity. */
export function resolveMergedExercises<Row extends { exercises: { exerciseId: string }[] }>(
  rows: Row[],
  mergeTargets: Map<string, string>,
): Row[] {
  if (mergeTargets.size === 0) return rows;
  return rows.map((row) => {
    if (!row.exercises.some(({ exerciseId }) => mergeTargets.has(exerciseId))) return row;
    const exercises = row.exercises.map((exercise) => ({
      ...exercise,
      exerciseId: mergeTargets.get(exercise.exerciseId) ?? exercise.exerciseId,
    }));
    return { ...row, exercises };
  });
}
