import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { IconCircle } from '../../../components/common/IconCircle';
import { useConfirm } from '../../../components/common/overlays/ConfirmProvider';
import { Screen } from '../../../components/common/Screen';
import { StackHeader } from '../../../components/common/StackHeader';
import { colors, spacing } from '../../../constants/theme';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { discardUnreadableData, retryLoad } from '../../../store/session/thunks';
import {
  selectPendingCount,
  selectRejectedEntries,
  selectSyncStatus,
} from '../../../store/sync/selectors';
import { syncNow } from '../../../store/sync/thunks';
import { RejectedEntryCard } from '../components/RejectedEntryCard';
import { STATUS_APPEARANCES } from '../statusAppearance';

/** The next rejections appear as these are resolved. */
const MAX_SHOWN_REJECTION_COUNT = 20;

export function SyncStatusScreen(): ReactElement {
  const { t } = useTranslation();
  const status = useAppSelector(selectSyncStatus);
  const pendingCount = useAppSelector(selectPendingCount);
  const rejectedEntries = useAppSelector(selectRejectedEntries);

  return (
    <Screen
      header={<StackHeader title={t('sync.title')} />}
      footer={status === 'paused' ? <RecoveryButtons /> : <SyncButton />}
    >
      <Card style={styles.status}>
        <IconCircle {...STATUS_APPEARANCES[status]} size={64} />
        <AppText variant="subheading" role="heading" aria-live="polite" isCentered>
          {t(`sync.status.${status}.title`)}
        </AppText>
        <AppText variant="detail" color={colors.textSecondary} isCentered>
          {t(`sync.status.${status}.message`)}
        </AppText>
        {pendingCount > 0 && <Badge label={t('sync.pendingCount', { count: pendingCount })} />}
      </Card>
      {rejectedEntries.slice(0, MAX_SHOWN_REJECTION_COUNT).map((entry) => (
        <RejectedEntryCard key={entry.operation.id} entry={entry} />
      ))}
    </Screen>
  );
}

function SyncButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isSyncing, setIsSyncing] = useState(false);

  async function runSync(): Promise<void> {
    setIsSyncing(true);
    await dispatch(syncNow());
    setIsSyncing(false);
  }

  return <Button label={t('sync.syncNow')} isLoading={isSyncing} onPress={() => void runSync()} />;
}

function RecoveryButtons(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();

  async function downloadAgain(): Promise<void> {
    const isConfirmed = await confirm({
      icon: 'cloud-download-outline',
      title: t('sync.downloadAgain'),
      message: t('sync.downloadAgainMessage'),
      confirmLabel: t('common.continue'),
    });
    if (isConfirmed) await dispatch(discardUnreadableData());
  }

  return (
    <>
      <Button label={t('common.retry')} onPress={() => void dispatch(retryLoad())} />
      <Button
        label={t('sync.downloadAgain')}
        variant="secondary"
        onPress={() => void downloadAgain()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
});
