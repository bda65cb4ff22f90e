import { clear, createStore, del, delMany, entries, get, keys, set, setMany } from 'idb-keyval';

import type { FileStore, KeyValueStore, SecretStore } from '@/services/platform/services';

// IndexedDB, because localStorage holds only about 5 MB.
const records = createStore('arzi-records', 'entries');
const files = createStore('arzi-files', 'entries');
const secrets = createStore('arzi-secrets', 'entries');

export const browserKeyValueStore: KeyValueStore = {
  getItem: async (key) => (await get<string>(key, records)) ?? null,
  async multiGet(requestedKeys) {
    // One query, as in AsyncStorage. `getMany` makes a request for each key.
    const values = new Map(await entries<string, string>(records));
    return requestedKeys.map((key) => [key, values.get(key) ?? null]);
  },
  getAllKeys: () => keys<string>(records),
  setItem: (key, value) => set(key, value, records),
  multiSet: (newEntries) =>
    setMany(
      newEntries.map((entry) => [...entry]),
      records,
    ),
  removeItem: (key) => del(key, records),
  multiRemove: (removedKeys) => delMany([...removedKeys], records),
};

export const browserFileStore: FileStore = {
  readFile: async (path) => (await get<Uint8Array<ArrayBuffer>>(path, files)) ?? null,
  writeFile: (path, bytes) => set(path, bytes, files),
  listFiles: async (directoryPath) =>
    (await keys<string>(files))
      .filter((path) => path.startsWith(`${directoryPath}/`))
      .map((path) => path.slice(directoryPath.length + 1)),
  deleteFile: (path) => del(path, files),
  deleteAllFiles: () => clear(files),
  // Picked and recorded files are blobs, which the browser releases with the page.
  clearCache: () => Promise.resolve(),
};

export const browserSecretStore: SecretStore = {
  getSecret: async (name) => (await get<string>(name, secrets)) ?? null,
  setSecret: (name, value) => set(name, value, secrets),
  deleteSecret: (name) => del(name, secrets),
};
