import { CASE_SCHEMA_VERSION, type CaseRecord, caseSchema } from '@arzi/core/cases/caseSchema';

import type { KeyValueStore } from '@/services/platform/services';

import {
  type DecodedRecord,
  decodeRecord,
  type UnreadableReason,
  WriteRefusedError,
} from './storedRecord';

const KEY_PREFIX = 'case:';

/** Android can write a row of more than about 2 MB but cannot read it back. */
const MAX_RECORD_BYTES = 1_000_000;

/** Above this a case takes no more text, which leaves room for its events and reminders. */
const MAX_BYTES_FOR_NEW_TEXT = 900_000;

export interface LoadedCases {
  cases: ReadonlyMap<string, CaseRecord>;
  /** By case id. These records stay in storage untouched. */
  unreadableCases: ReadonlyMap<string, UnreadableReason>;
}

export function getCaseKey(caseId: string): string {
  return KEY_PREFIX + caseId;
}

/** The case id in `key`, or undefined for the key of any other record. */
export function parseCaseKey(key: string): string | undefined {
  return key.startsWith(KEY_PREFIX) ? key.slice(KEY_PREFIX.length) : undefined;
}

export function decodeCase(caseId: string, json: string): DecodedRecord<CaseRecord> {
  const decoded = decodeRecord(json, caseSchema, CASE_SCHEMA_VERSION);
  return 'value' in decoded && decoded.value.id !== caseId ? { reason: 'damaged' } : decoded;
}

export async function readAllCases(keyValueStore: KeyValueStore): Promise<LoadedCases> {
  const keys = (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  // On Android one bad row fails the whole batch.
  const rows = await keyValueStore
    .multiGet(keys)
    .catch(() =>
      Promise.all(
        keys.map(async (key) => [key, await keyValueStore.getItem(key).catch(() => null)] as const),
      ),
    );
  const cases = new Map<string, CaseRecord>();
  const unreadableCases = new Map<string, UnreadableReason>();
  for (const [key, json] of rows) {
    const caseId = key.slice(KEY_PREFIX.length);
    const decoded = decodeCase(caseId, json ?? '');
    if ('reason' in decoded) unreadableCases.set(caseId, decoded.reason);
    else cases.set(caseId, decoded.value);
  }
  return { cases, unreadableCases };
}

const TEXT_FIELDS = [
  'draft',
  'firstAppealForm',
  'secondAppealForm',
  'complaintForm',
  'nonComplianceForm',
  'particulars',
  'officerForms',
  'letterEdits',
  'notes',
  'pendingNoteText',
] as const;

function getTextLength(record: CaseRecord): number {
  return JSON.stringify(TEXT_FIELDS.map((field) => record[field])).length;
}

/** Validates before writing, so that no record is stored which could not be read back. */
export async function writeCase(
  keyValueStore: KeyValueStore,
  record: CaseRecord,
  previous: CaseRecord = record,
): Promise<void> {
  const json = JSON.stringify(caseSchema.parse(record));
  const byteCount = new TextEncoder().encode(json).length;
  if (
    byteCount > MAX_RECORD_BYTES ||
    (byteCount > MAX_BYTES_FOR_NEW_TEXT && getTextLength(record) > getTextLength(previous))
  ) {
    throw new WriteRefusedError('caseTooLarge', `Case ${record.id} would take ${byteCount} bytes`);
  }
  await keyValueStore.setItem(getCaseKey(record.id), json);
}

export function removeCase(keyValueStore: KeyValueStore, caseId: string): Promise<void> {
  return keyValueStore.removeItem(getCaseKey(caseId));
}
