export type GymLocationRoutes = {
  GymLocation: undefined;
};
