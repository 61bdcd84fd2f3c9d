export type PhotosRoutes = {
  Photos: undefined;
};
