import { createSlice, original } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import { accountLoaded } from '../session/actions';
import { syncProgressSaved } from '../sync/actions';
import { EMPTY_CHECKPOINT } from './checkpoint';
import type { Checkpoint } from './checkpoint';
import { listEntityPartitions } from './partitions';
import type { PartitionsByEntity } from './partitions';

interface CacheState {
  partitions: PartitionsByEntity;
  checkpoint: Checkpoint;
}

const initialState: CacheState = { partitions: {}, checkpoint: EMPTY_CHECKPOINT };

/** The server's rows as of the checkpoint's cursor. It changes only after storage has. */
export const cacheSlice = createSlice({
  name: 'cache',
  initialState,
  reducers: {
    checkpointSaved(state, action: PayloadAction<Checkpoint>) {
      state.checkpoint = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(accountLoaded, (_state, { payload }) => ({
        partitions: payload.partitions,
        checkpoint: payload.checkpoint,
      }))
      .addCase(syncProgressSaved, (state, { payload }) => {
        const partitions: PartitionsByEntity = { ...original(state)?.partitions };
        for (const [entity, changed] of listEntityPartitions(payload.changedPartitions)) {
          partitions[entity] = { ...partitions[entity], ...changed };
        }
        return { partitions, checkpoint: payload.checkpoint };
      });
  },
});

export const { checkpointSaved } = cacheSlice.actions;
