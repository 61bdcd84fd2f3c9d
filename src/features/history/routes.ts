export type HistoryRoutes = {
  WorkoutDetail: { workoutId: string };
};
