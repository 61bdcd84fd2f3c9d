import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { colors, spacing } from '../../../constants/theme';
import { useErrorText } from '../../../i18n/useErrorText';
import { useFormatters } from '../../../i18n/useFormatters';
import type { Upload } from '../hooks/useUpload';

/** The progress or the failure of an upload. Renders nothing while there is none. */
export function UploadStatus({
  upload: { state, reset },
}: {
  upload: Upload;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const getErrorText = useErrorText();

  if (state.phase === 'idle') return null;

  if (state.phase === 'uploading') {
    return (
      <Card style={styles.card} testID="upload-progress">
        <ListRow
          icon="tray-arrow-up"
          iconColor={colors.violet}
          title={t('media.uploading')}
          subtitle={t('media.keepOpen')}
          trailing={
            <AppText variant="bodyStrong" isTabular>
              {formatPercent(state.fraction * 100)}
            </AppText>
          }
        />
        <ProgressBar fraction={state.fraction} color={colors.violet} style={styles.progress} />
        <Button label={t('common.cancel')} variant="secondary" size="small" onPress={reset} />
      </Card>
    );
  }

  return (
    <Card color={colors.red} style={styles.card} testID="upload-failed">
      <View role="alert">
        <ListRow
          icon="alert-circle-outline"
          iconColor={colors.red}
          title={t('media.uploadFailed')}
          subtitle={getErrorText(state.refusal.code, state.refusal.params)}
        />
      </View>
      {state.retry && <Button label={t('common.retry')} size="small" onPress={state.retry} />}
      <Button
        label={t(state.retry ? 'common.discard' : 'common.close')}
        variant="secondary"
        size="small"
        onPress={reset}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.xs },
  progress: { marginBottom: spacing.sm },
});
