import { tokenRefused } from '../../api/baseApi';
import type { AppStartListening } from '../types';
import { closeSession, eraseAccountData } from './thunks';

export function registerSessionListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: tokenRefused,
    effect: ({ payload }, { dispatch }) =>
      dispatch(payload.code === 'account_deleted' ? eraseAccountData() : closeSession()),
  });
}
