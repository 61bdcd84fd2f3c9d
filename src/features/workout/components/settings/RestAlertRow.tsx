import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../../components/common/ListCard';
import { ListRow } from '../../../../components/common/ListRow';
import { useAlertPermission } from '../../hooks/useAlertPermission';
import { RestAlertSheet } from '../rest/RestAlertSheet';

/** Shown only while rest alerts lack permission. */
export function RestAlertRow(): ReactElement | null {
  const { t } = useTranslation();
  const permission = useAlertPermission();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (permission.status === null || permission.status === 'granted') return null;

  return (
    <>
      <ListCard>
        <ListRow
          icon="bell-outline"
          title={t('workout.rest.alertTitle')}
          onPress={() => setIsSheetVisible(true)}
        />
      </ListCard>
      {isSheetVisible && (
        <RestAlertSheet permission={permission} onClose={() => setIsSheetVisible(false)} />
      )}
    </>
  );
}
