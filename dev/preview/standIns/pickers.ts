import type { DocumentService } from '../../../src/services/documents';
import { resizePhoto } from '../../../src/services/expo/resizePhoto';
import type { MediaService } from '../../../src/services/media';
import { createPermission } from './permission';

function pickFile(acceptedTypes: string): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = acceptedTypes;
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

function readDurationSeconds(uri: string): Promise<number | null> {
  return new Promise((resolve) => {
    const video = document.createElement('video');
    video.onloadedmetadata = () => resolve(Number.isFinite(video.duration) ? video.duration : null);
    video.onerror = () => resolve(null);
    video.src = uri;
  });
}

export const documents: DocumentService = {
  async pickDocument() {
    const file = await pickFile('');
    return file && { name: file.name, byteCount: file.size, readText: () => file.text() };
  },
};

/** The camera and the library both open the browser's file chooser. */
export const media: MediaService = {
  cameraPermission: createPermission('camera'),

  async pickPhoto(_source, maxSidePixels) {
    const file = await pickFile('image/*');
    return file && resizePhoto(URL.createObjectURL(file), maxSidePixels);
  },

  async pickVideo() {
    const file = await pickFile('video/*');
    if (file === null) return null;
    const uri = URL.createObjectURL(file);
    const durationSeconds = await readDurationSeconds(uri);
    return { uri, mimeType: file.type, durationSeconds, byteCount: file.size };
  },
};
