import { FormCheckScreen } from './screens/FormCheckScreen';
import { FormChecksScreen } from './screens/FormChecksScreen';
import { NewFormCheckScreen } from './screens/NewFormCheckScreen';

export const formCheckScreens = {
  FormChecks: { component: FormChecksScreen },
  NewFormCheck: { component: NewFormCheckScreen },
  FormCheck: { component: FormCheckScreen },
};
