import type { CaseRecord } from '../cases/caseSchema';
import { BackupError } from './backupError';
import type { BackupEntry } from './entries';

/** Everything in a backup except the bytes of its attachments. */
export interface BackupContents {
  createdAt: string;
  cases: CaseRecord[];
  /** Stored text by storage key. */
  records: Map<string, string>;
  attachmentCount: number;
}

/** Consumes every entry, so the whole file is valid if this resolves. */
export async function collectContents(
  entries: AsyncIterable<BackupEntry>,
): Promise<BackupContents> {
  const cases = new Map<string, CaseRecord>();
  const records = new Map<string, string>();
  let createdAt: string | undefined;
  let attachmentCount = 0;
  for await (const entry of entries) {
    if (entry.type === 'manifest') createdAt = entry.createdAt;
    else if (entry.type === 'attachment') attachmentCount += 1;
    else if (entry.type === 'record') records.set(entry.key, entry.text);
    else if (!cases.has(entry.record.id)) cases.set(entry.record.id, entry.record);
    else throw new BackupError('damaged', `Case ${entry.record.id} occurs twice`);
  }
  if (!createdAt) throw new BackupError('damaged', 'The manifest entry is missing');
  return { createdAt, cases: [...cases.values()], records, attachmentCount };
}
