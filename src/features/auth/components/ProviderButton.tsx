import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OauthProviderInfo } from '../../../api/api.generated';
import { Button } from '../../../components/common/Button';
import type { IconName } from '../../../components/common/Icon';

export function getProviderIcon(providerName: string): IconName {
  return providerName === 'google' || providerName === 'apple' ? providerName : 'login';
}

interface ProviderButtonProps {
  provider: OauthProviderInfo;
  isLoading: boolean;
  onPress: () => void;
}

export function ProviderButton({ provider, ...buttonProps }: ProviderButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      label={t('auth.continueWith', { provider: provider.displayName })}
      icon={getProviderIcon(provider.name)}
      variant="secondary"
      size="medium"
      {...buttonProps}
    />
  );
}
