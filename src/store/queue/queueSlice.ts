import { createSlice, original } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import { parseEntrySequence } from '../persistence/keys';
import { accountLoaded } from '../session/actions';
import { syncProgressSaved } from '../sync/actions';
import type { QueueEntry, QueueUpdate } from './types';

interface QueueState {
  /** In sequence order. */
  entries: QueueEntry[];
  nextSequence: number;
}

const initialState: QueueState = { entries: [], nextSequence: 0 };

/** Counts unreadable entries too: once a retry reads them, they must precede every later save. */
function getNextSequence(entries: QueueEntry[], unreadableKeys: string[]): number {
  const unreadableSequences = unreadableKeys.flatMap((key) => parseEntrySequence(key) ?? []);
  return Math.max(entries.at(-1)?.sequence ?? -1, ...unreadableSequences) + 1;
}

function applyUpdate(state: QueueState, { updatedEntries, removedEntries }: QueueUpdate): void {
  if (updatedEntries.length === 0 && removedEntries.length === 0) return;
  const entries = [...(original(state)?.entries ?? []), ...updatedEntries];
  const entriesById = new Map(entries.map((entry) => [entry.operation.id, entry]));
  for (const { operation } of removedEntries) entriesById.delete(operation.id);
  // Immer does not descend into a frozen entry.
  updatedEntries.forEach(Object.freeze);
  state.entries = [...entriesById.values()].sort((left, right) => left.sequence - right.sequence);
}

/** The operations that the cache does not reflect yet. It changes only after storage has. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    sequencesReserved(state, action: PayloadAction<{ count: number }>) {
      state.nextSequence += action.payload.count;
    },
    queueUpdated(state, action: PayloadAction<QueueUpdate>) {
      applyUpdate(state, action.payload);
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(accountLoaded, (_state, { payload }) => ({
        entries: payload.queueEntries,
        nextSequence: getNextSequence(payload.queueEntries, payload.unreadableKeys),
      }))
      .addCase(syncProgressSaved, (state, { payload }) => applyUpdate(state, payload.queueUpdate));
  },
});

export const { sequencesReserved, queueUpdated } = queueSlice.actions;
