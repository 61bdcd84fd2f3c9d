import type { Coordinates } from '../../src/services/location';
import type { PermissionStatus } from '../../src/services/permission';

export const PREVIEW_SETTINGS_KEY = 'preview.settings';
export const SECURE_STORAGE_PREFIX = 'preview.secure.';

export type PermissionName = 'camera' | 'location' | 'notifications';

/** The state of the simulated phone. Browser tests write it to `localStorage`. */
export interface PreviewSettings {
  apiUrl: string;
  /** A permission that is not listed is undetermined. */
  permissions: Partial<Record<PermissionName, PermissionStatus>>;
  /** The system prompts that the simulated user refuses. The others are accepted. */
  refusedPrompts: PermissionName[];
  /** Null simulates a phone without a location fix. */
  coordinates: Coordinates | null;
  isRightToLeft: boolean;
  /** Simulates Android 14, where exact alarms need the user's consent. */
  isExactTimingOptIn: boolean;
  /** Makes the network service report no connection. It does not block requests. */
  isOffline: boolean;
}

const DEFAULT_SETTINGS: PreviewSettings = {
  apiUrl: `http://localhost:${process.env.EXPO_PUBLIC_API_PORT}`,
  permissions: {},
  refusedPrompts: [],
  coordinates: { latitude: 52.52, longitude: 13.41 },
  isRightToLeft: false,
  isExactTimingOptIn: false,
  isOffline: false,
};

function readStoredSettings(): Partial<PreviewSettings> {
  return JSON.parse(localStorage.getItem(PREVIEW_SETTINGS_KEY) ?? '{}');
}

export function readSettings(): PreviewSettings {
  return { ...DEFAULT_SETTINGS, ...readStoredSettings() };
}

export function updateSettings(changes: Partial<PreviewSettings>): void {
  const settings = { ...readStoredSettings(), ...changes };
  localStorage.setItem(PREVIEW_SETTINGS_KEY, JSON.stringify(settings));
}
