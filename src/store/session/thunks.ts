import { api } from '../../api/api.generated';
import type { AuthSession } from '../../api/api.generated';
import { toLocalDate } from '../../domain/dates';
import { AccountStorage } from '../persistence/AccountStorage';
import { attemptWrite } from '../storageStatus/thunks';
import { appActivityChanged, deviceConnectionChanged } from '../sync/connectionSlice';
import { selectIsOnline } from '../sync/selectors';
import { syncNow } from '../sync/thunks';
import type { AppThunk } from '../types';
import { sessionClosed } from './actions';
import { loadAccount } from './loadAccount';
import { selectUserId } from './selectors';
import { loadFailed } from './sessionSlice';
import { readAccount, removeAccount, writeAccount } from './storedAccount';

/** Subscribes to the device's state and opens the stored account, if there is one. */
export function startApp(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { network, appState }) => {
    network.subscribe((isConnected) => dispatch(deviceConnectionChanged(isConnected)));
    appState.subscribe((isActive) => dispatch(appActivityChanged(isActive)));
    return dispatch(retryLoad());
  };
}

/** Reads the signed-in account from storage again. */
export function retryLoad(): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    let account = getState().session.account;
    try {
      account ??= await readAccount(services.secureStorage);
    } catch {
      dispatch(loadFailed());
      return;
    }
    if (account) await dispatch(loadAccount(account));
    else dispatch(sessionClosed());
  };
}

export function openSession({ token, userId, email }: AuthSession): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const account = { userId, email, token, tokenDate: toLocalDate(Date.now()) };
    await dispatch(attemptWrite(() => writeAccount(services.secureStorage, account)));
    await dispatch(loadAccount(account));
  };
}

/** Returns the signed-in account's storage, which stays usable after its session has closed. */
function getAccountStorage(): AppThunk<AccountStorage | null> {
  return (_dispatch, getState, { storage }) => {
    const userId = selectUserId(getState());
    return userId === null ? null : new AccountStorage(storage, userId);
  };
}

/** Forgets the token and resets the store, then runs `removeStoredData`. */
export function closeSession(
  removeStoredData?: () => Promise<void> | undefined,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    dispatch(sessionClosed());
    // This also aborts the requests in flight.
    dispatch(api.util.resetApiState());
    await dispatch(
      attemptWrite(() => removeAccount(services.secureStorage).finally(removeStoredData)),
    );
  };
}

/** Signs out, online or not. Unsynced operations and the active workout wait for this account. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // A 401 to either request closes the session before the cache is cleared.
    const accountStorage = dispatch(getAccountStorage());
    await dispatch(syncNow());
    if (selectUserId(getState()) !== null && selectIsOnline(getState())) {
      await dispatch(api.endpoints.logOut.initiate(undefined, { track: false }));
    }
    await dispatch(closeSession(() => accountStorage?.clearCache()));
  };
}

/** Signs out and removes everything that the phone stores for a deleted account. */
export function eraseAccountData(): AppThunk<Promise<void>> {
  return (dispatch) => {
    const accountStorage = dispatch(getAccountStorage());
    return dispatch(closeSession(() => accountStorage?.clearAll()));
  };
}

/** Removes the unreadable keys and the cache, which the next sync downloads again. */
export function discardUnreadableData(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const accountStorage = dispatch(getAccountStorage());
    if (accountStorage === null) return;
    const { unreadableKeys } = getState().storageStatus;
    await dispatch(
      attemptWrite(async () => {
        await accountStorage.clearCache();
        await accountStorage.removeKeys(unreadableKeys);
      }),
    );
    await dispatch(retryLoad());
  };
}
