import { File, Paths } from 'expo-file-system';

/** Deletes a picker's copy of a file. A `uri` outside the cache directory is left untouched. */
export function deleteCachedFile(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  try {
    new File(uri).delete();
  } catch {
    // The system evicts the cache eventually, so a failure must not fail the caller.
  }
}
