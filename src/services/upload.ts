import type { LocalFile } from './media';

export interface UploadRequest {
  url: string;
  token: string;
  file: LocalFile;
  /** The name of the multipart field that carries `file`. */
  fileFieldName: string;
  fields: Record<string, string>;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface UploadResponse {
  status: number;
  body: string;
}

/**
 * POSTs a multipart body, and deletes the picker's copy of the file after a 2xx status. Resolves on
 * any HTTP status; rejects on a connection error or an abort.
 */
export type UploadFile = (request: UploadRequest) => Promise<UploadResponse>;
