import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components/common/overlays/ToastProvider';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { heartsSeen, selectUnseenHeartCount } from '../../../store/realtime/realtimeSlice';

/** Announces newly received hearts while the screen is focused, which clears their badge. */
export function useHeartAnnouncement(): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isFocused = useIsFocused();
  const count = useAppSelector(selectUnseenHeartCount);

  useEffect(() => {
    if (!isFocused || count === 0) return;
    showToast({ message: t('social.heart.received', { count }) });
    dispatch(heartsSeen());
  }, [isFocused, count, showToast, dispatch, t]);
}
