import type { Exercise, MuscleGroup, SetEntry, WorkoutSession } from '../types';
import { findEquipment } from './exerciseAttributes';
import { toTerms } from './exerciseTerms';
import type {
  ExerciseChoice,
  ParsedSet,
  ParsedWorkout,
  SourceExercise,
  SourceUsage,
} from './types';

/** The rows to save, exercises first. */
export interface ImportPlan {
  importId: string;
  exercises: Exercise[];
  workouts: WorkoutSession[];
}

/** Returns the `workouts` that the account does not hold yet, whether imported or logged in the app. */
export function findNewWorkouts(
  workouts: readonly ParsedWorkout[],
  existingWorkouts: readonly WorkoutSession[],
): ParsedWorkout[] {
  const importKeys = new Set(existingWorkouts.map(({ importKey }) => importKey));
  const loggedStartsMs = new Set(
    existingWorkouts
      .filter(({ importKey }) => importKey === null)
      .map(({ startedAtMs }) => startedAtMs),
  );
  return workouts.filter(
    ({ importKey, startedAtMs }) => !importKeys.has(importKey) && !loggedStartsMs.has(startedAtMs),
  );
}

/** Lists the exercises of `workouts`, the one with the most sets first. */
export function listSources(workouts: readonly ParsedWorkout[]): SourceUsage[] {
  const usagesByKey = new Map<string, SourceUsage>();
  for (const { source, sets } of workouts.flatMap(({ exercises }) => exercises)) {
    const setCount = (usagesByKey.get(source.key)?.setCount ?? 0) + sets.length;
    usagesByKey.set(source.key, { source, setCount });
  }
  return [...usagesByKey.values()].sort((left, right) => right.setCount - left.setCount);
}

function createCustomExercise(
  id: string,
  source: SourceExercise,
  muscleGroup: MuscleGroup,
): Exercise {
  return {
    id,
    name: source.name,
    muscleGroup,
    equipment: source.equipment ?? findEquipment(source.name) ?? 'other',
    trackedLift: source.trackedLift,
    isAssisted: source.isAssisted ?? toTerms(source.name).includes('assisted'),
    isCustom: true,
    isArchived: false,
    mergedIntoId: null,
  };
}

function toSetEntry(set: ParsedSet, isAssisted: boolean): SetEntry {
  return {
    reps: set.reps,
    weightKg: isAssisted ? 0 : set.weightKg,
    assistanceKg: isAssisted ? set.weightKg : 0,
    enteredUnit: set.enteredUnit,
    isWarmup: set.isWarmup,
    rpe: set.rpe,
  };
}

/** Builds the rows for `workouts`. `choices` has an entry for the key of each of their sources. */
export function planImport(
  workouts: readonly ParsedWorkout[],
  choices: ReadonlyMap<string, ExerciseChoice>,
  exercisesById: ReadonlyMap<string, Exercise>,
  createId: () => string,
): ImportPlan {
  const importId = createId();
  const exercisesToSave = new Map<string, Exercise>();
  const exercisesBySourceKey = new Map<string, Exercise>();

  function resolveExercise(source: SourceExercise): Exercise {
    const resolved = exercisesBySourceKey.get(source.key);
    if (resolved) return resolved;
    const choice = choices.get(source.key);
    if (choice === undefined) throw new Error(`choices has no entry for "${source.name}"`);
    const existing = exercisesById.get(choice.exerciseId ?? '');
    const exercise = existing ?? createCustomExercise(createId(), source, choice.muscleGroup);
    // Undoing an import archives its exercises, and importing again restores them.
    if (!existing || existing.isArchived) {
      exercisesToSave.set(exercise.id, { ...exercise, isArchived: false });
    }
    exercisesBySourceKey.set(source.key, exercise);
    return exercise;
  }

  const sessions = workouts.map(({ sets: _allSets, exercises, ...fields }) => ({
    ...fields,
    id: createId(),
    routineId: null,
    importId,
    exercises: exercises.map(({ source, notes, supersetGroup, sets }) => {
      const { id: exerciseId, isAssisted } = resolveExercise(source);
      return {
        exerciseId,
        notes,
        supersetGroup,
        sets: sets.map((set) => toSetEntry(set, isAssisted)),
      };
    }),
  }));
  return { importId, exercises: [...exercisesToSave.values()], workouts: sessions };
}
