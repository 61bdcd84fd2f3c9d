import { CrewMembersScreen } from './screens/CrewMembersScreen';
import { CrewScreen } from './screens/CrewScreen';
import { SharedWorkoutScreen } from './screens/SharedWorkoutScreen';

export { AddCrewSheet, type AddCrewStep } from './components/AddCrewSheet';
export { CrewsSection } from './components/CrewsSection';
export { TrainingNowBadge } from './components/TrainingNowBadge';
export { useCrewTexts } from './hooks/useCrewTexts';

export const crewsScreens = {
  Crew: { component: CrewScreen },
  CrewMembers: { component: CrewMembersScreen },
  SharedWorkout: { component: SharedWorkoutScreen },
};
