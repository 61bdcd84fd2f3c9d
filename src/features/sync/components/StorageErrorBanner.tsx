import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '../../../components/common/Card';
import { IconButton } from '../../../components/common/IconButton';
import { ListRow } from '../../../components/common/ListRow';
import { colors, spacing } from '../../../constants/theme';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  selectHasUnreadableData,
  selectHasWriteFailed,
  writeFailureChanged,
} from '../../../store/storageStatus/storageStatusSlice';

/** Floats above every screen after the phone's storage failed to write or to read. */
export function StorageErrorBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { top } = useSafeAreaInsets();
  const hasWriteFailed = useAppSelector(selectHasWriteFailed);
  const hasUnreadableData = useAppSelector(selectHasUnreadableData);
  const [isReadFailureDismissed, setIsReadFailureDismissed] = useState(false);
  if (!hasWriteFailed && (!hasUnreadableData || isReadFailureDismissed)) return null;

  function dismissBanner(): void {
    if (hasWriteFailed) dispatch(writeFailureChanged(false));
    else setIsReadFailureDismissed(true);
  }

  function openSyncStatus(): void {
    dismissBanner();
    navigation.navigate('SyncStatus');
  }

  const rowProps = hasWriteFailed
    ? { title: t('sync.writeFailedTitle'), subtitle: t('sync.writeFailedMessage') }
    : {
        title: t('sync.status.paused.title'),
        subtitle: t('sync.readFailedHint'),
        onPress: openSyncStatus,
      };

  return (
    <View role="alert" style={[styles.banner, { top: top + spacing.xs }]}>
      <Card style={styles.card}>
        <ListRow
          {...rowProps}
          icon="database-alert-outline"
          iconColor={colors.orange}
          action={
            <IconButton
              icon="close"
              label={t('common.close')}
              variant="ghost"
              onPress={dismissBanner}
            />
          }
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', start: spacing.lg, end: spacing.lg, zIndex: 1 },
  card: {
    paddingVertical: 0,
    paddingStart: spacing.md,
    paddingEnd: 0,
    borderColor: colors.orange,
    backgroundColor: colors.raised,
  },
});
