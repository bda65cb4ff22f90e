async function collectFile({ fileName, mimeType, chunks }) {
  const parts = [];
  for await (const chunk of chunks) parts.push(chunk);
  return { fileName, mimeType, bytes: new Uint8Array(Buffer.concat(parts)) };
}

export function createFakeFile(bytes, name = '') {
  return {
    name,
    byteCount: bytes.length,
    read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
    discard: jest.fn(),
  };
}

/** `queuePickedFile` sets what the user picks next; with an empty queue the user cancels. */
export function createFakeFileExchange() {
  const pickedFiles = [];
  const sharedFiles = [];
  const viewedFiles = [];
  return {
    sharedFiles,
    viewedFiles,
    queuePickedFile(name, bytes) {
      pickedFiles.push(createFakeFile(bytes, name));
      return pickedFiles.at(-1);
    },
    pickFile: jest.fn(async () => pickedFiles.shift()),
    /** The content of a cached file is its URI. */
    openCachedFile: jest.fn(async (uri) => createFakeFile(Buffer.from(uri))),
    shareFile: jest.fn(async (file) => void sharedFiles.push(await collectFile(file))),
    viewPdf: jest.fn(async (file) => void viewedFiles.push(await collectFile(file))),
  };
}
