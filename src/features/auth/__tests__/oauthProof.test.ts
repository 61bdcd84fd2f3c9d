import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import type { Services } from '../../../services/types';
import { requestOauthProof } from '../oauthProof';

function createServices(redirectParams: Record<string, string> | null): Services {
  const services = createFakeServices();
  jest.spyOn(services.authBrowser, 'openAuthSession').mockResolvedValue(redirectParams);
  return services;
}

test('the browser receives the challenge but not the verifier', async () => {
  const services = createServices(null);

  await requestOauthProof(services, 'google');

  expect(services.authBrowser.openAuthSession).toHaveBeenCalledWith(
    'http://api.test/auth/oauth/google/start?codeChallenge=challenge&redirectUri=ironline%3A%2F%2Foauth',
  );
});

test('the returned code is paired with the verifier', async () => {
  const proof = await requestOauthProof(createServices({ code: 'abc' }), 'google');

  expect(proof).toEqual({ code: 'abc', codeVerifier: 'verifier' });
});

test.each([null, { error: 'cancelled' }])('cancelling with %j is not an error', async (params) => {
  expect(await requestOauthProof(createServices(params), 'google')).toBeNull();
});

test("the provider's failure is an error", async () => {
  await expect(requestOauthProof(createServices({ error: 'failed' }), 'google')).rejects.toThrow(
    'error=failed',
  );
});
