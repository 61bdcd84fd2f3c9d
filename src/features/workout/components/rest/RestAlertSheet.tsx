import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionSheet } from '../../../../components/common/overlays/PermissionSheet';
import type { AlertPermission } from '../../hooks/useAlertPermission';

interface RestAlertSheetProps {
  permission: AlertPermission;
  onClose: () => void;
}

export function RestAlertSheet({ permission, onClose }: RestAlertSheetProps): ReactElement {
  const { t } = useTranslation();
  const isDenied = permission.status === 'denied';
  return (
    <PermissionSheet
      isVisible
      onClose={onClose}
      icon="bell-ring-outline"
      title={t('workout.rest.alertTitle')}
      message={t(isDenied ? 'workout.rest.alertDenied' : 'workout.rest.alertReason')}
      action={{
        label: t(isDenied ? 'common.openSettings' : 'workout.rest.alertAllow'),
        onPress: () => {
          onClose();
          void permission.request();
        },
      }}
    />
  );
}
