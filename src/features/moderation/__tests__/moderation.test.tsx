import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { FakeApi } from '../../../../test/fakes/FakeApi';
import { createTestStore } from '../../../../test/support/createTestStore';
import { advanceUntilSettled, pressButton } from '../../../../test/support/renderApp';
import { renderWithProviders } from '../../../../test/support/renderWithProviders';
import { BlockedLifters, LifterMenu } from '..';

const MAYA = { userId: 'maya', displayName: 'Maya' };

async function renderWithApi(element: ReactElement, api: FakeApi): Promise<void> {
  const services = createFakeServices({ fetch: api.fetch });
  renderWithProviders(element, { services, store: createTestStore({ services }) });
  await advanceUntilSettled();
}

async function openReport(): Promise<FakeApi> {
  const api = new FakeApi({ 'POST /reports': () => null });
  await renderWithApi(<LifterMenu lifter={MAYA} />, api);
  await pressButton('Actions for Maya');
  await pressButton('Report');
  return api;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a report requires a reason', async () => {
  await openReport();

  await pressButton('Send report');

  expect(screen.getByText('Choose a reason.')).toBeOnTheScreen();
});

test('a report sends its reason', async () => {
  const api = await openReport();

  fireEvent.press(screen.getByRole('radio', { name: 'Spam' }));
  await pressButton('Send report');

  expect(api.mutations).toEqual([
    { route: 'POST /reports', body: { userId: 'maya', reason: 'spam', details: '' } },
  ]);
});

test('an unblocked lifter leaves the block list', async () => {
  const blockedLifters = [MAYA];
  const api = new FakeApi({
    'GET /blocks': () => blockedLifters,
    'DELETE /blocks/maya': () => void blockedLifters.pop(),
  });
  await renderWithApi(<BlockedLifters />, api);

  await pressButton('Unblock');

  expect(screen.queryByText('Maya')).toBeNull();
});
