import {
  getCameraPermissionsAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';

import { MS_PER_SECOND } from '../../domain/dates';
import type { MediaService, MediaSource } from '../media';
import { deleteCachedFile } from './deleteCachedFile';
import { createPermission } from './permission';
import { resizePhoto } from './resizePhoto';

async function pickAsset(
  source: MediaSource,
  options: ImagePickerOptions,
): Promise<ImagePickerAsset | null> {
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  // Without this option, iOS fails on an asset that exists only in iCloud.
  const result = await launchPicker({ ...options, shouldDownloadFromNetwork: true });
  return result.assets?.[0] ?? null;
}

export const media: MediaService = {
  cameraPermission: createPermission(getCameraPermissionsAsync, requestCameraPermissionsAsync),

  async pickPhoto(source, maxSidePixels) {
    const asset = await pickAsset(source, { mediaTypes: 'images' });
    if (asset === null) return null;
    return resizePhoto(asset.uri, maxSidePixels).finally(() => deleteCachedFile(asset.uri));
  },

  async pickVideo(source, maxDurationSeconds) {
    const asset = await pickAsset(source, {
      mediaTypes: 'videos',
      videoMaxDuration: maxDurationSeconds,
    });
    if (asset === null) return null;
    return {
      uri: asset.uri,
      mimeType: asset.mimeType ?? 'video/mp4',
      durationSeconds: asset.duration ? asset.duration / MS_PER_SECOND : null,
      byteCount: asset.fileSize ?? null,
    };
  },
};
