import { basename, dirname } from 'node:path';

/** An in-memory `KeyValueStore`. Each method is a mock, so a test can make it fail. */
export function createFakeKeyValueStore(entries = new Map<string, string>()) {
  return {
    entries,
    getItem: jest.fn(async (key) => entries.get(key) ?? null),
    multiGet: jest.fn(async (keys) => keys.map((key) => [key, entries.get(key) ?? null])),
    getAllKeys: jest.fn(async () => [...entries.keys()]),
    setItem: jest.fn(async (key, value) => void entries.set(key, value)),
    removeItem: jest.fn(async (key) => void entries.delete(key)),
    multiRemove: jest.fn(async (keys) => keys.forEach((key) => entries.delete(key))),
  };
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
