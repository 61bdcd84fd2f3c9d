import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionSheet } from '../../../components/common/overlays/PermissionSheet';
import { useServices } from '../../../services/ServicesContext';
import type { CameraAccess } from '../hooks/useCameraAccess';

interface CameraPermissionSheetProps {
  access: CameraAccess;
  /** Why the feature needs the camera. */
  reason: string;
  onChooseLibrary: () => void;
}

export function CameraPermissionSheet({
  access,
  reason,
  onChooseLibrary,
}: CameraPermissionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const isDenied = access.status === 'denied';

  return (
    <PermissionSheet
      isVisible={access.isSheetVisible}
      onClose={access.closeSheet}
      icon={isDenied ? 'camera-off-outline' : 'camera-outline'}
      title={t(isDenied ? 'media.cameraDeniedTitle' : 'media.cameraTitle')}
      message={isDenied ? t('media.cameraDeniedMessage') : reason}
      action={
        isDenied
          ? { label: t('common.openSettings'), onPress: openSystemSettings }
          : { label: t('media.allowCamera'), onPress: access.requestAccess }
      }
      alternativeAction={{
        label: t('media.chooseFromLibrary'),
        onPress: () => {
          access.closeSheet();
          onChooseLibrary();
        },
      }}
    />
  );
}
