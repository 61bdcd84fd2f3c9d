import { AccountStorage } from '../persistence/AccountStorage';
import { selectUserId } from '../session/selectors';
import { attemptWrite } from '../storageStatus/thunks';
import type { AppThunk } from '../types';
import { createPendingEntry } from './entries';
import { queueUpdated, sequencesReserved } from './queueSlice';
import type { Operation, QueueEntry, QueueUpdate } from './types';

export type NewOperation = Omit<Operation, 'id'>;

/** Gives each of `operations` an id and the next sequence number, without saving it. */
export function createEntries(operations: NewOperation[]): AppThunk<QueueEntry[]> {
  return (dispatch, getState, { createId }) => {
    const { nextSequence } = getState().queue;
    dispatch(sequencesReserved({ count: operations.length }));
    return operations.map((operation, index) =>
      createPendingEntry(nextSequence + index, { ...operation, id: createId() }),
    );
  };
}

/** Writes `update` to storage and only then shows it. Resolves to false when the write failed. */
export function saveQueueUpdate(update: QueueUpdate): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { storage }) => {
    const userId = selectUserId(getState());
    if (userId === null) return false;
    const accountStorage = new AccountStorage(storage, userId);
    const isSaved = await dispatch(
      attemptWrite(async () => {
        await accountStorage.writeEntries(update.updatedEntries);
        await accountStorage.removeEntries(update.removedEntries);
      }),
    );
    if (isSaved && selectUserId(getState()) === userId) dispatch(queueUpdated(update));
    return isSaved;
  };
}

export function enqueueOperations(operations: NewOperation[]): AppThunk<Promise<boolean>> {
  return (dispatch) => {
    const updatedEntries = dispatch(createEntries(operations));
    return dispatch(saveQueueUpdate({ updatedEntries, removedEntries: [] }));
  };
}
