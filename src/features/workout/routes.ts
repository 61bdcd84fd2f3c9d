import type { DraftKind } from '../../store/activeWorkout/selectors';

export type WorkoutRoutes = {
  ActiveWorkout: undefined;
  /** Without `workoutId`, the editor enters a workout for a past date. */
  EditWorkout: { workoutId?: string };
  WorkoutExercise: { draftKind: DraftKind; exerciseKey: number };
  WorkoutSummary: { workoutId: string };
  TrainingSettings: undefined;
};
