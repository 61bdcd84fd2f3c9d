import { createBearerHeaders } from '../../../src/services/expo/bearerHeaders';

/** Downloads `url` into memory, because an HTML element cannot send a header. */
export async function fetchObjectUrl(
  url: string,
  token: string | null,
  signal?: AbortSignal,
): Promise<string> {
  const response = await fetch(url, { headers: createBearerHeaders(token), signal });
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  return URL.createObjectURL(await response.blob());
}
