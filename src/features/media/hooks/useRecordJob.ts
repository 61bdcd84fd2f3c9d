import { api, type JobState } from '../../../api/api.generated';
import { useAppDispatch } from '../../../store/hooks';
import { type Job, useJob } from '../../jobs';

export type RecordTag = 'formChecks' | 'photos';

/** Follows the job of a record that has no result yet, and refetches `tag` when it is done. */
export function useRecordJob(job: JobState, tag: RecordTag): Job {
  const dispatch = useAppDispatch();
  return useJob(job.id, () => dispatch(api.util.invalidateTags([tag])));
}
