import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { colors, spacing } from '../../../constants/theme';
import { useErrorText } from '../../../i18n/useErrorText';
import type { Job } from '../hooks/useJob';

interface JobStatusProps {
  job: Job;
  /** Says what the job is doing: "Checking your form", say. */
  pendingLabel: string;
}

/** The pending, offline and failed states of any job. Renders nothing once the job is done. */
export function JobStatus({ job, pendingLabel }: JobStatusProps): ReactElement | null {
  const { t } = useTranslation();
  const getErrorText = useErrorText();

  if (job.status === 'done') return null;

  if (job.status === 'failed') {
    return (
      <Card color={colors.red} style={styles.card} testID="job-failed">
        <View role="alert">
          <ListRow
            icon="alert-circle-outline"
            iconColor={colors.red}
            title={t('jobs.failed')}
            subtitle={getErrorText(job.errorCode)}
          />
        </View>
        <Button
          label={t('jobs.retry')}
          icon="refresh"
          variant="secondary"
          size="small"
          isLoading={job.isRetrying}
          onPress={job.retry}
          style={styles.button}
        />
      </Card>
    );
  }

  return (
    <Card style={styles.card} testID="job-pending">
      <View role="status" aria-live="polite">
        {job.isOffline ? (
          <ListRow
            icon="cloud-off-outline"
            title={t('common.offline.title')}
            subtitle={t('jobs.offlineHint')}
          />
        ) : (
          <ListRow
            leading={<ActivityIndicator aria-hidden color={colors.violet} style={styles.spinner} />}
            title={pendingLabel}
            subtitle={t('jobs.pendingHint')}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  button: { marginBottom: spacing.md },
  spinner: { width: 40 },
});
