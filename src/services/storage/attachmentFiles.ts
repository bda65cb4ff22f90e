import type { FileStore } from '@/services/platform/services';

import type { LoadedCases } from './caseRepository';

const DIRECTORY_PATH = 'attachments';

export interface AttachmentAddress {
  caseId: string;
  attachmentId: string;
}

/** A restored case can have any id, so only characters that are safe in a file name remain. */
function encodeCaseId(caseId: string): string {
  return caseId.replace(/[^a-z0-9-]/g, (character) => `_${character.charCodeAt(0)}_`);
}

export function getChunkPath({ caseId, attachmentId }: AttachmentAddress, index: number): string {
  return `${DIRECTORY_PATH}/${encodeCaseId(caseId)}.${attachmentId}.${index}`;
}

/** The number of chunk files by attachment id, for a case whose record cannot be read. */
export async function countStoredChunks(
  fileStore: FileStore,
  caseId: string,
): Promise<Map<string, number>> {
  const chunkCounts = new Map<string, number>();
  for (const fileName of await fileStore.listFiles(DIRECTORY_PATH)) {
    const [encodedCaseId, attachmentId = '', , temporarySuffix] = fileName.split('.');
    if (encodedCaseId !== encodeCaseId(caseId) || temporarySuffix) continue;
    chunkCounts.set(attachmentId, (chunkCounts.get(attachmentId) ?? 0) + 1);
  }
  return chunkCounts;
}

/** Keeps every file of an unreadable case. The cases must come from a successful load. */
export async function deleteOrphanFiles(
  fileStore: FileStore,
  { cases, unreadableCases }: LoadedCases,
): Promise<void> {
  const fileNames = await fileStore.listFiles(DIRECTORY_PATH);
  if (fileNames.length === 0) return;
  const retainedPrefixes = new Set([...unreadableCases.keys()].map(encodeCaseId));
  for (const { id: caseId, attachments = [] } of cases.values()) {
    for (const { id } of attachments) retainedPrefixes.add(`${encodeCaseId(caseId)}.${id}`);
  }
  for (const fileName of fileNames) {
    const [encodedCaseId = '', attachmentId] = fileName.split('.');
    const isRetained =
      retainedPrefixes.has(encodedCaseId) ||
      retainedPrefixes.has(`${encodedCaseId}.${attachmentId}`);
    if (!isRetained) await fileStore.deleteFile(`${DIRECTORY_PATH}/${fileName}`);
  }
}
