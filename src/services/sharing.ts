import type { LocalFile } from './media';

export interface DownloadRequest {
  url: string;
  token: string;
  fileName: string;
  mimeType: string;
  signal?: AbortSignal;
}

export interface SharingService {
  shareText(text: string): Promise<void>;
  /** Writes the response to a temporary file. Rejects on a status other than 2xx. */
  downloadFile(request: DownloadRequest): Promise<LocalFile>;
  shareFile(file: LocalFile): Promise<void>;
}
