import { z } from 'zod/mini';

import type { KeyValueStore } from '@/services/platform/services';

import { decodeRecord, type UnreadableReason, WriteRefusedError } from './storedRecord';

export const DAMAGED_KEY_PREFIX = 'damaged:';

/** An object stored under one key, such as the profile or the bookmarks. */
export interface RecordFormat<Value> {
  key: string;
  schemaVersion: number;
  schema: z.core.$ZodType<Value>;
  createDefault: () => Value;
}

export interface LoadedRecord<Value> {
  value: Value;
  /** Why `value` is the default although a record is stored. */
  unreadableReason?: UnreadableReason;
}

export async function readRecord<Value>(
  keyValueStore: KeyValueStore,
  format: RecordFormat<Value>,
): Promise<LoadedRecord<Value>> {
  const json = await keyValueStore.getItem(format.key);
  if (json === null) return { value: format.createDefault() };
  const decoded = decodeRecord(json, format.schema, format.schemaVersion);
  return 'value' in decoded
    ? decoded
    : { value: format.createDefault(), unreadableReason: decoded.reason };
}

/** Refuses to replace a newer record, and keeps a copy of a damaged one under another key. */
export async function writeRecord<Value>(
  keyValueStore: KeyValueStore,
  { key, schema, schemaVersion }: RecordFormat<Value>,
  { value, unreadableReason }: LoadedRecord<Value>,
): Promise<void> {
  if (unreadableReason === 'newer') {
    throw new WriteRefusedError(
      'newerFormat',
      `Record "${key}" has a schemaVersion above ${schemaVersion}`,
    );
  }
  if (unreadableReason === 'damaged') {
    await keyValueStore.setItem(
      `${DAMAGED_KEY_PREFIX}${key}:${Date.now()}`,
      (await keyValueStore.getItem(key)) ?? '',
    );
  }
  await keyValueStore.setItem(key, JSON.stringify({ schemaVersion, ...z.parse(schema, value) }));
}
