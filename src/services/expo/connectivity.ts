import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import type { AppStateService, NetworkService } from '../connectivity';

/** An unknown state counts as connected, so that a request decides. */
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const network: NetworkService = {
  subscribe(listener) {
    let isInitialStateNeeded = true;
    const subscription = addNetworkStateListener((state) => {
      isInitialStateNeeded = false;
      listener(isConnected(state));
    });
    void getNetworkStateAsync()
      .then(isConnected, () => true)
      .then((isInitiallyConnected) => {
        if (isInitialStateNeeded) listener(isInitiallyConnected);
      });
    return () => {
      isInitialStateNeeded = false;
      subscription.remove();
    };
  },
};

export const appState: AppStateService = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) => {
      // iOS reports `inactive` under a system prompt, while the app is still visible.
      if (status !== 'inactive') listener(status === 'active');
    });
    return () => subscription.remove();
  },
};
