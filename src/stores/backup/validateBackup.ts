import type { ByteSource } from '@arzi/core/attachments/byteSource';
import type { BackupKey, ProgressListener } from '@arzi/core/backup/backupKey';
import { type BackupContents, collectContents } from '@arzi/core/backup/contents';
import { readBackup } from '@arzi/core/backup/entries';

import { decodeCase, parseCaseKey } from '@/services/storage/caseRepository';
import type { StoreRegistry } from '@/stores/storeRegistry';

import { createBackupSections } from './sections';

export interface ValidatedBackup extends Omit<BackupContents, 'records'> {
  source: ByteSource;
  key: BackupKey;
  sectionMerges: (() => Promise<void>)[];
  /** Text by storage key, of the records that this release cannot read. */
  unreadableRecords: Map<string, string>;
}

/** Reads the whole file and writes nothing. Rejects with a `BackupError` if any part is invalid. */
export async function validateBackup(
  registry: StoreRegistry,
  source: ByteSource,
  key: BackupKey,
  onProgress?: ProgressListener,
): Promise<ValidatedBackup> {
  const sections = registry.resolve(createBackupSections);
  const { records, ...contents } = await collectContents(readBackup(source, key, onProgress));
  const backup: ValidatedBackup = {
    ...contents,
    source,
    key,
    sectionMerges: [],
    unreadableRecords: new Map(),
  };
  for (const [storageKey, text] of records) {
    const section = sections.find((candidate) => candidate.key === storageKey);
    const caseId = parseCaseKey(storageKey);
    // A case that was too new for the release that wrote the backup may be readable now.
    const decoded = caseId === undefined ? undefined : decodeCase(caseId, text);
    if (section) backup.sectionMerges.push(section.prepareMerge(text));
    else if (decoded && 'value' in decoded) backup.cases.push(decoded.value);
    else backup.unreadableRecords.set(storageKey, text);
  }
  return backup;
}
