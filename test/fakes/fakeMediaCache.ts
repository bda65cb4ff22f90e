/** The size in bytes of each cached file, by URI. The fake picker, encoder and recorder add to it. */
export const cachedMediaSizes = new Map();

export function createFakeMediaCache() {
  cachedMediaSizes.clear();
  return {
    getByteCount: async (uri) => cachedMediaSizes.get(uri),
    async appendToForm(form, fieldName, { uri }) {
      if (!cachedMediaSizes.has(uri)) throw new Error(`${uri} does not exist`);
      form.append(fieldName, uri);
    },
    deleteFile: (uri) => void cachedMediaSizes.delete(uri),
  };
}
