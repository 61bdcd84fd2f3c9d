import { api } from '../../api/api.generated';
import { getErrorCode } from '../../api/errors';
import { checkpointSaved } from '../cache/cacheSlice';
import { selectToday } from '../clock/clockSlice';
import { isUserData } from '../queue/entries';
import { selectProfile } from '../rows/selectors';
import { selectStatsUpload } from '../stats/selectors';
import type { AppThunk } from '../types';
import type { SyncContext } from './exchangeRows';
import { syncRequested } from './syncSlice';

/** Uploads the statistics when the phone's rows equal the server's and their inputs have changed. */
export function uploadStats({ accountStorage, pause }: SyncContext): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    const { cursor } = state.cache.checkpoint;
    if (cursor === null || selectProfile(state) === null || state.queue.entries.some(isUserData))
      return;
    const statsUploadKey = [cursor.epoch, cursor.version, selectToday(state)].join('/');
    if (statsUploadKey === state.cache.checkpoint.statsUploadKey) return;

    const statsUpload = { ...selectStatsUpload(state), cursor };
    const { error } = await pause(
      dispatch(api.endpoints.replaceStats.initiate({ statsUpload }, { track: false })),
    );
    if (error) {
      if (getErrorCode(error) !== 'stale_cursor') throw error;
      dispatch(syncRequested());
      return;
    }

    const checkpoint = { ...state.cache.checkpoint, statsUploadKey };
    await pause(accountStorage.writeCheckpoint(checkpoint));
    dispatch(checkpointSaved(checkpoint));
  };
}
