export type RecoveryRoutes = {
  Recovery: undefined;
};
