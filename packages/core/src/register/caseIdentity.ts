import { getCaseFacts, getCurrentOffice } from '../cases/caseFacts';
import type { CaseRecord } from '../cases/caseSchema';
import { computeFingerprint } from '../fingerprint';

const IMPORTED_ID_PATTERN = /^row-(\w{16})-(\w{16})$/;

// Stored ids depend on this function, so it shares no normalisation with search, which may change.
function buildKey(parts: (string | undefined)[]): string {
  return parts
    .map((part = '') => part && part.normalize('NFC').toLowerCase().replace(/\s+/g, ''))
    .join('\t');
}

/** What identifies a request, and stays the same when a reply or an appeal is added. */
export function getRequestKey(record: CaseRecord): string {
  return buildKey([
    getCaseFacts(record).filedOn,
    getCurrentOffice(record).referenceNumber,
    record.authorityName,
    record.title,
    record.direction === 'incoming' ? record.draft.applicantName : '',
  ]);
}

/** Undefined without a reference number; text with no digit, such as "NA", is not one. */
export function getReferenceKey(record: CaseRecord): string | undefined {
  const { referenceNumber = '' } = getCurrentOffice(record);
  if (!/\p{Nd}/u.test(referenceNumber)) return undefined;
  const partyName =
    record.direction === 'incoming' ? record.draft.applicantName : record.authorityName;
  return buildKey([getCaseFacts(record).filedOn, referenceNumber, partyName]);
}

/** Holds a hash of the row and one of the request as imported, so it outlasts any edit of the case. */
export function buildImportedId(cells: string[], record: CaseRecord): string {
  return `row-${computeFingerprint(buildKey(cells))}-${computeFingerprint(getRequestKey(record))}`;
}

/** Both are undefined for a case that was not imported. */
export function parseImportedId(caseId: string): { rowHash?: string; requestHash?: string } {
  const [, rowHash, requestHash] = IMPORTED_ID_PATTERN.exec(caseId) ?? [];
  return { rowHash, requestHash };
}
