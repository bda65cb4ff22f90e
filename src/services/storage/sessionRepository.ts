import { z } from 'zod';

import type { Services } from '@/services/platform/services';

import { readRecord, type RecordFormat, writeRecord } from './recordRepository';

const accountSchema = z.object({ userId: z.string(), email: z.string() });

export type Account = z.infer<typeof accountSchema>;

export interface StoredSession {
  account: Account;
  token: string;
}

/** A token counts only together with this record, which, unlike the iOS keychain, no reinstall keeps. */
export const ACCOUNT_FORMAT: RecordFormat<{ account?: Account }> = {
  key: 'session',
  schemaVersion: 1,
  schema: z.object({ account: accountSchema }),
  createDefault: () => ({}),
};

/** Deletes a token that has no account record. */
export async function readSession({
  keyValueStore,
  secretStore,
}: Services): Promise<StoredSession | undefined> {
  const token = await secretStore.getSecret('sessionToken');
  if (!token) return undefined;
  const { account } = (await readRecord(keyValueStore, ACCOUNT_FORMAT)).value;
  if (!account) await secretStore.deleteSecret('sessionToken');
  return account && { account, token };
}

/** The old record goes first, so that an interruption never pairs a token with another account. */
export async function writeSession(
  { keyValueStore, secretStore }: Services,
  { account, token }: StoredSession,
): Promise<void> {
  await keyValueStore.removeItem(ACCOUNT_FORMAT.key);
  await secretStore.setSecret('sessionToken', token);
  await writeRecord(keyValueStore, ACCOUNT_FORMAT, { value: { account } });
}

/** The record goes first: the next launch deletes a token that an interruption left behind. */
export async function deleteSession({ keyValueStore, secretStore }: Services): Promise<void> {
  await keyValueStore.removeItem(ACCOUNT_FORMAT.key);
  await secretStore.deleteSecret('sessionToken');
}
