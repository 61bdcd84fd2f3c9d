import { calculateReadiness, type RecoveryInput } from '../../domain/readiness';
import { selectToday } from '../clock/clockSlice';
import { saveRow } from '../rows/thunks';
import { selectUserId } from '../session/selectors';
import type { AppThunk } from '../types';

/** Creates or replaces today's check-in. Resolves to false when storage failed. */
export function saveTodayCheckin(input: RecoveryInput): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const date = selectToday(getState());
    const id = `${selectUserId(getState())}:${date}`;
    const readiness = calculateReadiness(input);
    return dispatch(saveRow('recoveryCheckin', { ...input, id, date, readiness }));
  };
}
