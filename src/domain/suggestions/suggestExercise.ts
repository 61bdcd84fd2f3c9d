import type { ExerciseSuggestion, SetSuggestion, SetValues } from '../draft/types';
import { createWeight, getSetValues } from '../draft/weights';
import { DEFAULT_SET_COUNT } from '../routines';
import type {
  Exercise,
  LocalDate,
  PlateInventory,
  RoutineExercise,
  SetEntry,
  TrainingPlan,
  WeightUnit,
  WorkoutSession,
} from '../types';
import { getWorkingSets, listPerformances, preferRoutine, type Performance } from './performances';
import { applyDeloadPlan, applyHardPlan } from './planAdjustments';
import { canProgress } from './progression';

export interface SuggestionContext {
  /** The workouts before the one being logged, oldest first. */
  workouts: readonly WorkoutSession[];
  exercisesById: ReadonlyMap<string, Exercise>;
  date: LocalDate;
  routineId: string | null;
  plan: TrainingPlan | null;
  unit: WeightUnit;
  inventory: PlateInventory;
}

/** A routine's exercise, or just the id of an exercise that the user adds during a workout. */
export type ExerciseRequest = Pick<RoutineExercise, 'exerciseId'> & Partial<RoutineExercise>;

function repeatSet(set: SetEntry): SetSuggestion {
  const values = getSetValues(set);
  return { isWarmup: set.isWarmup, suggested: values, previous: values };
}

/** Repeats the warm-ups of `last`, and cuts or extends its working sets to `setCount`. */
function suggestSets(
  last: Performance | undefined,
  setCount: number,
  initialValues: SetValues,
): SetSuggestion[] {
  const warmups = last?.sets.filter((set) => set.isWarmup).map(repeatSet) ?? [];
  const repeatedSets = last ? getWorkingSets(last).map(repeatSet) : [];
  const suggested = repeatedSets.at(-1)?.suggested ?? initialValues;
  const workingSets = Array.from(
    { length: setCount },
    (_, index) => repeatedSets[index] ?? { isWarmup: false, suggested, previous: null },
  );
  return [...warmups, ...workingSets];
}

/** `occurrenceIndex` counts how often the exercise occurs earlier in the same workout. */
export function suggestExercise(
  request: ExerciseRequest,
  occurrenceIndex: number,
  context: SuggestionContext,
): ExerciseSuggestion {
  const { plan, routineId, unit, inventory } = context;
  const exercise = context.exercisesById.get(request.exerciseId);
  const performances = listPerformances(context.workouts, request.exerciseId, occurrenceIndex);
  const [last] = preferRoutine(performances, routineId);
  const baseSetCount =
    request.setCount ?? ((last && getWorkingSets(last).length) || DEFAULT_SET_COUNT);

  let sets = suggestSets(last, baseSetCount, {
    weight:
      exercise?.equipment === 'bodyweight' && !exercise.isAssisted ? createWeight(0, unit) : null,
    reps: request.targetReps ?? null,
  });
  if (exercise && plan === 'deload') sets = applyDeloadPlan(sets, { exercise, unit, inventory });
  if (exercise && last && plan === 'hard' && canProgress(performances, routineId, context.date)) {
    sets = applyHardPlan(sets, { exercise, unit, inventory });
  }
  return {
    exerciseId: request.exerciseId,
    isAssisted: exercise?.isAssisted ?? false,
    notes: request.notes ?? '',
    supersetGroup: request.supersetGroup ?? null,
    baseSetCount,
    sets,
  };
}
