import type { KeyValueStore } from '@/services/platform/services';

export interface EntryWrite {
  key: string;
  value: string;
  /** Absent for a new key. Called only to revert the write. */
  getPreviousValue?: () => string;
}

async function filterStoredWrites(
  keyValueStore: KeyValueStore,
  writes: readonly EntryWrite[],
): Promise<readonly EntryWrite[]> {
  const storedValues = new Map(await keyValueStore.multiGet(writes.map(({ key }) => key)));
  return writes.filter(({ key, value }) => storedValues.get(key) === value);
}

async function revertWrites(
  keyValueStore: KeyValueStore,
  writes: readonly EntryWrite[],
): Promise<void> {
  const newKeys: string[] = [];
  const previousEntries: [string, string][] = [];
  for (const { key, getPreviousValue } of writes) {
    if (getPreviousValue) previousEntries.push([key, getPreviousValue()]);
    else newKeys.push(key);
  }
  await Promise.all([
    newKeys.length > 0 ? keyValueStore.multiRemove(newKeys) : undefined,
    previousEntries.length > 0 ? keyValueStore.multiSet(previousEntries) : undefined,
  ]);
}

/**
 * Stores `writes` in one call, and resolves to the error of each key that is not stored.
 *
 * Android's `multiSet` is one transaction. That of iOS continues past a failed entry and afterwards
 * returns even the values that never reached the disk, so a failed call is reverted as a whole.
 */
export async function writeEntries(
  keyValueStore: KeyValueStore,
  writes: readonly EntryWrite[],
): Promise<Map<string, unknown>> {
  if (writes.length === 0) return new Map();
  try {
    await keyValueStore.multiSet(writes.map(({ key, value }) => [key, value]));
    return new Map();
  } catch (rejection) {
    // AsyncStorage rejects with an array of errors.
    const [error] = [rejection].flat();
    const errors = new Map(writes.map(({ key }) => [key, error]));
    const storedWrites = await filterStoredWrites(keyValueStore, writes).catch(() => writes);
    const unrevertedWrites = await revertWrites(keyValueStore, storedWrites).then(
      () => [],
      () => filterStoredWrites(keyValueStore, storedWrites).catch(() => []),
    );
    for (const { key } of unrevertedWrites) errors.delete(key);
    return errors;
  }
}
