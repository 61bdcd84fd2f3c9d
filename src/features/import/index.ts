import { ImportScreen } from './screens/ImportScreen';

export const importScreens = {
  Import: { component: ImportScreen },
};
