import { WorkoutDetailScreen } from './screens/WorkoutDetailScreen';

export { WorkoutCard } from './components/WorkoutCard';
export { LogScreen } from './screens/LogScreen';

export const historyScreens = {
  WorkoutDetail: { component: WorkoutDetailScreen },
};
