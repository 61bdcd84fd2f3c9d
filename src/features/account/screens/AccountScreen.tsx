import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetAccountQuery } from '../../../api/api.generated';
import { getErrorCode, isConnectionError } from '../../../api/errors';
import { ErrorState } from '../../../components/common/ErrorState';
import { ListCard } from '../../../components/common/ListCard';
import { ListRow } from '../../../components/common/ListRow';
import { NeedsConnection } from '../../../components/common/NeedsConnection';
import { Screen } from '../../../components/common/Screen';
import { Skeleton } from '../../../components/common/Skeleton';
import { StackHeader } from '../../../components/common/StackHeader';
import { isolateText } from '../../../i18n/bidi';
import { useErrorText } from '../../../i18n/useErrorText';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectEmail } from '../../../store/session/selectors';
import { SignInMethods } from '../components/SignInMethods';
import { SignOutButton } from '../components/SignOutButton';

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const email = useAppSelector(selectEmail);
  const {
    data: account,
    error,
    refetch,
  } = useGetAccountQuery(undefined, { refetchOnMountOrArgChange: true });

  function renderOnlineContent(): ReactElement {
    if (isConnectionError(error)) return <NeedsConnection onRetry={refetch} />;
    if (error) return <ErrorState message={getErrorText(getErrorCode(error))} onRetry={refetch} />;
    if (!account) return <Skeleton heights={[156, 66]} />;
    const { hasPassword, linkedProviders } = account;
    return (
      <>
        <SignInMethods account={account} />
        <ListCard>
          <ListRow
            icon="trash-can-outline"
            title={t('account.delete.title')}
            isDestructive
            onPress={() =>
              navigation.navigate('DeleteAccount', {
                hasPassword,
                linkedProviderNames: linkedProviders,
              })
            }
          />
        </ListCard>
      </>
    );
  }

  return (
    <Screen
      header={<StackHeader title={t('account.title')} />}
      footer={<SignOutButton variant="secondary" />}
    >
      <ListCard>
        <ListRow icon="email-outline" title={t('auth.email')} subtitle={isolateText(email ?? '')} />
      </ListCard>
      {renderOnlineContent()}
    </Screen>
  );
}
