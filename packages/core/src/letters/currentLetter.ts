import type { CaseRecord } from '../cases/caseSchema';
import type { CaseEvent } from '../cases/eventSchema';
import { validateBlanks } from '../cases/validateText';
import type { LocalDateTime } from '../dates/calendarDate';
import type { Jurisdiction } from '../jurisdictions/jurisdiction';
import { type ChecklistEntry, getChecklist } from './checklist';
import type { Letter } from './letter';
import { createLetterContext } from './letterContext';
import { LETTER_DEFINITIONS, type LetterFault } from './letterDefinitions';
import type { LetterKind } from './letterKinds';
import { parseLetterText } from './parseText';
import { findFiledLetter, type ResolvedLetter, resolveLetter } from './savedLetters';

export interface LetterSource {
  record: CaseRecord;
  kind: LetterKind;
  jurisdictions: readonly Jurisdiction[];
  /** Selects the copy filed with this event. */
  eventId?: string;
}

export interface CurrentLetter extends ResolvedLetter {
  caseId: string;
  kind: LetterKind;
  generated: Letter;
  /** What stops the export. */
  faults: LetterFault[];
  /** The papers to check before export. Empty for a letter that has no checklist or is filed. */
  checklist: ChecklistEntry[];
  /** Present when this is the read-only copy kept at filing. */
  filing?: CaseEvent;
}

/** The filed copy once the case has moved past the letter; until then the edit or generated text. */
export function getCurrentLetter(
  { record, kind, jurisdictions, eventId }: LetterSource,
  now: LocalDateTime,
): CurrentLetter {
  const { build, isApplicable, validateExport } = LETTER_DEFINITIONS[kind];
  const generated = build(record, createLetterContext(record, jurisdictions, now));
  const filed =
    record.filedLetters.find((letter) => letter.eventId === eventId) ??
    (isApplicable(record, now) ? undefined : findFiledLetter(record, kind));
  const source = { caseId: record.id, kind, generated };
  if (!filed) {
    const resolved = resolveLetter(record, kind, generated);
    const faults = [...validateExport(record, now), ...validateBlanks(resolved.text)];
    const checklist = isApplicable(record, now) ? getChecklist(record, kind) : [];
    return { ...source, ...resolved, faults, checklist };
  }
  return {
    ...source,
    letter: parseLetterText(filed.text, filed.language),
    text: filed.text,
    isEdited: false,
    isOutdated: false,
    faults: validateBlanks(filed.text),
    checklist: [],
    filing: record.events.find(({ id }) => id === filed.eventId),
  };
}
