import { noticeDismissed } from '../notices/noticesSlice';
import { selectUserId } from '../session/selectors';
import { selectHasUnreadableData } from '../storageStatus/storageStatusSlice';
import { attemptWrite } from '../storageStatus/thunks';
import type { AppListenerApi, AppStartListening } from '../types';
import { AccountStorage } from './AccountStorage';

const RETRY_DELAY_MS = 2_000;

/** Repeats `write` until it succeeds, the listener is cancelled or the account changes. */
async function writeUntilSaved(
  { dispatch, getState, delay, extra }: AppListenerApi,
  write: (accountStorage: AccountStorage) => Promise<void>,
): Promise<void> {
  const userId = selectUserId(getState());
  while (userId !== null && userId === selectUserId(getState())) {
    const accountStorage = new AccountStorage(extra.storage, userId);
    if (await dispatch(attemptWrite(() => write(accountStorage)))) return;
    await delay(RETRY_DELAY_MS);
  }
}

/** Stores the state that changes in memory first: the active workout and dismissed notices. */
export function registerPersistenceListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (_action, state, previous) =>
      state.activeWorkout.draft !== previous.activeWorkout.draft,
    effect: async (_action, listenerApi) => {
      // A retry of an older draft must not overwrite this one.
      listenerApi.cancelActiveListeners();
      const { draft } = listenerApi.getState().activeWorkout;
      if (draft) await writeUntilSaved(listenerApi, (storage) => storage.writeDraft(draft));
    },
  });

  startListening({
    predicate: (_action, state, previous) =>
      state.activeWorkout.draft?.id !== previous.activeWorkout.draft?.id,
    effect: async (_action, listenerApi) => {
      const { draft } = listenerApi.getOriginalState().activeWorkout;
      if (draft) await writeUntilSaved(listenerApi, (storage) => storage.removeDraft(draft.id));
    },
  });

  startListening({
    // The stored notices may be among the unreadable keys, which nothing overwrites.
    predicate: (action, state) => noticeDismissed.match(action) && !selectHasUnreadableData(state),
    effect: (_action, listenerApi) =>
      writeUntilSaved(listenerApi, (storage) =>
        storage.writeNotices(listenerApi.getState().notices.dismissedIds),
      ),
  });
}
