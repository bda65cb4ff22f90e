import { CASE_SCHEMA_VERSION, type CaseRecord, caseSchema } from '@arzi/core/cases/caseSchema';

import type { KeyValueStore } from '@/services/platform/services';

import {
  type DecodedRecord,
  decodeRecord,
  type UnreadableReason,
  WriteRefusedError,
} from './storedRecord';
import { type EntryWrite, writeEntries } from './writeEntries';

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

export interface CaseChange {
  record: CaseRecord;
  /** Absent for a new case. */
  previous?: CaseRecord;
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
function encodeCase({ record, previous = record }: CaseChange): string {
  const json = JSON.stringify(caseSchema.parse(record));
  const byteCount = new TextEncoder().encode(json).length;
  if (
    byteCount > MAX_RECORD_BYTES ||
    (byteCount > MAX_BYTES_FOR_NEW_TEXT && getTextLength(record) > getTextLength(previous))
  ) {
    throw new WriteRefusedError('caseTooLarge', `Case ${record.id} would take ${byteCount} bytes`);
  }
  return json;
}

/** Writes `changes` as one batch. Resolves to the error of each case that is not stored, by id. */
export async function writeCases(
  keyValueStore: KeyValueStore,
  changes: readonly CaseChange[],
): Promise<Map<string, unknown>> {
  const errors = new Map<string, unknown>();
  const writes: EntryWrite[] = [];
  for (const { record, previous } of changes) {
    try {
      writes.push({
        key: getCaseKey(record.id),
        value: encodeCase({ record, previous }),
        getPreviousValue: previous && (() => encodeCase({ record: previous })),
      });
    } catch (error) {
      errors.set(record.id, error);
    }
  }
  for (const [key, error] of await writeEntries(keyValueStore, writes)) {
    errors.set(key.slice(KEY_PREFIX.length), error);
  }
  return errors;
}

export function removeCase(keyValueStore: KeyValueStore, caseId: string): Promise<void> {
  return keyValueStore.removeItem(getCaseKey(caseId));
}
