import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import type { CaseEvent } from '@arzi/core/cases/eventSchema';
import { validateBlanks } from '@arzi/core/cases/validateText';
import type { Jurisdiction } from '@arzi/core/jurisdictions/jurisdiction';
import { type ChecklistEntry, getChecklist } from '@arzi/core/letters/checklist';
import type { Letter } from '@arzi/core/letters/letter';
import { createLetterContext } from '@arzi/core/letters/letterContext';
import {
  LETTER_DEFINITIONS,
  type LetterFault,
  type WritableLetterKind,
} from '@arzi/core/letters/letterDefinitions';
import { parseLetterText } from '@arzi/core/letters/parseText';
import {
  findFiledLetter,
  type ResolvedLetter,
  resolveLetter,
} from '@arzi/core/letters/savedLetters';
import { useMemo } from 'react';

import { useNow } from '@/hooks/useNow';

export interface LetterSource {
  record: CaseRecord;
  kind: WritableLetterKind;
  jurisdictions: readonly Jurisdiction[];
  /** Selects the copy filed with this event. */
  eventId?: string;
}

export interface CurrentLetter extends ResolvedLetter {
  caseId: string;
  kind: WritableLetterKind;
  generated: Letter;
  /** What stops the export. */
  faults: LetterFault[];
  /** The papers to check before export. Empty for a letter that has no checklist or is filed. */
  checklist: ChecklistEntry[];
  /** Present when this is the read-only copy kept at filing. */
  filing?: CaseEvent;
}

/** The filed copy once the case has moved past the letter; until then the edit or generated text. */
export function useLetter({ record, kind, jurisdictions, eventId }: LetterSource): CurrentLetter {
  const now = useNow();
  return useMemo(() => {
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
  }, [record, kind, jurisdictions, eventId, now]);
}
