import { insertItem } from './arrays';

interface SupersetMember {
  supersetGroup: number | null;
}

/** Splits `exercises` into runs: the members of a superset, or one exercise on its own. */
export function groupBySuperset<Member extends SupersetMember>(
  exercises: readonly Member[],
): Member[][] {
  const groups: Member[][] = [];
  for (const exercise of exercises) {
    const lastGroup = groups.at(-1);
    const { supersetGroup } = exercise;
    if (supersetGroup !== null && lastGroup?.[0]?.supersetGroup === supersetGroup) {
      lastGroup.push(exercise);
    } else {
      groups.push([exercise]);
    }
  }
  return groups;
}

function numberGroups<Member extends SupersetMember>(groups: Member[][]): Member[] {
  let supersetCount = 0;
  return groups.flatMap((group) => {
    const supersetGroup = group.length > 1 ? supersetCount++ : null;
    return group.map((exercise) =>
      exercise.supersetGroup === supersetGroup ? exercise : { ...exercise, supersetGroup },
    );
  });
}

/** Numbers the supersets from 0, and dissolves any that a move or a removal left with one member. */
export function normalizeSupersets<Member extends SupersetMember>(
  exercises: readonly Member[],
): Member[] {
  return numberGroups(groupBySuperset(exercises));
}

/** Joins the exercise at `index` and the next one, with the supersets that they are already in. */
export function linkWithNext<Member extends SupersetMember>(
  exercises: readonly Member[],
  index: number,
): Member[] {
  const groupsBefore = groupBySuperset(exercises.slice(0, index + 1));
  const [nextGroup = [], ...groupsAfter] = groupBySuperset(exercises.slice(index + 1));
  groupsBefore.at(-1)?.push(...nextGroup);
  return numberGroups([...groupsBefore, ...groupsAfter]);
}

export function removeFromSuperset<Member extends SupersetMember>(
  exercises: readonly Member[],
  index: number,
): Member[] {
  return normalizeSupersets(
    exercises.map((exercise, otherIndex) =>
      otherIndex === index ? { ...exercise, supersetGroup: null } : exercise,
    ),
  );
}

/** Undoes the removal of the exercise with `key` from `exercisesBefore`. Later edits are kept. */
export function restoreRemovedExercise<Member extends SupersetMember & { key: string | number }>(
  exercises: readonly Member[],
  exercisesBefore: readonly Member[],
  key: Member['key'],
): Member[] {
  const index = exercisesBefore.findIndex((exercise) => exercise.key === key);
  const removedExercise = exercisesBefore[index];
  if (!removedExercise || exercises.some((exercise) => exercise.key === key)) return [...exercises];
  // The removal can have dissolved or renumbered supersets.
  const groupsByKey = new Map(
    exercisesBefore.map((exercise) => [exercise.key, exercise.supersetGroup]),
  );
  return normalizeSupersets(
    insertItem(exercises, index, removedExercise).map((exercise) => ({
      ...exercise,
      supersetGroup: groupsByKey.get(exercise.key) ?? null,
    })),
  );
}
