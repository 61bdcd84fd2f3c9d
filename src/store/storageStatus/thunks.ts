import type { AppThunk } from '../types';
import { selectHasWriteFailed, writeFailureChanged } from './storageStatusSlice';

/** Runs `write` and resolves to whether it succeeded. A failure shows until the next success. */
export function attemptWrite(write: () => Promise<void>): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const hasFailed = await write().then(
      () => false,
      () => true,
    );
    if (hasFailed !== selectHasWriteFailed(getState())) dispatch(writeFailureChanged(hasFailed));
    return !hasFailed;
  };
}
