import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type Account,
  useLinkIdentityMutation,
  useListOauthProvidersQuery,
  useUnlinkIdentityMutation,
} from '../../../api/api.generated';
import { Button } from '../../../components/common/Button';
import { ListRow } from '../../../components/common/ListRow';
import { ListSection } from '../../../components/common/ListSection';
import { useConfirm } from '../../../components/common/overlays/ConfirmProvider';
import { getProviderIcon, RequestError, useOauthFlow } from '../../auth';

export function SignInMethods({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { data: providers = [] } = useListOauthProvidersQuery();
  const [linkIdentity] = useLinkIdentityMutation();
  const [unlinkIdentity, unlinking] = useUnlinkIdentityMutation();
  const linking = useOauthFlow((oauthProof) => linkIdentity({ oauthProof }).unwrap());

  function startLinking(name: string): void {
    unlinking.reset();
    void linking.startFlow(name);
  }

  async function confirmUnlinking(name: string, displayName: string): Promise<void> {
    const isConfirmed = await confirm({
      icon: 'link-variant-off',
      title: t('account.unlinkTitle', { provider: displayName }),
      confirmLabel: t('account.unlink'),
      isDestructive: true,
    });
    if (isConfirmed) await unlinkIdentity({ provider: name });
  }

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
        {providers.map(({ name, displayName }) => {
          const isLinked = account.linkedProviders.includes(name);
          return (
            <ListRow
              key={name}
              icon={getProviderIcon(name)}
              title={displayName}
              subtitle={isLinked ? t('account.linked') : undefined}
              action={
                <Button
                  label={t(isLinked ? 'account.unlink' : 'account.link')}
                  accessibilityLabel={`${t(isLinked ? 'account.unlink' : 'account.link')}, ${displayName}`}
                  variant="secondary"
                  size="small"
                  isLoading={name === linking.pendingProviderName}
                  onPress={() =>
                    isLinked ? confirmUnlinking(name, displayName) : startLinking(name)
                  }
                />
              }
            />
          );
        })}
      </ListSection>
      <RequestError error={unlinking.error ?? linking.error} />
    </>
  );
}
