import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/common/Button';
import { ErrorState } from '../components/common/ErrorState';
import { Screen } from '../components/common/Screen';
import { useAppDispatch } from '../store/hooks';
import { retryLoad, signOut } from '../store/session/thunks';

export function LoadFailedScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Screen>
      <ErrorState message={t('account.loadFailed')} onRetry={() => void dispatch(retryLoad())}>
        <Button
          label={t('account.signOut')}
          variant="ghost"
          size="medium"
          onPress={() => void dispatch(signOut())}
        />
      </ErrorState>
    </Screen>
  );
}
