import { useEffect, useState } from 'react';

import type { PermissionStatus } from '../../../services/permission';
import { useServices } from '../../../services/ServicesContext';

export interface CameraAccess {
  status: PermissionStatus;
  isSheetVisible: boolean;
  /** Opens the camera if it is allowed, and otherwise the sheet. */
  openCamera: () => Promise<void>;
  /** Shows the system prompt. After a refusal the sheet stays, to offer a way forward. */
  requestAccess: () => Promise<void>;
  closeSheet: () => void;
}

export function useCameraAccess(onGranted: () => void): CameraAccess {
  const { appState, media } = useServices();
  const [status, setStatus] = useState<PermissionStatus>('undetermined');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  // The user changes the permission in the system settings, while the app is in the background.
  useEffect(() => {
    const refreshStatus = (): void => void media.cameraPermission.getStatus().then(setStatus);
    refreshStatus();
    return appState.subscribe(refreshStatus);
  }, [appState, media]);

  function applyStatus(newStatus: PermissionStatus): void {
    setStatus(newStatus);
    setIsSheetVisible(newStatus !== 'granted');
    if (newStatus === 'granted') onGranted();
  }

  return {
    status,
    isSheetVisible,
    openCamera: async () => applyStatus(await media.cameraPermission.getStatus()),
    requestAccess: async () =>
      applyStatus((await media.cameraPermission.request()) ? 'granted' : 'denied'),
    closeSheet: () => setIsSheetVisible(false),
  };
}
