import { SyncStatusScreen } from './screens/SyncStatusScreen';

export { StorageErrorBanner } from './components/StorageErrorBanner';
export { SyncIndicator } from './components/SyncIndicator';

export const syncScreens = {
  SyncStatus: { component: SyncStatusScreen },
};
