import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingService } from '../sharing';
import { createBearerHeaders } from './bearerHeaders';

/** Returns an empty directory, so that at most one download occupies the cache. */
function resetDownloadDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'downloads');
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
}

export const sharing: SharingService = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async downloadFile({ url, token, fileName, mimeType, signal }) {
    const destination = new File(resetDownloadDirectory(), fileName);
    const file = await File.downloadFileAsync(url, destination, {
      headers: createBearerHeaders(token),
      signal,
    });
    return { uri: file.uri, mimeType };
  },

  shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
};
