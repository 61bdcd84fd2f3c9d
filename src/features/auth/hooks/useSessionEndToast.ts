import { addListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { tokenRefused } from '../../../api/baseApi';
import { useToast } from '../../../components/common/overlays/ToastProvider';
import { useAppDispatch } from '../../../store/hooks';

/** Tells the user why a refused token has just returned them to Sign-in. */
export function useSessionEndToast(): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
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
