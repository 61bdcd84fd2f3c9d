import { ExerciseLibraryScreen } from './screens/ExerciseLibraryScreen';

export { ExercisePicker } from './components/ExercisePicker';
export { useExerciseName } from './hooks/useExerciseName';

export const exercisesScreens = {
  ExerciseLibrary: { component: ExerciseLibraryScreen },
};
