import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/common/IconButton';
import { useAppSelector } from '../../../store/hooks';
import { selectSyncStatus } from '../../../store/sync/selectors';
import { STATUS_APPEARANCES } from '../statusAppearance';

/** A quiet header icon that shows only while something has not reached the server. */
export function SyncIndicator(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useAppSelector(selectSyncStatus);
  if (status === 'synced') return null;

  return (
    <IconButton
      {...STATUS_APPEARANCES[status]}
      label={t(`sync.status.${status}.title`)}
      variant="ghost"
      onPress={() => navigation.navigate('SyncStatus')}
      testID="sync-indicator"
    />
  );
}
