import { AboutScreen } from './screens/AboutScreen';
import { PersonalDetailsScreen } from './screens/PersonalDetailsScreen';
import { SettingsScreen } from './screens/SettingsScreen';

export { ExperienceCards } from './components/ExperienceCards';
export { ModeCards } from './components/ModeCards';
export { ModeSheet } from './components/ModeSheet';
export { PersonalFields } from './components/PersonalFields';
export { WeeklyTargetRow } from './components/WeeklyTargetRow';
export {
  parsePersonalValues,
  type PersonalValues,
  usePersonalSchema,
} from './hooks/usePersonalSchema';
export { useUnitOptions } from './hooks/useUnitOptions';

export const settingsScreens = {
  Settings: { component: SettingsScreen },
  PersonalDetails: { component: PersonalDetailsScreen },
  About: { component: AboutScreen },
};
