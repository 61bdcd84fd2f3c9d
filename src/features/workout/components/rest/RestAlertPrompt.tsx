import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/common/Button';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import { noticeDismissed, selectIsNoticeDismissed } from '../../../../store/notices/noticesSlice';
import { useAlertPermission } from '../../hooks/useAlertPermission';
import { RestAlertSheet } from './RestAlertSheet';

const NOTICE_ID = 'restAlert';

/** Offers alerts above the running timer, so that the question never interrupts logging. */
export function RestAlertPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const permission = useAlertPermission();
  const isDismissed = useAppSelector((state) => selectIsNoticeDismissed(state, NOTICE_ID));
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (isDismissed || permission.status !== 'undetermined') return null;

  return (
    <>
      <Button
        label={t('workout.rest.alertTitle')}
        icon="bell-outline"
        variant="ghost"
        size="small"
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && (
        <RestAlertSheet
          permission={permission}
          onClose={() => dispatch(noticeDismissed(NOTICE_ID))}
        />
      )}
    </>
  );
}
