import { ExerciseDetailScreen } from './screens/ExerciseDetailScreen';

export { RecordRow } from './components/RecordRow';
export { AnalyticsScreen } from './screens/AnalyticsScreen';

export const analyticsScreens = {
  ExerciseDetail: { component: ExerciseDetailScreen },
};
