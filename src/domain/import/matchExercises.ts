import { CATALOG_EXERCISES } from '../exercises/catalog';
import { buildMergeTargets } from '../mergedExercises';
import type { Exercise, MuscleGroup } from '../types';
import { BARBELL_LIFT_NAMES, EXERCISE_ALIASES } from './exerciseAliases';
import { findEquipment, findMovementMuscleGroup, findMuscleGroup } from './exerciseAttributes';
import { toSignature, toTerms } from './exerciseTerms';
import type { ExerciseMatch, SourceExercise, SourceUsage } from './types';
import { indexByName } from './words';

const CATALOG_BY_ID = new Map(CATALOG_EXERCISES.map((exercise) => [exercise.id, exercise]));
const DEFAULT_MUSCLE_GROUP: MuscleGroup = 'core';

/** Later entries win: a catalog name over an alias, and an alias over an id such as `leg_press`. */
function indexCatalog(getDisplayName: (exerciseId: string) => string): Map<string, string> {
  return new Map([
    ...CATALOG_EXERCISES.map(({ id }) => [toSignature(getDisplayName(id)), id] as const),
    ...CATALOG_EXERCISES.map(({ id }) => [toSignature(id), id] as const),
    ...CATALOG_EXERCISES.map(
      ({ id, equipment }) => [toSignature(`${id} ${equipment}`), id] as const,
    ),
    ...CATALOG_EXERCISES.filter(({ equipment }) => equipment === 'bodyweight').map(
      ({ id }) => [toSignature(`${id} weighted`), id] as const,
    ),
    ...indexByName(BARBELL_LIFT_NAMES, toSignature),
    ...indexByName(BARBELL_LIFT_NAMES, (name) => toSignature(`${name} barbell`)),
    ...indexByName(EXERCISE_ALIASES, toSignature),
    ...CATALOG_EXERCISES.map(({ id, name }) => [toSignature(name), id] as const),
  ]);
}

function findCatalogId(source: SourceExercise, idsBySignature: Map<string, string>): string | null {
  const idByName = idsBySignature.get(toSignature(source.name));
  if (source.equipment === null) return idByName ?? null;
  const idWithEquipment = idsBySignature.get(toSignature(`${source.name} ${source.equipment}`));
  // A "Squat" whose equipment column says Dumbbell is a variant.
  const isVariant =
    CATALOG_BY_ID.get(idByName ?? '')?.trackedLift && source.equipment !== 'barbell';
  return idWithEquipment ?? (isVariant ? null : (idByName ?? null));
}

/** Returns the exercise with the longest name that `source`'s name contains, on the same equipment. */
function findSimilarExercise(
  source: SourceExercise,
  idsBySignature: Map<string, string>,
): Exercise | null {
  const terms = toTerms(`${source.name} ${source.equipment ?? ''}`);
  const equipment = source.equipment ?? findEquipment(source.name);
  let best: { exercise: Exercise; termCount: number } | null = null;
  for (const [signature, id] of idsBySignature) {
    const candidateTerms = signature.split(' ');
    const exercise = CATALOG_BY_ID.get(id);
    const isCandidate =
      exercise !== undefined &&
      (equipment === null || exercise.equipment === equipment) &&
      candidateTerms.every((term) => terms.includes(term));
    if (isCandidate && candidateTerms.length > (best?.termCount ?? 0)) {
      best = { exercise, termCount: candidateTerms.length };
    }
  }
  return best?.exercise ?? null;
}

function findCustomExercise(
  source: SourceExercise,
  customExercises: readonly Exercise[],
): Exercise | undefined {
  const name = source.name.toLowerCase();
  return (
    customExercises.find(({ id }) => id === source.id) ??
    customExercises.find(
      (exercise) =>
        exercise.name.toLowerCase() === name &&
        exercise.equipment === (source.equipment ?? exercise.equipment),
    )
  );
}

/**
 * Matches each of `usages` to the user's own exercises, then to the catalog. Every word of a name
 * must be accounted for, so that a variant never becomes a tracked lift.
 */
export function matchExercises(
  usages: readonly SourceUsage[],
  customExercises: readonly Exercise[],
  getDisplayName: (exerciseId: string) => string,
): ExerciseMatch[] {
  const idsBySignature = indexCatalog(getDisplayName);
  const mergeTargets = buildMergeTargets(customExercises);

  function findExerciseId(source: SourceExercise): string | null {
    if (source.id !== null && CATALOG_BY_ID.has(source.id)) return source.id;
    const custom = findCustomExercise(source, customExercises);
    if (custom) return mergeTargets.get(custom.id) ?? custom.id;
    // An exported custom exercise stays custom, even if the catalog has its name.
    return source.id === null ? findCatalogId(source, idsBySignature) : null;
  }

  return usages.map(({ source, setCount }) => {
    const exerciseId = findExerciseId(source);
    const similar = exerciseId === null ? findSimilarExercise(source, idsBySignature) : null;
    const muscleGroup =
      source.muscleGroup ??
      (CATALOG_BY_ID.get(exerciseId ?? '') ?? similar)?.muscleGroup ??
      findMuscleGroup(source.name) ??
      findMovementMuscleGroup(source.name) ??
      DEFAULT_MUSCLE_GROUP;
    return { source, setCount, exerciseId, muscleGroup, suggestedExerciseId: similar?.id ?? null };
  });
}
