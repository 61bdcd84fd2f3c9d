export type RoutinesRoutes = {
  /** Edits `routineId`, or a new routine that starts empty or from the workout `sourceWorkoutId`. */
  RoutineEditor: { routineId?: string; sourceWorkoutId?: string } | undefined;
  StarterPrograms: undefined;
};
