import { ActiveWorkoutScreen } from './screens/ActiveWorkoutScreen';
import { EditWorkoutScreen } from './screens/EditWorkoutScreen';
import { TrainingSettingsScreen } from './screens/TrainingSettingsScreen';
import { WorkoutExerciseScreen } from './screens/WorkoutExerciseScreen';
import { WorkoutSummaryScreen } from './screens/WorkoutSummaryScreen';

export { ActiveWorkoutBar } from './components/ActiveWorkoutBar';
export { NoteSheet } from './components/NoteSheet';
export { WorkoutRecap } from './components/recap/WorkoutRecap';
export { useReorderGesture, useReorderHandle } from './hooks/useReorderHandle';
export { useStartWorkout } from './hooks/useStartWorkout';

export const workoutScreens = {
  ActiveWorkout: { component: ActiveWorkoutScreen, options: { animation: 'slide_from_bottom' } },
  EditWorkout: { component: EditWorkoutScreen, options: { animation: 'slide_from_bottom' } },
  WorkoutExercise: { component: WorkoutExerciseScreen },
  WorkoutSummary: { component: WorkoutSummaryScreen, options: { animation: 'fade' } },
  TrainingSettings: { component: TrainingSettingsScreen },
} as const;
