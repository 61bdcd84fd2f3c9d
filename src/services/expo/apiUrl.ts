import Constants from 'expo-constants';

const DEFAULT_DEVELOPMENT_PORT = '8000';

/** Expo Go reports Metro's address. A debug build does not, so `npm run dev` passes the host. */
function getDevelopmentHost(): string | undefined {
  const metroAddress = Constants.expoConfig?.hostUri;
  return metroAddress
    ? new URL(`http://${metroAddress}`).hostname
    : process.env.EXPO_PUBLIC_API_HOST;
}

/** Returns EXPO_PUBLIC_API_URL or, in development, the API on the machine that runs Metro. */
export function getApiUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl.replace(/\/+$/, '');

  const host = getDevelopmentHost();
  if (!host) throw new Error('EXPO_PUBLIC_API_URL must be set for a release build');
  return `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_DEVELOPMENT_PORT}`;
}
