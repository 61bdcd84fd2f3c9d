import { randomUUID } from 'node:crypto';

import type { Services } from '../../src/services/types';
import { FakeAppState, FakeNetwork } from './FakeConnectivity';
import { FakeNotifications } from './FakeNotifications';
import { FakePermission } from './FakePermission';
import { FakeSecureStorage } from './FakeSecureStorage';
import { FakeSocket } from './FakeSocket';
import { FakeStorage } from './FakeStorage';

async function rejectRequest(): Promise<never> {
  throw new TypeError('Network request failed');
}

/** Returns services on which every request fails and every picker is cancelled. */
export function createFakeServices(overrides: Partial<Services> = {}): Services {
  return {
    apiUrl: 'http://api.test',
    fetch: rejectRequest,
    createSocket: (url, handlers) => new FakeSocket(url, handlers),
    uploadFile: rejectRequest,
    createId: randomUUID,
    storage: new FakeStorage(),
    secureStorage: new FakeSecureStorage(),
    network: new FakeNetwork(),
    appState: new FakeAppState(),
    haptics: { playSelection: () => {}, playImpact: () => {}, playSuccess: () => {} },
    keepScreenAwake: () => () => {},
    notifications: new FakeNotifications(),
    location: { permission: new FakePermission(), getCoordinates: async () => null },
    media: {
      cameraPermission: new FakePermission(),
      pickPhoto: async () => null,
      pickVideo: async () => null,
    },
    documents: { pickDocument: async () => null },
    sharing: { shareText: async () => {}, downloadFile: rejectRequest, shareFile: async () => {} },
    authBrowser: {
      redirectUrl: 'ironline://oauth',
      createPkcePair: async () => ({ verifier: 'verifier', challenge: 'challenge' }),
      openAuthSession: async () => null,
    },
    openSystemSettings: async () => {},
    locale: { getLanguageTags: () => ['en-US'], getTimeZone: () => 'UTC' },
    layoutDirection: { isRightToLeft: () => false, setRightToLeft: async () => {} },
    DateTimePicker: ({ children }) => children,
    ProtectedImage: () => null,
    VideoPlayer: () => null,
    ...overrides,
  };
}
