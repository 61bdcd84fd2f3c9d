import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentService } from '../documents';
import { deleteCachedFile } from './deleteCachedFile';

export const documents: DocumentService = {
  async pickDocument() {
    // No type filter: Android providers label CSV files with many different MIME types.
    const result = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (asset === undefined) return null;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      byteCount: file.size,
      readText: () => file.text().finally(() => deleteCachedFile(file.uri)),
    };
  },
};
