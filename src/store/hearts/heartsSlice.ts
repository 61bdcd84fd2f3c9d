import { createSlice } from '@reduxjs/toolkit';

import { api } from '../../api/api.generated';
import { getErrorCode } from '../../api/errors';

const { giveHeart } = api.endpoints;

/** The heart exists, which is what the user asked for. */
export function isDuplicateHeartError(error: unknown): boolean {
  return getErrorCode(error) === 'duplicate_heart';
}

/** Hearts given since launch. They show at once, and no slower refetch can take them back. */
export const heartsSlice = createSlice({
  name: 'hearts',
  initialState: { workoutIds: [] as string[] },
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addMatcher(giveHeart.matchPending, (state, { meta }) => {
        state.workoutIds.push(meta.arg.originalArgs.heartRequest.sessionId);
      })
      .addMatcher(giveHeart.matchRejected, (state, { meta, payload }) => {
        if (isDuplicateHeartError(payload)) return;
        const { sessionId } = meta.arg.originalArgs.heartRequest;
        state.workoutIds = state.workoutIds.filter((workoutId) => workoutId !== sessionId);
      });
  },
  selectors: {
    selectHasGivenHeart: (state, workoutId: string) => state.workoutIds.includes(workoutId),
  },
});

export const { selectHasGivenHeart } = heartsSlice.selectors;
