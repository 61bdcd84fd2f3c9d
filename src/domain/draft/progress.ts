import { groupBySuperset } from '../supersets';
import { locateSet } from './lookup';
import type { DraftExercise, DraftSet, SetField, WorkoutDraft } from './types';

export interface FieldAddress {
  setKey: number;
  field: SetField;
}

export function countDraftSets(draft: WorkoutDraft): number {
  return draft.exercises.flatMap(({ sets }) => sets).length;
}

export function countCompletedSets(exercises: readonly DraftExercise[]): number {
  return exercises.flatMap(({ sets }) => sets).filter((set) => set.isCompleted).length;
}

/** Skipped warm-ups do not keep an exercise open. */
export function isExerciseFinished({ sets }: DraftExercise): boolean {
  const requiredSets = sets.some((set) => !set.isWarmup)
    ? sets.filter((set) => !set.isWarmup)
    : sets;
  return requiredSets.length > 0 && requiredSets.every((set) => set.isCompleted);
}

/** Returns the exercises that share a screen with `exerciseKey`: its superset, or itself alone. */
export function findExerciseGroup(draft: WorkoutDraft, exerciseKey: number): DraftExercise[] {
  const groups = groupBySuperset(draft.exercises);
  return groups.find((group) => group.some(({ key }) => key === exerciseKey)) ?? [];
}

/** Returns the unfinished exercise to resume: one that is under way, or else the first. */
export function findCurrentExercise(draft: WorkoutDraft): DraftExercise | undefined {
  const unfinished = draft.exercises.filter((exercise) => !isExerciseFinished(exercise));
  return (
    unfinished.filter((exercise) => countCompletedSets([exercise]) > 0).at(-1) ?? unfinished[0]
  );
}

/** Returns the first unfinished exercise after the group of `exerciseKey`, wrapping around. */
export function findNextExercise(
  draft: WorkoutDraft,
  exerciseKey: number,
): DraftExercise | undefined {
  const groups = groupBySuperset(draft.exercises);
  const index = groups.findIndex((group) => group.some(({ key }) => key === exerciseKey));
  const otherExercises = [...groups.slice(index + 1), ...groups.slice(0, index)].flat();
  return otherExercises.find((exercise) => !isExerciseFinished(exercise));
}

function countCompletedWorkingSets({ sets }: DraftExercise): number {
  return sets.filter((set) => set.isCompleted && !set.isWarmup).length;
}

/** Returns the first unticked set, passing over warm-ups once a working set is ticked. */
export function findOpenSet(exercise: DraftExercise): DraftSet | undefined {
  const isWarmedUp = countCompletedWorkingSets(exercise) > 0;
  return exercise.sets.find((set) => !set.isCompleted && !(set.isWarmup && isWarmedUp));
}

/** Returns the set to do next on the screen of `exerciseKey`. A superset's members alternate. */
export function findDueSet(draft: WorkoutDraft, exerciseKey: number): DraftSet | undefined {
  const [member] = findExerciseGroup(draft, exerciseKey)
    .filter((exercise) => !isExerciseFinished(exercise))
    .sort((first, second) => countCompletedWorkingSets(first) - countCompletedWorkingSets(second));
  return member && findOpenSet(member);
}

/** Returns whether a rest follows the completed `setKey`. A superset rests once per round. */
export function isRestDue(draft: WorkoutDraft, setKey: number): boolean {
  const exercise = locateSet(draft, setKey)?.exercise;
  if (!exercise) return false;
  const roundCount = countCompletedWorkingSets(exercise);
  return findExerciseGroup(draft, exercise.key).every(
    (member) => isExerciseFinished(member) || countCompletedWorkingSets(member) >= roundCount,
  );
}

/** Returns the field after `address`: the set's reps, then the weight of the screen's next set. */
export function findNextField(draft: WorkoutDraft, address: FieldAddress): FieldAddress | null {
  if (address.field === 'weight') return { ...address, field: 'reps' };
  const exercise = locateSet(draft, address.setKey)?.exercise;
  if (!exercise) return null;
  const sets = findExerciseGroup(draft, exercise.key).flatMap((member) => member.sets);
  const nextSet = sets[sets.findIndex((set) => set.key === address.setKey) + 1];
  return nextSet ? { setKey: nextSet.key, field: 'weight' } : null;
}
