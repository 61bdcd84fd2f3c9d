import type { Permission } from './permission';

export type MediaSource = 'camera' | 'library';

export interface LocalFile {
  uri: string;
  mimeType: string;
}

export interface PickedPhoto extends LocalFile {
  width: number;
  height: number;
}

export interface PickedVideo extends LocalFile {
  /** Null when the system does not report it. */
  durationSeconds: number | null;
  byteCount: number | null;
}

/** Each picker resolves to null when the user cancels. The library needs no permission. */
export interface MediaService {
  cameraPermission: Permission;
  /** Returns a JPEG whose longer side is at most `maxSidePixels`. */
  pickPhoto(source: MediaSource, maxSidePixels: number): Promise<PickedPhoto | null>;
  /** The library and some Android cameras ignore `maxDurationSeconds`: check the result. */
  pickVideo(source: MediaSource, maxDurationSeconds: number): Promise<PickedVideo | null>;
}
