import { CASE_STATUSES, type CaseStatus, getStatus } from './caseFacts';
import type { CaseRecord } from './caseSchema';

/** Defined when `changed` has an earlier status than `record`, which needs the user's confirmation. */
export function findBackwardMove(
  record: CaseRecord,
  changed: CaseRecord,
): { from: CaseStatus; to: CaseStatus } | undefined {
  const from = getStatus(record);
  const to = getStatus(changed);
  return CASE_STATUSES.indexOf(to) < CASE_STATUSES.indexOf(from) ? { from, to } : undefined;
}
