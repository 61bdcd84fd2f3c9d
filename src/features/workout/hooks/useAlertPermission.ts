import { useEffect, useState } from 'react';

import type { PermissionStatus } from '../../../services/permission';
import { useServices } from '../../../services/ServicesContext';
import { useIsAppActive } from './useIsAppActive';

export interface AlertPermission {
  /** Null until it has been read. */
  status: PermissionStatus | null;
  /** Shows the system prompt, or the system settings after a denial. */
  request(): Promise<void>;
}

/** The permission for rest alerts. It is read again on a return from the system settings. */
export function useAlertPermission(): AlertPermission {
  const { notifications, openSystemSettings } = useServices();
  const isAppActive = useIsAppActive();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    if (isAppActive) void notifications.permission.getStatus().then(setStatus);
  }, [isAppActive, notifications]);

  async function request(): Promise<void> {
    if (status === 'denied') return openSystemSettings();
    await notifications.permission.request();
    setStatus(await notifications.permission.getStatus());
  }

  return { status, request };
}
