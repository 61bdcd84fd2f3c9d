import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FormCheckResult, JobState } from '../../../api/api.generated';
import { Badge } from '../../../components/common/Badge';
import { colors } from '../../../constants/theme';
import { useRecordJob } from '../../media';

export function ResultBadge({ result }: { result: FormCheckResult }): ReactElement {
  const { t } = useTranslation();
  if (result.unclearReason) {
    return <Badge icon="eye-off-outline" label={t('formCheck.status.unclear')} />;
  }
  if (result.fixes.length === 0 && result.passedChecks.length === 0) {
    return <Badge icon="camera-flip-outline" label={t('formCheck.skippedTitle')} />;
  }
  if (result.fixes.length === 0) {
    return <Badge icon="check" color={colors.green} label={t('formCheck.status.noFixes')} />;
  }
  const label = t('formCheck.fixCount', { count: result.fixes.length });
  return <Badge icon="alert-circle-outline" color={colors.orange} label={label} />;
}

export function JobBadge({ jobState }: { jobState: JobState }): ReactElement {
  const { t } = useTranslation();
  const job = useRecordJob(jobState, 'formChecks');
  return job.status === 'failed' ? (
    <Badge icon="refresh" color={colors.redLight} label={t('formCheck.status.failed')} />
  ) : (
    <Badge icon="progress-clock" color={colors.violet} label={t('formCheck.status.pending')} />
  );
}
