import Constants from 'expo-constants';

import { getApiUrl } from '../apiUrl';

jest.mock('expo-constants', () => ({ expoConfig: null }));

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
  delete process.env.EXPO_PUBLIC_API_HOST;
  jest.restoreAllMocks();
});

test('the configured URL loses its trailing slash', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com/';

  expect(getApiUrl()).toBe('https://api.example.com');
});

test("in development the API is on Metro's host", () => {
  jest.replaceProperty(Constants, 'expoConfig', {
    name: '',
    slug: '',
    hostUri: '192.168.1.20:8081',
  });

  expect(getApiUrl()).toBe('http://192.168.1.20:8000');
});

test('a debug build, which has no hostUri, uses EXPO_PUBLIC_API_HOST', () => {
  process.env.EXPO_PUBLIC_API_HOST = '192.168.1.20';

  expect(getApiUrl()).toBe('http://192.168.1.20:8000');
});

test('a release build without a URL fails at start', () => {
  expect(getApiUrl).toThrow('EXPO_PUBLIC_API_URL must be set');
});
