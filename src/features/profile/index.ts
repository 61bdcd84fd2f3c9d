import { PersonalRecordsScreen } from './screens/PersonalRecordsScreen';

export { ProfileScreen } from './screens/ProfileScreen';

export const profileScreens = {
  PersonalRecords: { component: PersonalRecordsScreen },
};
