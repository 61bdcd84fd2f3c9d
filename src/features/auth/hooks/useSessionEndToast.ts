import {
  type Action,
  addListener,
  type Dispatch,
  type UnsubscribeListener,
} from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { tokenRefused } from '../../../api/baseApi';
import { useToast } from '../../../components/common/overlays/ToastProvider';

/** The listener middleware answers `addListener` with a function that removes the listener. */
type ListenerDispatch = ((action: Action<'listenerMiddleware/add'>) => UnsubscribeListener) &
  Dispatch;

/** Tells the user why a refused token has just returned them to Sign-in. */
export function useSessionEndToast(): void {
  const { t } = useTranslation();
  const dispatch = useDispatch<ListenerDispatch>();
  const showToast = useToast();

  useEffect(() => {
    const removeListener = dispatch(
      addListener({
        actionCreator: tokenRefused,
        effect: ({ payload }) => {
          if (payload.code === 'account_deleted') showToast({ message: t('account.delete.done') });
          else showToast({ message: t('auth.sessionExpired'), isError: true });
        },
      }),
    );
    return () => removeListener();
  }, [dispatch, showToast, t]);
}
