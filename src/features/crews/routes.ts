export type CrewsRoutes = {
  Crew: { crewId: string };
};
