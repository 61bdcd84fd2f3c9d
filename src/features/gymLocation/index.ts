import { GymLocationScreen } from './screens/GymLocationScreen';

export { GymLocationPicker } from './components/GymLocationPicker';

export const gymLocationScreens = {
  GymLocation: { component: GymLocationScreen },
};
