import { createByteSource } from '@arzi/core/attachments/byteSource';
import type { ProgressListener } from '@arzi/core/backup/backupKey';
import { readBackup } from '@arzi/core/backup/entries';
import {
  compareCases,
  type MergeChoices,
  type MergePlan,
  planMerge,
} from '@arzi/core/backup/mergePlan';
import { concatBytes } from '@noble/hashes/utils.js';

import type { Services } from '@/services/platform/services';
import {
  findChunks,
  getChunkCount,
  writeAttachment,
} from '@/services/storage/attachmentRepository';
import { type LoadedCases, parseCaseKey } from '@/services/storage/caseRepository';
import { createAttachmentQueue } from '@/stores/attachmentQueue';
import { type CaseState, createCaseStore, throwFirstError } from '@/stores/caseStore';
import type { StoreRegistry } from '@/stores/storeRegistry';

import { createBackupStatusStore } from './backupStatusStore';
import { getDamagedKey, loadCases } from './localRecords';
import type { ValidatedBackup } from './validateBackup';

/** The fraction of a restore's progress that its attachments take, if it has any. */
const ATTACHMENT_PROGRESS_SHARE = 0.7;

/** Leaves a readable attachment alone, and repairs an unreadable one even in an equal case. */
async function restoreAttachments(
  services: Services,
  { source, key }: ValidatedBackup,
  targetIds: ReadonlyMap<string, string>,
  onProgress?: ProgressListener,
): Promise<void> {
  for await (const entry of readBackup(source, key, onProgress)) {
    if (entry.type !== 'attachment') continue;
    const caseId = targetIds.get(entry.caseId);
    if (caseId === undefined) continue;
    const address = { caseId, attachmentId: entry.attachmentId };
    const content = createByteSource(concatBytes(...entry.chunks));
    if (await findChunks(services, address, getChunkCount(content))) continue;
    await writeAttachment(services, address, content);
  }
}

/** An unreadable case keeps its key and its attachments, unless the device already uses that key. */
function planUnreadableRecords(
  { unreadableRecords }: ValidatedBackup,
  { cases, unreadableCases }: LoadedCases,
  { targetIds }: MergePlan,
): { key: string; text: string; caseId?: string }[] {
  return [...unreadableRecords].map(([key, text]) => {
    const caseId = parseCaseKey(key);
    const isKeyUnused =
      caseId !== undefined && ![cases, unreadableCases, targetIds].some((ids) => ids.has(caseId));
    return isKeyUnused ? { key, text, caseId } : { key, text };
  });
}

async function restoreCases(
  { addCases, updateCases }: CaseState,
  { additions, replacements }: MergePlan,
  onProgress: ProgressListener,
): Promise<void> {
  const totalCount = additions.length + replacements.length;
  await addCases(additions, ({ completedCount }) => onProgress(completedCount / totalCount));
  const replacementsById = new Map(replacements.map((record) => [record.id, record]));
  const errors = await updateCases(
    [...replacementsById.keys()],
    (local) => replacementsById.get(local.id) ?? local,
    ({ completedCount }) => onProgress((additions.length + completedCount) / totalCount),
  );
  throwFirstError(errors);
}

async function applyBackup(
  registry: StoreRegistry,
  backup: ValidatedBackup,
  choices: MergeChoices,
  onProgress?: ProgressListener,
): Promise<MergePlan> {
  const { services } = registry;
  const caseState = registry.resolve(createCaseStore).getState();
  const localCases = await loadCases(registry);
  const plan = planMerge(compareCases(backup.cases, localCases), choices);
  const unreadableRecords = planUnreadableRecords(backup, localCases, plan);
  const targetIds = new Map(plan.targetIds);
  for (const { caseId } of unreadableRecords)
    if (caseId !== undefined) targetIds.set(caseId, caseId);

  const attachmentShare = backup.attachmentCount > 0 ? ATTACHMENT_PROGRESS_SHARE : 0;
  if (attachmentShare > 0) {
    await restoreAttachments(services, backup, targetIds, (fraction) =>
      onProgress?.(fraction * attachmentShare),
    );
  }
  await restoreCases(caseState, plan, (fraction) =>
    onProgress?.(attachmentShare + fraction * (1 - attachmentShare)),
  );
  for (const { key, text, caseId } of unreadableRecords) {
    if ((await services.keyValueStore.getItem(key).catch(() => null)) === text) continue;
    await services.keyValueStore.setItem(
      caseId === undefined ? getDamagedKey(key, text) : key,
      text,
    );
    // Until the store knows of the case, its attachments look like orphans.
    if (caseId !== undefined) await caseState.reload();
  }
  for (const mergeSection of backup.sectionMerges) await mergeSection();

  const coveredIds = new Set(plan.targetIds.values());
  if ([...localCases.cases.keys()].every((caseId) => coveredIds.has(caseId))) {
    // The device holds no case that the file lacks, so the file counts as its last backup.
    const { update } = registry.resolve(createBackupStatusStore).getState();
    await update((status) => ({ lastBackupAt: backup.createdAt, ...status }));
  }
  return plan;
}

/** Every step is idempotent, so running it again completes an interrupted restore. */
export function restoreBackup(
  registry: StoreRegistry,
  backup: ValidatedBackup,
  choices: MergeChoices,
  onProgress?: ProgressListener,
): Promise<MergePlan> {
  return registry
    .resolve(createAttachmentQueue)
    .runExclusive(() => applyBackup(registry, backup, choices, onProgress));
}
