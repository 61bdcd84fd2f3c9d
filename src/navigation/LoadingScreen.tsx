import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { Skeleton } from '../components/common/Skeleton';
import { SignOutButton } from '../features/account';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectSyncStatus } from '../store/sync/selectors';
import { syncNow } from '../store/sync/thunks';
import { selectAppStage } from './appStage';

const HOME_CARD_HEIGHTS = [56, 220, 104, 96];

/** Shown while the account is read from storage or downloaded for the first time. */
export function LoadingScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isPullStalled = useAppSelector(
    (state) => selectAppStage(state) === 'awaitingPull' && selectSyncStatus(state) !== 'syncing',
  );

  return (
    <Screen>
      {isPullStalled ? (
        <EmptyState
          icon="cloud-off-outline"
          title={t('common.offline.title')}
          message={t('account.firstDownloadFailed')}
          action={{ label: t('common.retry'), onPress: () => void dispatch(syncNow()) }}
        >
          <SignOutButton variant="ghost" />
        </EmptyState>
      ) : (
        <Skeleton heights={HOME_CARD_HEIGHTS} />
      )}
    </Screen>
  );
}
