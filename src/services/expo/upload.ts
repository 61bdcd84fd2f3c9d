import { File, UploadType } from 'expo-file-system';

import type { UploadRequest, UploadResponse } from '../upload';
import { createBearerHeaders } from './bearerHeaders';
import { deleteCachedFile } from './deleteCachedFile';

export async function uploadFile(request: UploadRequest): Promise<UploadResponse> {
  const { status, body } = await new File(request.file.uri).upload(request.url, {
    uploadType: UploadType.MULTIPART,
    headers: createBearerHeaders(request.token),
    fieldName: request.fileFieldName,
    mimeType: request.file.mimeType,
    parameters: request.fields,
    // iOS's default background session waits for a connection instead of reporting its loss.
    sessionType: 'foreground',
    signal: request.signal,
    onProgress: ({ bytesSent, totalBytes }) => {
      if (totalBytes > 0) request.onProgress?.(bytesSent / totalBytes);
    },
  });
  if (status < 300) deleteCachedFile(request.file.uri);
  return { status, body };
}
