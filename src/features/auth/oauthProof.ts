import type { OauthProof } from '../../api/api.generated';
import type { Services } from '../../services/types';

/**
 * Runs the server's OAuth flow in the system browser. Resolves to the single-use code with its PKCE
 * verifier, or to null when the user cancels.
 */
export async function requestOauthProof(
  { apiUrl, authBrowser }: Services,
  providerName: string,
): Promise<OauthProof | null> {
  const { verifier, challenge } = await authBrowser.createPkcePair();
  const query = new URLSearchParams({
    codeChallenge: challenge,
    redirectUri: authBrowser.redirectUrl,
  });
  const result = await authBrowser.openAuthSession(
    `${apiUrl}/auth/oauth/${providerName}/start?${query}`,
  );
  if (result === null || result.error === 'cancelled') return null;
  if (!result.code) throw new Error(`OAuth with ${providerName} returned error=${result.error}`);
  return { code: result.code, codeVerifier: verifier };
}
