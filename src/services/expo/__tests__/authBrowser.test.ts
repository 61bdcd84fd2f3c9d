import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';
import { createHash } from 'node:crypto';

import { createAuthBrowser } from '../authBrowser';

jest.mock('expo-linking', () => ({ createURL: (path: string) => `ironline://${path}` }));
jest.mock('expo-web-browser');
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual<typeof import('node:crypto')>('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: crypto.randomUUID,
    digestStringAsync: async (algorithm: string, text: string, options: { encoding: 'base64' }) =>
      crypto.createHash(algorithm).update(text).digest(options.encoding),
  };
});

test('the PKCE challenge is the base64url SHA-256 of the verifier', async () => {
  const { verifier, challenge } = await createAuthBrowser().createPkcePair();

  expect(challenge).toBe(createHash('sha256').update(verifier).digest('base64url'));
});

test('the PKCE verifier has the length and characters that RFC 7636 allows', async () => {
  expect((await createAuthBrowser().createPkcePair()).verifier).toMatch(/^[\w.~-]{43,128}$/);
});

test("a finished session resolves to the redirect's parameters", async () => {
  jest
    .mocked(openAuthSessionAsync)
    .mockResolvedValue({ type: 'success', url: 'ironline://oauth?code=a%2Bb' });

  expect(await createAuthBrowser().openAuthSession('https://api.test/start')).toEqual({
    code: 'a+b',
  });
});

test('a cancelled session resolves to null', async () => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: WebBrowserResultType.CANCEL });

  expect(await createAuthBrowser().openAuthSession('https://api.test/start')).toBeNull();
});
