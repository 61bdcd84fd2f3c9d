export type AccountRoutes = {
  Account: undefined;
  Privacy: undefined;
};
