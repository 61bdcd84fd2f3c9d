import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type Account,
  useLinkIdentityMutation,
  useListOauthProvidersQuery,
} from '../../../api/api.generated';
import { Badge } from '../../../components/common/Badge';
import { Button } from '../../../components/common/Button';
import { ListRow } from '../../../components/common/ListRow';
import { ListSection } from '../../../components/common/ListSection';
import { colors } from '../../../constants/theme';
import { getProviderIcon, RequestError, useOauthFlow } from '../../auth';

export function SignInMethods({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: providers = [] } = useListOauthProvidersQuery();
  const [linkIdentity] = useLinkIdentityMutation();
  const { startFlow, pendingProviderName, error } = useOauthFlow((oauthProof) =>
    linkIdentity({ oauthProof }).unwrap(),
  );

  return (
    <>
      <ListSection title={t('account.signInMethods')}>
        <ListRow
          icon="lock-outline"
          title={t(account.hasPassword ? 'account.changePassword' : 'account.setPassword')}
          onPress={() =>
            navigation.navigate(account.hasPassword ? 'ChangePassword' : 'SetPassword')
          }
        />
        {providers.map(({ name, displayName }) => (
          <ListRow
            key={name}
            icon={getProviderIcon(name)}
            title={displayName}
            action={
              account.linkedProviders.includes(name) ? (
                <Badge label={t('account.linked')} icon="check" color={colors.green} />
              ) : (
                <Button
                  label={t('account.link')}
                  accessibilityLabel={t('account.linkProvider', { provider: displayName })}
                  variant="secondary"
                  size="small"
                  isLoading={name === pendingProviderName}
                  onPress={() => startFlow(name)}
                />
              )
            }
          />
        ))}
      </ListSection>
      <RequestError error={error} />
    </>
  );
}
