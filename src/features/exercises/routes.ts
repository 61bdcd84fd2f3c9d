export type ExercisesRoutes = {
  ExerciseLibrary: undefined;
};
