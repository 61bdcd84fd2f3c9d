import { sliceWindow } from '../stats/windows';
import type { BodyEntry, LocalDate } from '../types';

const WEIGHT_WINDOW_DAY_COUNT = 7;

/** Returns the last weight in `entries` (oldest first) logged in the week up to `photoDate`. */
export function findPhotoWeightKg(
  entries: readonly BodyEntry[],
  photoDate: LocalDate,
): number | null {
  return sliceWindow(entries, photoDate, WEIGHT_WINDOW_DAY_COUNT).at(-1)?.weightKg ?? null;
}
