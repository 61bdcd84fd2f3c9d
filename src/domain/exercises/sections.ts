import type { Exercise, MuscleGroup } from '../types';
import { searchExercises } from './search';

const MAX_RECENT_EXERCISE_COUNT = 12;

export type ExerciseSectionKind = 'results' | 'recent' | 'custom' | 'catalog' | 'archived';

export interface ExerciseSection {
  kind: ExerciseSectionKind;
  exercises: Exercise[];
}

export interface ExerciseListOptions {
  query: string;
  muscleGroup: MuscleGroup | 'all';
  /** Latest first. */
  recentIds: readonly string[];
  getDisplayName: (exerciseId: string) => string;
  languageCode: string;
}

function sortByName(exercises: readonly Exercise[], options: ExerciseListOptions): Exercise[] {
  const collator = new Intl.Collator(options.languageCode);
  return exercises
    .map((exercise) => ({ exercise, name: options.getDisplayName(exercise.id) }))
    .sort((left, right) => collator.compare(left.name, right.name))
    .map(({ exercise }) => exercise);
}

/** Returns the non-empty sections of an exercise list. Recently used exercises come first. */
export function buildExerciseSections(
  allExercises: readonly Exercise[],
  options: ExerciseListOptions,
): ExerciseSection[] {
  const { query, muscleGroup, recentIds, getDisplayName } = options;
  const exercises = allExercises.filter(
    (exercise) => muscleGroup === 'all' || exercise.muscleGroup === muscleGroup,
  );
  const recentExercises = recentIds.flatMap(
    (id) => exercises.find((exercise) => exercise.id === id && !exercise.isArchived) ?? [],
  );

  if (query.trim() !== '') {
    const candidates = [...new Set([...recentExercises, ...exercises])];
    const results = searchExercises(candidates, query, getDisplayName);
    return results.length === 0 ? [] : [{ kind: 'results', exercises: results }];
  }

  const sorted = sortByName(exercises, options);
  const sections: ExerciseSection[] = [
    { kind: 'recent', exercises: recentExercises.slice(0, MAX_RECENT_EXERCISE_COUNT) },
    { kind: 'custom', exercises: sorted.filter((item) => item.isCustom && !item.isArchived) },
    { kind: 'archived', exercises: sorted.filter((item) => item.isArchived) },
    { kind: 'catalog', exercises: sorted.filter((item) => !item.isCustom) },
  ];
  return sections.filter((section) => section.exercises.length > 0);
}
