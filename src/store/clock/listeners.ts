import { isAnyOf } from '@reduxjs/toolkit';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';

import { toLocalDate } from '../../domain/dates';
import { accountLoaded, sessionClosed } from '../session/actions';
import { selectUserId } from '../session/selectors';
import { appActivityChanged } from '../sync/connectionSlice';
import type { AppStartListening } from '../types';
import { selectToday, todayChanged } from './clockSlice';

/** Updates the date at midnight, and on return to the foreground since timers pause in between. */
export function registerClockListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(accountLoaded, appActivityChanged, sessionClosed),
    effect: async (_action, { cancelActiveListeners, delay, dispatch, getState }) => {
      cancelActiveListeners();
      while (selectUserId(getState()) !== null) {
        const today = toLocalDate(Date.now());
        if (today !== selectToday(getState())) dispatch(todayChanged(today));
        await delay(startOfTomorrow().getTime() - Date.now());
      }
    },
  });
}
