import type { MediaCache } from '@/services/platform/mediaCache';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** In a browser the picker, the image encoder and the recorder return `blob:` URLs. */
export const browserMediaCache: MediaCache = {
  getByteCount: async (uri) => (await readBlob(uri)).size,
  appendToForm: async (form, fieldName, { uri, name }) =>
    form.append(fieldName, await readBlob(uri), name),
  deleteFile: (uri) => URL.revokeObjectURL(uri),
};
