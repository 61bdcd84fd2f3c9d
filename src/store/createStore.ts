import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import type { Store } from '@reduxjs/toolkit';

import { baseApi } from '../api/baseApi';
import type { Services } from '../services/types';
import { registerClockListeners } from './clock/listeners';
import { registerPersistenceListeners } from './persistence/listeners';
import { registerRealtimeListeners } from './realtime/listeners';
import { rootReducer } from './rootReducer';
import { registerSessionListeners } from './session/listeners';
import { registerSyncListeners } from './sync/listeners';
import type { AppDispatch, RootState } from './types';

export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

export function createStore(services: Services, preloadedState?: Partial<RootState>): AppStore {
  const listenerMiddleware = createListenerMiddleware<RootState, AppDispatch, Services>({
    extra: services,
  });
  const { startListening } = listenerMiddleware;
  registerClockListeners(startListening);
  registerPersistenceListeners(startListening);
  registerRealtimeListeners(startListening);
  registerSessionListeners(startListening);
  registerSyncListeners(startListening);

  return configureStore({
    reducer: rootReducer,
    preloadedState,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk the whole history on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware.middleware)
        .concat(baseApi.middleware),
  });
}
