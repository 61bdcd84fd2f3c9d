import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../components/common/ErrorState';
import { Screen } from '../components/common/Screen';
import { SignOutButton } from '../features/account';
import { useAppDispatch } from '../store/hooks';
import { retryLoad } from '../store/session/thunks';

export function LoadFailedScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Screen>
      <ErrorState message={t('account.loadFailed')} onRetry={() => void dispatch(retryLoad())}>
        <SignOutButton variant="ghost" />
      </ErrorState>
    </Screen>
  );
}
