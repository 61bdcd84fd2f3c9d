import { createAction } from '@reduxjs/toolkit';

import type { Checkpoint } from '../cache/checkpoint';
import type { PartitionsByEntity } from '../cache/partitions';
import type { QueueUpdate } from '../queue/types';

/** What one response of `/sync` changes on the phone. */
export interface SyncProgress {
  changedPartitions: PartitionsByEntity;
  checkpoint: Checkpoint;
  queueUpdate: QueueUpdate;
}

/** One action for the cache and the queue, so that no row disappears in between. */
export const syncProgressSaved = createAction<SyncProgress>('sync/progressSaved');
