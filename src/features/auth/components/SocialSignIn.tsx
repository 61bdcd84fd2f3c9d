import type { ReactElement } from 'react';

import {
  useExchangeOauthCodeMutation,
  useListOauthProvidersQuery,
} from '../../../api/api.generated';
import { useAppDispatch } from '../../../store/hooks';
import { openSession } from '../../../store/session/thunks';
import { useOauthFlow } from '../hooks/useOauthFlow';
import { ProviderButton } from './ProviderButton';
import { RequestError } from './RequestError';

/** One button for each provider that the server has configured. */
export function SocialSignIn(): ReactElement {
  const dispatch = useAppDispatch();
  const { data: providers = [] } = useListOauthProvidersQuery();
  const [exchangeCode] = useExchangeOauthCodeMutation();
  const { startFlow, pendingProviderName, error } = useOauthFlow(async (oauthProof) => {
    await dispatch(openSession(await exchangeCode({ oauthProof }).unwrap()));
  });

  return (
    <>
      <RequestError error={error} />
      {providers.map((provider) => (
        <ProviderButton
          key={provider.name}
          provider={provider}
          isLoading={provider.name === pendingProviderName}
          onPress={() => startFlow(provider.name)}
        />
      ))}
    </>
  );
}
