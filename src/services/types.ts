import type { ComponentType } from 'react';

import type { AuthBrowser } from './authBrowser';
import type { AppStateService, NetworkService } from './connectivity';
import type { DateTimePickerProps } from './dateTimePicker';
import type { DocumentService } from './documents';
import type { Haptics } from './haptics';
import type { LayoutDirection, LocaleService } from './locale';
import type { LocationService } from './location';
import type { MediaService } from './media';
import type { NotificationService } from './notifications';
import type { ProtectedImageProps, VideoPlayerProps } from './protectedMedia';
import type { SharingService } from './sharing';
import type { CreateSocket } from './socket';
import type { KeyValueStorage, SecureStorage } from './storage';
import type { UploadFile } from './upload';

/** Everything that the app needs from the device. The entry point supplies the implementations. */
export interface Services {
  /** The API's base URL, without a trailing slash. */
  apiUrl: string;
  fetch: typeof fetch;
  createSocket: CreateSocket;
  uploadFile: UploadFile;
  /** Returns a random UUID. */
  createId(): string;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  network: NetworkService;
  appState: AppStateService;
  haptics: Haptics;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
  notifications: NotificationService;
  location: LocationService;
  media: MediaService;
  documents: DocumentService;
  sharing: SharingService;
  authBrowser: AuthBrowser;
  /** Opens the app's page in the system settings. */
  openSystemSettings(): Promise<void>;
  locale: LocaleService;
  layoutDirection: LayoutDirection;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  ProtectedImage: ComponentType<ProtectedImageProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
