import { PhotoComparisonScreen } from './screens/PhotoComparisonScreen';
import { PhotoScreen } from './screens/PhotoScreen';
import { PhotosScreen } from './screens/PhotosScreen';

export const photosScreens = {
  Photos: { component: PhotosScreen },
  Photo: { component: PhotoScreen },
  PhotoComparison: { component: PhotoComparisonScreen },
};
