import { RoutineEditorScreen } from './screens/RoutineEditorScreen';
import { StarterProgramsScreen } from './screens/StarterProgramsScreen';

export { RoutineList } from './components/RoutineList';

export const routinesScreens = {
  RoutineEditor: { component: RoutineEditorScreen },
  StarterPrograms: { component: StarterProgramsScreen },
};
