import { api } from '../../api/api.generated';
import { selectToday } from '../clock/clockSlice';
import { tokenRenewed } from '../session/sessionSlice';
import { writeAccount } from '../session/storedAccount';
import type { AppThunk } from '../types';
import type { SyncContext } from './exchangeRows';

/** Replaces the token once a day, so that a lifter who keeps using the app stays signed in. */
export function renewToken({ pause }: SyncContext): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const { account } = getState().session;
    const today = selectToday(getState());
    if (account === null || account.tokenDate === today) return;

    const request = dispatch(api.endpoints.refreshSession.initiate(undefined, { track: false }));
    const { token } = await pause(request.unwrap());
    const renewedAccount = { ...account, token, tokenDate: today };
    await pause(writeAccount(services.secureStorage, renewedAccount));
    dispatch(tokenRenewed(renewedAccount));
  };
}
