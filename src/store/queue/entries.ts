import { getRowKey } from '../rows/entities';
import type { Operation, QueueEntry } from './types';

export function createPendingEntry(sequence: number, operation: Operation): QueueEntry {
  return { sequence, operation, acknowledgedVersion: null, rejection: null };
}

export function isPending(entry: QueueEntry): boolean {
  return entry.acknowledgedVersion === null && entry.rejection === null;
}

/** Returns whether `entry` holds something that the user saved, unlike the "training now" marker. */
export function isUserData(entry: QueueEntry): boolean {
  return entry.operation.entity !== 'activeWorkout';
}

/** Returns the last entry of each row, which supersedes the earlier ones. */
export function getLatestEntries(entries: QueueEntry[]): QueueEntry[] {
  return [...new Map(entries.map((entry) => [getRowKey(entry.operation), entry])).values()];
}
