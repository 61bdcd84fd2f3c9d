import { useEffect, useState } from 'react';

import type { Coordinates } from '../../../services/location';
import type { PermissionStatus } from '../../../services/permission';
import { useServices } from '../../../services/ServicesContext';

interface DeviceLocation {
  permissionStatus: PermissionStatus;
  isLocating: boolean;
  /** Whether the last attempt had permission but got no position. */
  hasFailed: boolean;
  /** Requests the permission if needed. Resolves to null on a denial or without a position. */
  locateDevice(): Promise<Coordinates | null>;
}

export function useDeviceLocation(): DeviceLocation {
  const { location, appState } = useServices();
  const [permissionStatus, setPermissionStatus] = useState<PermissionStatus>('undetermined');
  const [isLocating, setIsLocating] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    const refreshStatus = (): void =>
      void location.permission.getStatus().then(setPermissionStatus);
    refreshStatus();
    // The user may return from the system settings with a new status.
    return appState.subscribe((isActive) => isActive && refreshStatus());
  }, [location, appState]);

  async function locateDevice(): Promise<Coordinates | null> {
    const isGranted = await location.permission.request();
    setPermissionStatus(isGranted ? 'granted' : 'denied');
    if (!isGranted) return null;

    setIsLocating(true);
    const coordinates = await location.getCoordinates();
    setIsLocating(false);
    setHasFailed(coordinates === null);
    return coordinates;
  }

  return { permissionStatus, isLocating, hasFailed, locateDevice };
}
