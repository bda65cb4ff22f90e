import { basename, dirname } from 'node:path';

/** An in-memory `KeyValueStore`. Each method is a mock, so a test can make it fail. */
export function createFakeKeyValueStore(entries = new Map<string, string>()) {
  const setItem = jest.fn(async (key, value) => void entries.set(key, value));
  return {
    entries,
    getItem: jest.fn(async (key) => entries.get(key) ?? null),
    multiGet: jest.fn(async (keys) => keys.map((key) => [key, entries.get(key) ?? null])),
    getAllKeys: jest.fn(async () => [...entries.keys()]),
    setItem,
    // Not atomic, as on iOS. Each entry goes through `setItem`, so a fault there fails part of a batch.
    multiSet: jest.fn(async (newEntries) => {
      if (newEntries.length === 0) throw new Error('Expected array of key-value pairs');
      const errors = [];
      for (const entry of newEntries) await setItem(...entry).catch((error) => errors.push(error));
      if (errors.length > 0) throw errors;
    }),
    removeItem: jest.fn(async (key) => void entries.delete(key)),
    multiRemove: jest.fn(async (keys) => keys.forEach((key) => entries.delete(key))),
  };
}

/** Rejects the write of each entry, alone or in a batch, for which `isFailing(key)` is true. */
export function failWrites({ entries, setItem }, isFailing) {
  setItem.mockImplementation(async (key, value) => {
    if (isFailing(key)) throw new Error('database or disk is full');
    entries.set(key, value);
  });
}

export function createFakeFileStore(files = new Map<string, Uint8Array>()) {
  return {
    files,
    readFile: jest.fn(async (path) => files.get(path) ?? null),
    writeFile: jest.fn(async (path, bytes) => void files.set(path, bytes)),
    listFiles: jest.fn(async (directoryPath) =>
      [...files.keys()]
        .filter((path) => dirname(path) === directoryPath)
        .map((path) => basename(path)),
    ),
    deleteFile: jest.fn(async (path) => void files.delete(path)),
    deleteAllFiles: jest.fn(async () => files.clear()),
    clearCache: jest.fn(async () => {}),
  };
}

export function createFakeSecretStore(secrets = new Map<string, string>()) {
  return {
    secrets,
    getSecret: jest.fn(async (name) => secrets.get(name) ?? null),
    setSecret: jest.fn(async (name, value) => void secrets.set(name, value)),
    deleteSecret: jest.fn(async (name) => void secrets.delete(name)),
  };
}
