export type AnalyticsRoutes = {
  ExerciseDetail: { exerciseId: string };
};
