import { LIMITS } from '../limits.generated';

/** A camera that is told to stop at the limit records a little more. */
const DURATION_TOLERANCE_SECONDS = 1;
const BYTES_PER_MEGABYTE = 1_000_000;

interface VideoSize {
  durationSeconds: number | null;
  byteCount: number | null;
}

export interface Refusal {
  code: string;
  params: Record<string, unknown>;
}

/** Returns the error that the server would answer with, to save the upload. Null means unknown. */
export function findVideoRefusal({ durationSeconds, byteCount }: VideoSize): Refusal | null {
  const maxSeconds = LIMITS.videoSeconds.max;
  if ((durationSeconds ?? 0) > maxSeconds + DURATION_TOLERANCE_SECONDS) {
    return { code: 'video_too_long', params: { maxSeconds } };
  }
  if ((byteCount ?? 0) > LIMITS.videoBytes.max) {
    const maxMegabytes = LIMITS.videoBytes.max / BYTES_PER_MEGABYTE;
    return { code: 'file_too_large', params: { maxMegabytes } };
  }
  return null;
}
