import { useEffect, useRef, useState } from 'react';

import { getErrorCode, getErrorParams } from '../../../api/errors';
import type { Refusal } from '../../../domain/media/videoLimits';
import type { LocalFile } from '../../../services/media';
import { useServices } from '../../../services/ServicesContext';
import type { UploadControls, UploadResult } from '../../../store/media/postFile';

const PICKER_FAILURE: Refusal = { code: 'picker_failed', params: {} };
/** A 413 or 422 is about the file itself, so sending it again cannot help. */
const FILE_REFUSAL_STATUSES: unknown[] = [413, 422];

type UploadState =
  | { phase: 'idle' }
  | { phase: 'uploading'; fraction: number }
  | { phase: 'failed'; refusal: Refusal; retry?: () => void };

export interface Upload {
  state: UploadState;
  /** Whether leaving would lose a file that is being sent or could be sent again. */
  hasUnsentFile: boolean;
  /** Cancels a running upload, or dismisses a failed one. */
  reset: () => void;
}

interface UploadOptions<File, Data> {
  findRefusal?: (file: File) => Refusal | null;
  sendFile: (file: File, controls: UploadControls) => Promise<UploadResult<Data>>;
  onUploaded: (data: Data) => void;
}

/** Uploads a picked file with progress. Unmounting cancels it, and so does signing out. */
export function useUpload<File extends LocalFile, Data>({
  findRefusal,
  sendFile,
  onUploaded,
}: UploadOptions<File, Data>): Upload & { start: (pick: Promise<File | null>) => Promise<void> } {
  const { keepScreenAwake } = useServices();
  const [state, setState] = useState<UploadState>({ phase: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const isUploading = state.phase === 'uploading';
  useEffect(() => (isUploading ? keepScreenAwake() : undefined), [isUploading, keepScreenAwake]);

  async function uploadFile(file: File): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (fraction: number): void => {
      if (!signal.aborted) setState({ phase: 'uploading', fraction });
    };
    onProgress(0);
    const result = await sendFile(file, { signal, onProgress });
    if (signal.aborted) return;
    // Silences a progress event that arrives after the response.
    controllerRef.current.abort();

    if ('data' in result) {
      setState({ phase: 'idle' });
      onUploaded(result.data);
      return;
    }
    const { error } = result;
    setState({
      phase: 'failed',
      refusal: { code: getErrorCode(error), params: getErrorParams(error) },
      retry: FILE_REFUSAL_STATUSES.includes(error.status) ? undefined : () => void uploadFile(file),
    });
  }

  async function start(pick: Promise<File | null>): Promise<void> {
    let file: File | null;
    try {
      file = await pick;
    } catch {
      setState({ phase: 'failed', refusal: PICKER_FAILURE });
      return;
    }
    if (!file) return;
    const refusal = findRefusal?.(file);
    if (refusal) setState({ phase: 'failed', refusal });
    else await uploadFile(file);
  }

  function reset(): void {
    controllerRef.current?.abort();
    setState({ phase: 'idle' });
  }

  const hasUnsentFile = isUploading || (state.phase === 'failed' && state.retry !== undefined);
  return { state, hasUnsentFile, start, reset };
}
