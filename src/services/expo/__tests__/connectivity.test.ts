import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import { appState, network } from '../connectivity';

jest.mock('expo-network');
jest.useFakeTimers();

const listener = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(addNetworkStateListener).mockReturnValue({ remove: jest.fn() });
});

test('the network reports its current state after subscribing', async () => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: false });

  network.subscribe(listener);
  await jest.runAllTimersAsync();

  expect(listener.mock.calls).toEqual([[false]]);
});

test('a late initial state does not override a change', async () => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: false });

  network.subscribe(listener);
  jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected: true });
  await jest.runAllTimersAsync();

  expect(listener.mock.calls).toEqual([[true]]);
});

test('an unreadable network state counts as connected', async () => {
  jest.mocked(getNetworkStateAsync).mockRejectedValue(new Error('no access'));

  network.subscribe(listener);
  await jest.runAllTimersAsync();

  expect(listener.mock.calls).toEqual([[true]]);
});

test('the app state ignores the inactive state under a system prompt', () => {
  appState.subscribe(listener);
  const emitChange = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];

  (['inactive', 'background', 'active'] as const).forEach((status) => emitChange?.(status));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
