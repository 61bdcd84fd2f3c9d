import type { NetworkService } from '../../../src/services/connectivity';
import type { Haptics } from '../../../src/services/haptics';
import type { LayoutDirection } from '../../../src/services/locale';
import type { LocationService } from '../../../src/services/location';
import type { NotificationService } from '../../../src/services/notifications';
import type { SecureStorage } from '../../../src/services/storage';
import { readSettings, SECURE_STORAGE_PREFIX, updateSettings } from '../previewSettings';
import { logDeviceEvent } from './logDeviceEvent';
import { createPermission } from './permission';

export const secureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(SECURE_STORAGE_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(SECURE_STORAGE_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(SECURE_STORAGE_PREFIX + key),
};

export const network: NetworkService = {
  subscribe(listener) {
    const reportState = (): void => listener(navigator.onLine && !readSettings().isOffline);
    const controller = new AbortController();
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

export const haptics: Haptics = {
  playSelection: () => logDeviceEvent('haptics', 'selection'),
  playImpact: () => logDeviceEvent('haptics', 'impact'),
  playSuccess: () => logDeviceEvent('haptics', 'success'),
};

export const notifications: NotificationService = {
  permission: createPermission('notifications'),
  isExactTimingOptIn: readSettings().isExactTimingOptIn,
  async schedule({ id }) {
    if (readSettings().permissions.notifications !== 'granted') return;
    logDeviceEvent('scheduleNotification', id);
  },
  cancel: async (id) => logDeviceEvent('cancelNotification', id),
};

export const location: LocationService = {
  permission: createPermission('location'),
  getCoordinates: async () => readSettings().coordinates,
};

export const layoutDirection: LayoutDirection = {
  isRightToLeft: () => readSettings().isRightToLeft,
  async setRightToLeft(isRightToLeft) {
    if (isRightToLeft === readSettings().isRightToLeft) return;
    updateSettings({ isRightToLeft });
    window.location.reload();
  },
};

export function keepScreenAwake(): () => void {
  logDeviceEvent('keepScreenAwake', 'on');
  return () => logDeviceEvent('keepScreenAwake', 'off');
}

export async function openSystemSettings(): Promise<void> {
  logDeviceEvent('openSystemSettings');
}
