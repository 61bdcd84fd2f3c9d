import { draftRestored } from '../activeWorkout/activeWorkoutSlice';
import { findCachedRow } from '../cache/partitions';
import { AccountStorage } from '../persistence/AccountStorage';
import { buildPartitionKey } from '../persistence/keys';
import { readAccountData } from '../persistence/readAccountData';
import type { AccountData } from '../persistence/readAccountData';
import { attemptWrite } from '../storageStatus/thunks';
import type { AppThunk } from '../types';
import { accountLoaded } from './actions';
import { selectUserId } from './selectors';
import { loadFailed, loadStarted } from './sessionSlice';
import type { Account } from './storedAccount';

function isWorkoutFinished({ partitions, queueEntries }: AccountData, workoutId: string): boolean {
  return (
    queueEntries.some(
      ({ operation }) => operation.entity === 'workout' && operation.rowId === workoutId,
    ) || findCachedRow(partitions, { entity: 'workout', rowId: workoutId }) !== undefined
  );
}

/**
 * Reads `account`'s data into the store. With some keys unreadable the app still opens, so that
 * the user can train. It cannot open without the profile, which onboarding would replace.
 */
export function loadAccount(account: Account): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const { userId } = account;
    dispatch(loadStarted(account));
    const data = await readAccountData(storage, userId).catch(() => null);
    if (selectUserId(getState()) !== userId) return;
    if (
      data === null ||
      data.unreadableKeys.includes(buildPartitionKey(userId, 'profile', 'all'))
    ) {
      dispatch(loadFailed());
      return;
    }

    // A kill between saving a workout and clearing its draft leaves both.
    const finishedDrafts = data.drafts.filter((draft) => isWorkoutFinished(data, draft.id));
    const [activeDraft] = data.drafts
      .filter((draft) => !finishedDrafts.includes(draft))
      .sort((left, right) => right.startedAtMs - left.startedAtMs);
    if (activeDraft && !getState().activeWorkout.draft) dispatch(draftRestored(activeDraft));
    dispatch(accountLoaded(data));

    const accountStorage = new AccountStorage(storage, userId);
    for (const { id } of finishedDrafts)
      await dispatch(attemptWrite(() => accountStorage.removeDraft(id)));
  };
}
