import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';

import type { Services } from '../types';
import { getApiUrl } from './apiUrl';
import { createAuthBrowser } from './authBrowser';
import { appState, network } from './connectivity';
import { DateTimePicker } from './DateTimePicker';
import { documents } from './documents';
import { haptics } from './haptics';
import { keepScreenAwake } from './keepAwake';
import { layoutDirection, locale } from './locale';
import { location } from './location';
import { media } from './media';
import { notifications } from './notifications';
import { ProtectedImage } from './ProtectedImage';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { createSocket } from './socket';
import { uploadFile } from './upload';
import { VideoPlayer } from './VideoPlayer';

export function createDeviceServices(): Services {
  return {
    apiUrl: getApiUrl(),
    fetch,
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
    openSystemSettings: () => Linking.openSettings(),
    locale,
    layoutDirection,
    DateTimePicker,
    ProtectedImage,
    VideoPlayer,
  };
}
