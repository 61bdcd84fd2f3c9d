import { BodyEntryFormScreen } from './screens/BodyEntryFormScreen';
import { BodyLogScreen } from './screens/BodyLogScreen';

export const bodyScreens = {
  BodyLog: { component: BodyLogScreen },
  BodyEntryForm: { component: BodyEntryFormScreen, options: { animation: 'slide_from_bottom' } },
} as const;
