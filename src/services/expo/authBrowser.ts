import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';
import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

import type { AuthBrowser, PkcePair } from '../authBrowser';

function toBase64Url(base64: string): string {
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

async function createPkcePair(): Promise<PkcePair> {
  // RFC 7636 requires at least 43 characters; one UUID has 36.
  const verifier = randomUUID() + randomUUID();
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, verifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return { verifier, challenge: toBase64Url(digest) };
}

export function createAuthBrowser(): AuthBrowser {
  const redirectUrl = createURL('oauth');
  return {
    redirectUrl,
    createPkcePair,
    async openAuthSession(url) {
      const result = await openAuthSessionAsync(url, redirectUrl);
      if (result.type !== 'success') return null;
      return Object.fromEntries(new URL(result.url).searchParams);
    },
  };
}
