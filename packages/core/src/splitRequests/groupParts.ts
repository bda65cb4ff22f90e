import type { CaseRecord } from '../cases/caseSchema';
import { groupByKey } from '../collections';

/** A Case Desk row: one case, or all the parts of a split request. */
export interface CaseGroup {
  id: string;
  /** The first listed case of the group, which is its most urgent in a list sorted by deadline. */
  record: CaseRecord;
  parts: readonly CaseRecord[];
}

/** The original case's id. It still links the parts after that case has been deleted. */
export function getGroupId(record: CaseRecord): string {
  return record.parentCaseId ?? record.id;
}

export function listParts(records: Iterable<CaseRecord>, groupId: string): CaseRecord[] {
  return [...records].filter((record) => getGroupId(record) === groupId);
}

/** One group for each request in `listedRecords`, in their order, with its parts from `allRecords`. */
export function groupParts(
  listedRecords: readonly CaseRecord[],
  allRecords: readonly CaseRecord[] = listedRecords,
): CaseGroup[] {
  const partsByGroupId = groupByKey(allRecords, getGroupId);
  const groups = new Map<string, CaseGroup>();
  for (const record of listedRecords) {
    const id = getGroupId(record);
    if (!groups.has(id)) groups.set(id, { id, record, parts: partsByGroupId.get(id) ?? [record] });
  }
  return [...groups.values()];
}
