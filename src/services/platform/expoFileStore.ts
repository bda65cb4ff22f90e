import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from './services';

export const OUTGOING_DIRECTORY_NAME = 'Outgoing';

/** Where Expo's modules and this app leave copies of the user's documents, photos and recordings. */
const CACHE_DIRECTORY_NAMES = [
  OUTGOING_DIRECTORY_NAME,
  'Print',
  'ImagePicker',
  'ImageManipulator',
  'DocumentPicker',
  'Audio',
  'ExpoAudio',
];

function getRootDirectory(): Directory {
  return new Directory(Paths.document, 'arzi');
}

function deleteEntry(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Turns an exception of the synchronous file API into a rejection. */
function runAsync<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation);
}

export const expoFileStore: FileStore = {
  async readFile(path) {
    const file = new File(getRootDirectory(), path);
    return file.exists ? file.bytes() : null;
  },
  async writeFile(path, bytes) {
    const temporaryFile = new File(getRootDirectory(), `${path}.partial`);
    temporaryFile.create({ intermediates: true, overwrite: true });
    try {
      temporaryFile.write(bytes);
    } catch (error) {
      deleteEntry(temporaryFile);
      throw error;
    }
    await temporaryFile.move(new File(getRootDirectory(), path), { overwrite: true });
  },
  listFiles: (directoryPath) =>
    runAsync(() => {
      const directory = new Directory(getRootDirectory(), directoryPath);
      return directory.exists ? directory.list().map(({ name }) => name) : [];
    }),
  deleteFile: (path) => runAsync(() => deleteEntry(new File(getRootDirectory(), path))),
  deleteAllFiles: () => runAsync(() => deleteEntry(getRootDirectory())),
  clearCache: () =>
    runAsync(() => {
      for (const name of CACHE_DIRECTORY_NAMES) deleteEntry(new Directory(Paths.cache, name));
    }),
};
