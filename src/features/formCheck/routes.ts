export type FormCheckRoutes = {
  FormChecks: undefined;
};
