import type { CaseRecord } from '../cases/caseSchema';
import type { CaseEvent } from '../cases/eventSchema';
import { getTimeline } from '../cases/timeline';
import type { LocalDateTime } from '../dates/calendarDate';
import { LETTER_DEFINITIONS } from './letterDefinitions';
import { LETTER_KINDS, type LetterKind } from './letterKinds';
import { isOfficerLetterKind } from './officer/officerForm';

export type LetterEntry = { kind: LetterKind } & (
  | { state: 'filed'; filing: CaseEvent }
  /** `generated`: the case is past this letter's stage, and no copy was kept at filing. */
  | { state: 'unwritten' | 'draft' | 'generated'; filing?: undefined }
);

function listEntries(record: CaseRecord, kind: LetterKind, now: LocalDateTime): LetterEntry[] {
  const filedEntries = getTimeline(record)
    .filter(({ id }) =>
      record.filedLetters.some((filed) => filed.eventId === id && filed.kind === kind),
    )
    .map((filing): LetterEntry => ({ kind, state: 'filed', filing }));
  const { isApplicable, isWritten } = LETTER_DEFINITIONS[kind];
  if (isApplicable(record, now)) {
    return [...filedEntries, { kind, state: isWritten(record) ? 'draft' : 'unwritten' }];
  }
  const isGenerated = filedEntries.length === 0 && isWritten(record) && !isOfficerLetterKind(kind);
  return isGenerated ? [{ kind, state: 'generated' }] : filedEntries;
}

/** A case's filed letters, those in progress, and those that can be written now, by kind. */
export function listCaseLetters(record: CaseRecord, now: LocalDateTime): LetterEntry[] {
  return LETTER_KINDS.flatMap((kind) => listEntries(record, kind, now));
}
