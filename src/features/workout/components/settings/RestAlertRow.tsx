import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../../components/common/ListCard';
import { ListRow } from '../../../../components/common/ListRow';
import { useServices } from '../../../../services/ServicesContext';
import { useAlertPermission } from '../../hooks/useAlertPermission';
import { RestAlertSheet } from '../rest/RestAlertSheet';

/** Offers the next permission that rest alerts need: notifications, then exact alarms. */
export function RestAlertRow(): ReactElement | null {
  const { t } = useTranslation();
  const { notifications, openSystemSettings } = useServices();
  const permission = useAlertPermission();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (permission.status === null) return null;

  if (permission.status === 'granted') {
    if (!notifications.isExactTimingOptIn) return null;
    return (
      <ListCard>
        <ListRow
          icon="alarm"
          title={t('workout.rest.exactAlertTitle')}
          subtitle={t('workout.rest.exactAlertHint')}
          onPress={openSystemSettings}
        />
      </ListCard>
    );
  }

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
