export type ExportRoutes = {
  Export: undefined;
};
