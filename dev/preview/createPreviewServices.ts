import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { createAuthBrowser } from '../../src/services/expo/authBrowser';
import { appState } from '../../src/services/expo/connectivity';
import { locale } from '../../src/services/expo/locale';
import { createSocket } from '../../src/services/expo/socket';
import type { Services } from '../../src/services/types';
import { readSettings } from './previewSettings';
import { DateTimePicker } from './standIns/DateTimePicker';
import { documents, media } from './standIns/pickers';
import { ProtectedImage, VideoPlayer } from './standIns/protectedMedia';
import {
  haptics,
  keepScreenAwake,
  layoutDirection,
  location,
  network,
  notifications,
  openSystemSettings,
  secureStorage,
} from './standIns/system';
import { sharing, uploadFile } from './standIns/transfers';

/** Returns the phone's own services where they work in a browser, and stand-ins for the rest. */
export function createPreviewServices(): Services {
  // In the sign-in popup, this passes the redirect to the window that opened it.
  maybeCompleteAuthSession();
  return {
    apiUrl: readSettings().apiUrl,
    fetch: window.fetch.bind(window),
    createSocket,
    uploadFile,
    createId: randomUUID,
    storage: AsyncStorage,
    secureStorage,
    network,
    appState,
    haptics,
    keepScreenAwake,
    notifications,
    location,
    media,
    documents,
    sharing,
    authBrowser: createAuthBrowser(),
    openSystemSettings,
    locale,
    layoutDirection,
    DateTimePicker,
    ProtectedImage,
    VideoPlayer,
  };
}
