export type FormCheckRoutes = {
  FormChecks: undefined;
  NewFormCheck: { exerciseId: string } | undefined;
  FormCheck: { formCheckId: string };
};
