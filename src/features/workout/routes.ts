export type WorkoutRoutes = {
  ActiveWorkout: undefined;
  EditWorkout: { workoutId: string };
  WorkoutSummary: { workoutId: string };
  TrainingSettings: undefined;
};
