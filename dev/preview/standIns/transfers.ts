import type { SharingService } from '../../../src/services/sharing';
import type { UploadRequest, UploadResponse } from '../../../src/services/upload';
import { fetchObjectUrl } from './fetchObjectUrl';
import { logDeviceEvent } from './logDeviceEvent';

export async function uploadFile(request: UploadRequest): Promise<UploadResponse> {
  const form = new FormData();
  Object.entries(request.fields).forEach(([name, value]) => form.append(name, value));
  form.append(request.fileFieldName, await (await fetch(request.file.uri)).blob());
  request.signal?.throwIfAborted();

  // `fetch` does not report upload progress.
  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open('POST', request.url);
    xhr.setRequestHeader('Authorization', `Bearer ${request.token}`);
    xhr.upload.onprogress = ({ loaded, total }) => request.onProgress?.(loaded / total);
    xhr.onload = () => resolve({ status: xhr.status, body: xhr.responseText });
    xhr.onerror = () => reject(new TypeError(`POST ${request.url} failed to connect`));
    xhr.onabort = () => reject(request.signal?.reason);
    request.signal?.addEventListener('abort', () => xhr.abort());
    xhr.send(form);
  });
}

const fileNamesByUri = new Map<string, string>();

/** Sharing a file saves it as a browser download. */
export const sharing: SharingService = {
  shareText: async (text) => logDeviceEvent('shareText', text),

  async downloadFile({ url, token, fileName, mimeType, signal }) {
    const uri = await fetchObjectUrl(url, token, signal);
    fileNamesByUri.set(uri, fileName);
    return { uri, mimeType };
  },

  async shareFile({ uri }) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = fileNamesByUri.get(uri) ?? '';
    link.click();
  },
};
