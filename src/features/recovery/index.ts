import { RecoveryScreen } from './screens/RecoveryScreen';

export { ReadinessSummary } from './components/ReadinessSummary';

export const recoveryScreens = {
  Recovery: { component: RecoveryScreen },
};
