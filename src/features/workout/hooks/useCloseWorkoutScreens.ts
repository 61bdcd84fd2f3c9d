import { CommonActions, useNavigation } from '@react-navigation/native';

/** Returns a function that goes back to the tabs, through the summary of `finishedWorkoutId`. */
export function useCloseWorkoutScreens(): (finishedWorkoutId?: string) => void {
  const navigation = useNavigation();
  return (finishedWorkoutId) =>
    navigation.dispatch((state) => {
      const summaryRoutes = finishedWorkoutId
        ? [{ name: 'WorkoutSummary', params: { workoutId: finishedWorkoutId } }]
        : [];
      const routes = [...state.routes.slice(0, 1), ...summaryRoutes];
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
}
