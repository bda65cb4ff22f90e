import type { BackupKey, ProgressListener } from '@arzi/core/backup/backupKey';
import { type BackupEntry, writeBackup } from '@arzi/core/backup/entries';
import { toLocalDateTime } from '@arzi/core/dates/calendarDate';

import { countStoredChunks } from '@/services/storage/attachmentFiles';
import { findChunks, getChunkCount } from '@/services/storage/attachmentRepository';
import { getCaseKey } from '@/services/storage/caseRepository';
import { DAMAGED_KEY_PREFIX } from '@/services/storage/recordRepository';
import { createAttachmentQueue } from '@/stores/attachmentQueue';
import type { StoreRegistry } from '@/stores/storeRegistry';

import { getDamagedKey, loadCases } from './localRecords';
import { createBackupSections } from './sections';

export interface BackupReport {
  createdAt: string;
  fileName: string;
  /** Attachments and stored rows that the device could not read. They do not stop the backup. */
  omittedCount: number;
}

async function* listRecordEntries(registry: StoreRegistry): AsyncGenerator<BackupEntry> {
  const { keyValueStore } = registry.services;
  const sections = registry.resolve(createBackupSections);
  for (const key of await keyValueStore.getAllKeys()) {
    const section = sections.find((candidate) => candidate.key === key);
    if (!section && !key.startsWith(DAMAGED_KEY_PREFIX)) continue;
    const text = (await keyValueStore.getItem(key)) ?? '';
    const selectedText = section?.selectText(text);
    yield selectedText === undefined
      ? { type: 'record', key: getDamagedKey(key, text), text }
      : { type: 'record', key, text: selectedText };
  }
}

async function* listEntries(
  registry: StoreRegistry,
  report: BackupReport,
  onProgress?: ProgressListener,
): AsyncGenerator<BackupEntry> {
  const { services } = registry;
  const { cases, unreadableCases } = await loadCases(registry);

  async function* listAttachmentEntries(
    caseId: string,
    chunkCounts: Iterable<readonly [string, number]>,
  ): AsyncGenerator<BackupEntry> {
    for (const [attachmentId, chunkCount] of chunkCounts) {
      const address = { caseId, attachmentId };
      const chunks = await findChunks(services, address, chunkCount).catch(() => undefined);
      if (chunks) yield { type: 'attachment', ...address, chunks };
      else report.omittedCount += 1;
    }
  }

  yield { type: 'manifest', createdAt: report.createdAt };
  yield* listRecordEntries(registry);
  for (const caseId of unreadableCases.keys()) {
    const key = getCaseKey(caseId);
    const text = await services.keyValueStore.getItem(key).catch(() => null);
    if (text === null) report.omittedCount += 1;
    else yield { type: 'record', key, text };
    yield* listAttachmentEntries(caseId, await countStoredChunks(services.fileStore, caseId));
  }
  for (const [index, record] of [...cases.values()].entries()) {
    onProgress?.(index / cases.size);
    const { id, attachments = [] } = record;
    yield { type: 'case', record };
    yield* listAttachmentEntries(
      id,
      attachments.map((attachment) => [attachment.id, getChunkCount(attachment)]),
    );
  }
  onProgress?.(1);
}

/** Writes everything that the user made to one file, and opens the share sheet. */
export async function shareBackup(
  registry: StoreRegistry,
  key: BackupKey,
  onProgress?: ProgressListener,
): Promise<BackupReport> {
  const now = new Date();
  const { date, time } = toLocalDateTime(now);
  const fileName = `arzi-backup-${date}-${time.replace(':', '')}.arzi`;
  const report = { createdAt: now.toISOString(), fileName, omittedCount: 0 };
  // Waits for an attachment that is still being written.
  await registry.resolve(createAttachmentQueue).runExclusive(() => Promise.resolve());
  await registry.services.fileExchange.shareFile({
    fileName,
    mimeType: 'application/octet-stream',
    chunks: writeBackup(key, listEntries(registry, report, onProgress)),
  });
  return report;
}
