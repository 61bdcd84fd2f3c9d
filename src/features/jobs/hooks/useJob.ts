import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent } from 'react';

import {
  api,
  type JobState,
  useGetJobQuery,
  useRetryJobMutation,
} from '../../../api/api.generated';
import { getErrorCode, isConnectionError } from '../../../api/errors';
import { MS_PER_SECOND } from '../../../domain/dates';
import { useAppSelector } from '../../../store/hooks';
import { selectIsOnline } from '../../../store/sync/selectors';
import { useHasTimedOut } from './useHasTimedOut';

const POLLING_INTERVAL_SECONDS = 5;

export interface Job {
  status: JobState['status'];
  errorCode: string | null;
  isOffline: boolean;
  isRetrying: boolean;
  retry: () => void;
}

/** Returns 0, which stops polling, for a finished job. The last poll coincides with the timeout. */
function getPollingIntervalMs(job: JobState | undefined): number {
  if (job && job.status !== 'pending') return 0;
  const remainingSeconds = Math.ceil(job?.remainingSeconds ?? Infinity);
  return Math.min(POLLING_INTERVAL_SECONDS, remainingSeconds) * MS_PER_SECOND;
}

/** Polls the job until it finishes, and then calls `onDone` if it succeeded. */
export function useJob(jobId: string | null, onDone?: () => void): Job {
  const isOnline = useAppSelector(selectIsOnline);
  const argument = jobId === null ? skipToken : { jobId };
  const { currentData: job } = api.endpoints.getJob.useQueryState(argument);
  const query = useGetJobQuery(argument, { pollingInterval: getPollingIntervalMs(job) });
  const [retryJob, retryResult] = useRetryJobMutation();

  const isRefused = query.error !== undefined && !isConnectionError(query.error);
  const serverStatus = isRefused ? 'failed' : (job?.status ?? 'pending');
  const isPolling = jobId !== null && serverStatus === 'pending';
  // The server reports the timeout too, but only if it answers. A late result still replaces this.
  const hasTimedOut = useHasTimedOut(isPolling ? `${jobId}:${retryResult.requestId}` : null);
  const status = hasTimedOut ? 'failed' : serverStatus;

  const notifyDone = useEffectEvent(() => onDone?.());
  useEffect(() => {
    if (status === 'done') notifyDone();
  }, [jobId, status]);

  const requestError = query.error ?? retryResult.error;
  const serverErrorCode = requestError ? getErrorCode(requestError) : (job?.errorCode ?? null);
  return {
    status,
    errorCode: hasTimedOut ? 'job_timeout' : serverErrorCode,
    isOffline: !isOnline || isConnectionError(query.error),
    isRetrying: retryResult.isLoading || (serverStatus === 'failed' && query.isFetching),
    retry: () => {
      if (jobId !== null) void retryJob({ jobId });
    },
  };
}
