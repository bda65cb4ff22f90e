import { type PackFile, packFileSchema, packManifestEntrySchema } from '@arzi/core/guide/pack';
import { z } from 'zod';

import type { FileStore } from '@/services/platform/services';

import type { RecordFormat } from './recordRepository';
import { decodeRecord } from './storedRecord';

export const PACK_FILE_VERSION = 1;

const installedPackSchema = packManifestEntrySchema.extend({ articleIds: z.array(z.string()) });

export type InstalledPack = z.infer<typeof installedPackSchema>;

/** Lists the pack files, so that a list or a badge needs to read none of them. */
export const PACK_INDEX_FORMAT: RecordFormat<{ packs: InstalledPack[] }> = {
  key: 'packs',
  schemaVersion: 1,
  schema: z.object({ packs: z.array(installedPackSchema) }),
  createDefault: () => ({ packs: [] }),
};

function getPackPath(packId: string): string {
  return `packs/${packId}.json`;
}

/** Returns undefined if `json` is not a valid pack. */
export function parsePack(json: string): PackFile | undefined {
  const decoded = decodeRecord(json, packFileSchema, PACK_FILE_VERSION);
  return 'value' in decoded ? decoded.value : undefined;
}

/** Resolves to undefined if the file is missing or invalid. */
export async function readPackFile(
  fileStore: FileStore,
  packId: string,
): Promise<PackFile | undefined> {
  const bytes = await fileStore.readFile(getPackPath(packId));
  return bytes ? parsePack(new TextDecoder().decode(bytes)) : undefined;
}

export function writePackFile(fileStore: FileStore, packId: string, json: string): Promise<void> {
  return fileStore.writeFile(getPackPath(packId), new TextEncoder().encode(json));
}

export function deletePackFile(fileStore: FileStore, packId: string): Promise<void> {
  return fileStore.deleteFile(getPackPath(packId));
}
