import { getStatus, isDecidedOnRemand, isUnfiledRequest } from '../cases/caseFacts';
import type { CaseRecord } from '../cases/caseSchema';
import type { CaseEvent, EventType } from '../cases/eventSchema';
import { saveEvent, updateDraft } from '../cases/updateCase';
import { validateDraft, validateRequestExport } from '../cases/validateText';
import type { LocalDateTime } from '../dates/calendarDate';
import type { Language } from '../language';
import type { ApplicantFault } from './appealFaults';
import { FOLLOW_UP_DEFINITIONS } from './followUpDefinitions';
import type { Letter } from './letter';
import type { LetterContext } from './letterContext';
import { updateLetterForm } from './letterForms';
import { LETTER_KINDS, type LetterKind } from './letterKinds';
import { saveOfficerEvent } from './officer/dispatchLetter';
import { OFFICER_DEFINITIONS } from './officer/officerDefinitions';
import type { OfficerFault } from './officer/validateOfficerLetter';
import { buildRequestLetter } from './requestLetter';
import { saveFiledLetter } from './savedLetters';

/** Every fault that stops a letter of any kind from being exported. */
export type LetterFault = ApplicantFault | OfficerFault;

export interface LetterDefinition {
  build: (record: CaseRecord, context: LetterContext) => Letter;
  validateExport: (record: CaseRecord, now: LocalDateTime) => LetterFault[];
  setLanguage: (record: CaseRecord, language: Language) => CaseRecord;
  /** Whether the case is at the stage where this letter is sent. */
  isApplicable: (record: CaseRecord, now: LocalDateTime) => boolean;
  /** Whether the user has written this letter in the app. */
  isWritten: (record: CaseRecord) => boolean;
  /** The event that records the sending of the letter. */
  filingEventType: EventType;
  /** The jurisdiction's rule for the fee that goes with the letter. */
  feeRule?: 'applicationFee' | 'firstAppealFee' | 'secondAppealFee';
}

export const LETTER_DEFINITIONS: Record<LetterKind, LetterDefinition> = {
  request: {
    build: buildRequestLetter,
    validateExport: (record) =>
      getStatus(record) === 'draft' ? validateRequestExport(record) : [],
    setLanguage: (record, language) => updateDraft(record, { language }),
    isApplicable: (record) => isUnfiledRequest(record),
    isWritten: (record) => record.direction === 'outgoing' && validateDraft(record).length === 0,
    filingEventType: 'filed',
    feeRule: 'applicationFee',
  },
  ...FOLLOW_UP_DEFINITIONS,
  ...OFFICER_DEFINITIONS,
};

/** `saveEvent`, which also keeps the text of the letter that a new `event` files. */
export function saveEventWithLetter(
  record: CaseRecord,
  event: CaseEvent,
  context: LetterContext,
): CaseRecord {
  if (record.direction === 'incoming') return saveOfficerEvent(record, event, context);
  const updated = saveEvent(record, event);
  if (record.secondAppealForm && isDecidedOnRemand(updated) && !isDecidedOnRemand(record)) {
    // These two values apply only to the appeal that the Commission has decided.
    return updateLetterForm(updated, 'secondAppeal', { feeInstrumentNumber: '', delayReason: '' });
  }
  const kind = LETTER_KINDS.find((candidate) => {
    const { filingEventType, isWritten } = LETTER_DEFINITIONS[candidate];
    return filingEventType === event.type && isWritten(record);
  });
  if (!kind || record.events.some(({ id }) => id === event.id)) return updated;
  return saveFiledLetter(updated, kind, LETTER_DEFINITIONS[kind].build(updated, context), event.id);
}
