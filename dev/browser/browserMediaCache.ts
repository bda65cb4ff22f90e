import type { MediaCache } from '@/services/platform/mediaCache';

import { readBlob } from './blobs';

/** In a browser the picker, the image encoder and the recorder return `blob:` URLs. */
export const browserMediaCache: MediaCache = {
  getByteCount: async (uri) => (await readBlob(uri)).size,
  appendToForm: async (form, fieldName, { uri, name }) =>
    form.append(fieldName, await readBlob(uri), name),
  deleteFile: (uri) => URL.revokeObjectURL(uri),
};
