import type { ReactElement } from 'react';

import type { JobState } from '../../../api/api.generated';
import { JobStatus } from '../../jobs';
import { type RecordTag, useRecordJob } from '../hooks/useRecordJob';

interface RecordJobStatusProps {
  jobState: JobState;
  tag: RecordTag;
  pendingLabel: string;
}

export function RecordJobStatus({
  jobState,
  tag,
  pendingLabel,
}: RecordJobStatusProps): ReactElement {
  return <JobStatus job={useRecordJob(jobState, tag)} pendingLabel={pendingLabel} />;
}
