import { reloadAppAsync } from 'expo';
import { impactAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, setItemAsync } from 'expo-secure-store';
import { I18nManager } from 'react-native';

import { haptics } from '../haptics';
import { keepScreenAwake } from '../keepAwake';
import { layoutDirection, locale } from '../locale';
import { secureStorage } from '../secureStorage';
import { createSocket } from '../socket';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  reloadAppAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-haptics');
jest.mock('expo-keep-awake');
jest.mock('expo-localization');
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('haptics that the device cannot play are ignored', () => {
  jest.mocked(impactAsync).mockRejectedValue(new Error('unavailable'));

  expect(haptics.playImpact).not.toThrow();
});

test('each caller releases only its own hold on the screen', () => {
  jest.mocked(activateKeepAwakeAsync).mockResolvedValue();
  jest.mocked(deactivateKeepAwake).mockResolvedValue();
  const release = keepScreenAwake();
  keepScreenAwake();

  release();

  const [firstCall, secondCall] = jest.mocked(activateKeepAwakeAsync).mock.calls;
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([firstCall]);
  expect(secondCall).not.toEqual(firstCall);
});

test('language tags keep the order of preference', () => {
  const locales = [{ languageTag: 'de-CH' }, { languageTag: 'en-US' }];
  jest.mocked(getLocales).mockReturnValue(locales as ReturnType<typeof getLocales>);

  expect(locale.getLanguageTags()).toEqual(['de-CH', 'en-US']);
});

test('an unknown time zone is UTC', () => {
  jest
    .mocked(getCalendars)
    .mockReturnValue([{ timeZone: null }] as ReturnType<typeof getCalendars>);

  expect(locale.getTimeZone()).toBe('UTC');
});

test('a new layout direction is forced and reloads the app', async () => {
  const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

  await layoutDirection.setRightToLeft(true);

  expect(forceRtl).toHaveBeenCalledWith(true);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('the current layout direction does not reload the app', async () => {
  await layoutDirection.setRightToLeft(false);

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('secure storage writes an item that stays accessible on a locked phone', async () => {
  await secureStorage.setItem('account', 'token');

  expect(setItemAsync).toHaveBeenCalledWith('account', 'token', {
    keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('a socket that the app closed reports nothing further', () => {
  const webSocket = { onclose: null as null | (() => void), close: () => webSocket.onclose?.() };
  globalThis.WebSocket = jest.fn(() => webSocket) as unknown as typeof WebSocket;
  const handlers = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };

  createSocket('wss://api.test/ws', handlers).close();

  expect(handlers.onClose).not.toHaveBeenCalled();
});
