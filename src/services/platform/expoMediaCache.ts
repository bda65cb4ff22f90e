import { File } from 'expo-file-system';

import type { MediaCache } from './mediaCache';

export const expoMediaCache: MediaCache = {
  getByteCount: (uri) => Promise.resolve(new File(uri).size),
  appendToForm(form, fieldName, { uri, name, mimeType }) {
    // React Native's XMLHttpRequest streams a part from its `uri`. The DOM's types lack this form.
    form.append(fieldName, { uri, name, type: mimeType } as unknown as Blob);
    return Promise.resolve();
  },
  deleteFile(uri) {
    try {
      new File(uri).delete();
    } catch {
      // The file is missing, or stays until `FileStore.clearCache` runs at the next launch.
    }
  },
};
