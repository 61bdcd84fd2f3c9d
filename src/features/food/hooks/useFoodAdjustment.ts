import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent } from 'react';

import {
  type FoodAdjustment,
  useGetFoodAdjustmentQuery,
  useRequestFoodAdjustmentMutation,
} from '../../../api/api.generated';
import { selectAdjustmentRequest } from '../../../store/food/selectors';
import { useAppSelector, useAppStore } from '../../../store/hooks';
import { selectIsOnline } from '../../../store/sync/selectors';
import { syncNow } from '../../../store/sync/thunks';
import { type Job, useJob } from '../../jobs';

interface FoodAdjustmentState {
  /** Pending from the start until the outcome has arrived, unless it fails. */
  job: Job;
  outcome: FoodAdjustment['outcome'] | undefined;
  /** The failure of the request that starts the job, or of the one that fetches its outcome. */
  error: unknown;
  retryRequest: () => void;
}

/** Starts a food adjustment job as soon as the phone is online, and follows it to its outcome. */
export function useFoodAdjustment(): FoodAdjustmentState {
  const store = useAppStore();
  const isOnline = useAppSelector(selectIsOnline);
  const [requestAdjustment, request] = useRequestFoodAdjustmentMutation();
  const jobId = request.data?.id ?? null;
  const job = useJob(jobId);
  const isDone = jobId !== null && job.status === 'done';
  const result = useGetFoodAdjustmentQuery(isDone ? { jobId } : skipToken);

  async function startJob(): Promise<void> {
    request.reset();
    // The job reads meals and workouts from the server.
    await store.dispatch(syncNow());
    const foodAdjustmentRequest = selectAdjustmentRequest(store.getState());
    if (foodAdjustmentRequest) void requestAdjustment({ foodAdjustmentRequest });
  }

  const startJobOnce = useEffectEvent(() => {
    if (jobId === null) void startJob();
  });
  useEffect(() => {
    if (isOnline) startJobOnce();
  }, [isOnline]);

  return {
    job: isDone ? { ...job, status: 'pending' } : job,
    outcome: result.data?.outcome,
    error: request.error ?? result.error,
    retryRequest: () => void (isDone ? result.refetch() : startJob()),
  };
}
