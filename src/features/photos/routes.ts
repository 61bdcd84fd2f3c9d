export type PhotosRoutes = {
  Photos: undefined;
  Photo: { photoId: string };
  PhotoComparison: undefined;
};
