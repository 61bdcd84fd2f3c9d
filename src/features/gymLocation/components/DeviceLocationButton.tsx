import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DevicePosition } from '../../../api/api.generated';
import { Button } from '../../../components/common/Button';
import { ListCard } from '../../../components/common/ListCard';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { PermissionSheet } from '../../../components/common/overlays/PermissionSheet';
import { colors } from '../../../constants/theme';
import { useServices } from '../../../services/ServicesContext';
import { useDeviceLocation } from '../hooks/useDeviceLocation';

interface DeviceLocationButtonProps {
  onLocate: (position: DevicePosition) => void;
  isSaving: boolean;
}

/** Asks for the permission after giving the reason, and explains a denial or a missing position. */
export function DeviceLocationButton({
  onLocate,
  isSaving,
}: DeviceLocationButtonProps): ReactElement {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const { permissionStatus, isLocating, hasFailed, locateDevice } = useDeviceLocation();
  const [isReasonVisible, setIsReasonVisible] = useState(false);

  async function reportPosition(): Promise<void> {
    setIsReasonVisible(false);
    const position = await locateDevice();
    if (position) onLocate(position);
  }

  if (permissionStatus === 'denied') {
    return (
      <ListCard>
        <ListRow
          icon="map-marker-off-outline"
          iconColor={colors.orange}
          title={t('gymLocation.denied.title')}
          subtitle={t('gymLocation.denied.message')}
          onPress={openSystemSettings}
        />
      </ListCard>
    );
  }

  return (
    <>
      <Button
        label={t('gymLocation.useLocation')}
        icon="crosshairs-gps"
        variant="secondary"
        isLoading={isLocating || isSaving}
        onPress={permissionStatus === 'granted' ? reportPosition : () => setIsReasonVisible(true)}
      />
      {hasFailed && <Notice tone="warning" message={t('gymLocation.noPosition')} />}
      <PermissionSheet
        isVisible={isReasonVisible}
        onClose={() => setIsReasonVisible(false)}
        icon="map-marker-radius-outline"
        title={t('gymLocation.permission.title')}
        message={t('gymLocation.permission.message')}
        action={{ label: t('common.continue'), onPress: reportPosition }}
      />
    </>
  );
}
