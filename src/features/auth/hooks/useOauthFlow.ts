import { useState } from 'react';

import type { OauthProof } from '../../../api/api.generated';
import { useServices } from '../../../services/ServicesContext';
import { requestOauthProof } from '../oauthProof';

interface OauthFlow {
  startFlow: (providerName: string) => Promise<void>;
  /** The provider whose flow is running. */
  pendingProviderName: string | null;
  /** Why the last flow or `redeemProof` failed. Cancelling is not a failure. */
  error: unknown;
}

export function useOauthFlow(redeemProof: (proof: OauthProof) => Promise<unknown>): OauthFlow {
  const services = useServices();
  const [pendingProviderName, setPendingProviderName] = useState<string | null>(null);
  const [error, setError] = useState<unknown>();

  async function startFlow(providerName: string): Promise<void> {
    if (pendingProviderName !== null) return;
    setPendingProviderName(providerName);
    setError(undefined);
    try {
      const proof = await requestOauthProof(services, providerName);
      if (proof) await redeemProof(proof);
    } catch (flowError) {
      setError(flowError);
    } finally {
      setPendingProviderName(null);
    }
  }

  return { startFlow, pendingProviderName, error };
}
