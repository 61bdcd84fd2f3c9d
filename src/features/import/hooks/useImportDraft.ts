import { useMemo, useState } from 'react';

import { matchExercises } from '../../../domain/import/matchExercises';
import {
  findNewWorkouts,
  listSources,
  planImport,
  type ImportPlan,
} from '../../../domain/import/planImport';
import type {
  ExerciseChoice,
  ExerciseMatch,
  ParsedFile,
  ParsedWorkout,
} from '../../../domain/import/types';
import { useServices } from '../../../services/ServicesContext';
import { selectExercisesById } from '../../../store/exercises/selectors';
import { useAppSelector } from '../../../store/hooks';
import { selectCustomExercises, selectWorkouts } from '../../../store/rows/selectors';
import { useExerciseName } from '../../exercises';

export interface ReviewItem extends ExerciseMatch {
  /** The user's choice, or else what was matched or proposed. */
  choice: ExerciseChoice;
}

export interface ImportDraft {
  /** The file's workouts that the account does not hold yet. */
  workouts: ParsedWorkout[];
  items: ReviewItem[];
  setChoice(sourceKey: string, choice: ExerciseChoice): void;
  createPlan(): ImportPlan;
}

/** Holds what importing `parsed` would add, and the user's choices for its exercises. */
export function useImportDraft(parsed: ParsedFile): ImportDraft {
  const { createId } = useServices();
  const getExerciseName = useExerciseName();
  const existingWorkouts = useAppSelector(selectWorkouts);
  const customExercises = useAppSelector(selectCustomExercises);
  const exercisesById = useAppSelector(selectExercisesById);
  const [choicesByKey, setChoicesByKey] = useState(new Map<string, ExerciseChoice>());

  const workouts = useMemo(
    () => findNewWorkouts(parsed.workouts, existingWorkouts),
    [parsed, existingWorkouts],
  );
  const matches = useMemo(
    () => matchExercises(listSources(workouts), customExercises, getExerciseName),
    [workouts, customExercises, getExerciseName],
  );
  const items = matches.map((match) => ({
    ...match,
    choice: choicesByKey.get(match.source.key) ?? match,
  }));

  return {
    workouts,
    items,
    setChoice: (sourceKey, choice) => setChoicesByKey(new Map(choicesByKey).set(sourceKey, choice)),
    createPlan() {
      const choices = new Map(items.map(({ source, choice }) => [source.key, choice]));
      return planImport(workouts, choices, exercisesById, createId);
    },
  };
}
