export type CrewsRoutes = {
  Crew: { crewId: string };
  CrewMembers: { crewId: string };
  SharedWorkout: { workoutId: string };
};
