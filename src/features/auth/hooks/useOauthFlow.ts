import { useState } from 'react';

import type { OauthGrant } from '../../../api/api.generated';
import { useServices } from '../../../services/ServicesContext';
import { requestOauthGrant } from '../oauthGrant';

interface OauthFlow {
  startFlow: (providerName: string) => Promise<void>;
  /** The provider whose flow is running. */
  pendingProviderName: string | null;
  /** Why the last flow or `redeemGrant` failed. Cancelling is not a failure. */
  error: unknown;
}

export function useOauthFlow(redeemGrant: (grant: OauthGrant) => Promise<unknown>): OauthFlow {
  const services = useServices();
  const [pendingProviderName, setPendingProviderName] = useState<string | null>(null);
  const [error, setError] = useState<unknown>();

  async function startFlow(providerName: string): Promise<void> {
    if (pendingProviderName !== null) return;
    setPendingProviderName(providerName);
    setError(undefined);
    try {
      const grant = await requestOauthGrant(services, providerName);
      if (grant) await redeemGrant(grant);
    } catch (flowError) {
      setError(flowError);
    } finally {
      setPendingProviderName(null);
    }
  }

  return { startFlow, pendingProviderName, error };
}
