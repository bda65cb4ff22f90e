import type { EventType } from '../cases/eventSchema';
import type { CalendarDate } from '../dates/calendarDate';
import type { LetterKind } from '../letters/letterKinds';
import type { Deadline } from './deadline';
import type { PossiblePenalty } from './officerDuties';

export type NextStepAction =
  | { type: 'editDraft' | 'copyToNewDraft' | 'reopenCase' }
  | { type: 'addEvent'; eventType: EventType }
  | { type: 'writeLetter'; letterKind: LetterKind };

const addEvent = (eventType: EventType): NextStepAction => ({ type: 'addEvent', eventType });
const writeLetter = (letterKind: LetterKind): NextStepAction => ({
  type: 'writeLetter',
  letterKind,
});

/** Every kind of next step with its buttons, the main one first. */
export const NEXT_STEP_ACTIONS = {
  // The applicant
  completeDraft: [{ type: 'editDraft' }, addEvent('filed')],
  fileRequest: [addEvent('filed'), writeLetter('request')],
  fileAfterComplaint: [addEvent('filed'), addEvent('hearingScheduled')],
  awaitReply: [addEvent('replied')],
  payFee: [addEvent('feePaid'), writeLetter('firstAppeal')],
  appealBplFee: [writeLetter('firstAppeal'), addEvent('replied')],
  appealLateFee: [writeLetter('firstAppeal'), addEvent('replied')],
  appealNoReply: [writeLetter('firstAppeal'), addEvent('replied')],
  reviewReply: [writeLetter('firstAppeal'), addEvent('closed')],
  appealReply: [writeLetter('firstAppeal'), addEvent('firstAppealFiled')],
  resendRequest: [{ type: 'copyToNewDraft' }, writeLetter('firstAppeal')],
  fileLateFirstAppeal: [writeLetter('firstAppeal'), writeLetter('complaint'), addEvent('closed')],
  awaitDecision: [addEvent('firstAppealDecided')],
  awaitSecondAppealWindow: [addEvent('firstAppealDecided'), writeLetter('secondAppeal')],
  appealNoDecision: [writeLetter('secondAppeal'), addEvent('firstAppealDecided')],
  awaitCompliance: [addEvent('replied'), writeLetter('nonCompliance')],
  appealNonCompliance: [
    writeLetter('secondAppeal'),
    writeLetter('complaint'),
    writeLetter('nonCompliance'),
  ],
  reviewOrder: [writeLetter('secondAppeal'), addEvent('closed')],
  refileSecondAppeal: [writeLetter('secondAppeal'), addEvent('secondAppealFiled')],
  fileLateSecondAppeal: [writeLetter('secondAppeal'), writeLetter('complaint')],
  checkCompliance: [addEvent('replied'), writeLetter('nonCompliance'), addEvent('closed')],
  enforceCommissionOrder: [writeLetter('nonCompliance'), addEvent('replied')],
  // The officer
  recordReceipt: [addEvent('received')],
  screenRequest: [writeLetter('reply'), writeLetter('transfer'), writeLetter('thirdPartyNotice')],
  sendThirdPartyNotice: [writeLetter('thirdPartyNotice'), addEvent('thirdPartyNoticeSent')],
  awaitRepresentation: [addEvent('representationReceived')],
  awaitFee: [addEvent('feePaid')],
  sendReply: [writeLetter('reply'), addEvent('replied')],
  sendOverdueReply: [writeLetter('reply'), addEvent('replied')],
  sendThirdPartyDecision: [writeLetter('thirdPartyDecision'), addEvent('thirdPartyDecisionSent')],
  sendCopies: [addEvent('replied'), addEvent('closed')],
  answerAppeal: [addEvent('firstAppealDecided'), addEvent('hearingScheduled')],
  complyWithOrder: [writeLetter('reply'), addEvent('replied')],
  // Both
  attendHearing: [addEvent('firstAppealDecided')],
  attendCommissionHearing: [addEvent('secondAppealDecided')],
  awaitCommission: [addEvent('hearingScheduled'), addEvent('secondAppealDecided')],
  closeCase: [addEvent('closed')],
  none: [{ type: 'reopenCase' }],
} satisfies Record<string, NextStepAction[]>;

export type NextStepKind = keyof typeof NEXT_STEP_ACTIONS;

export interface NextStepFacts {
  kind: NextStepKind;
  /** The deadline that the step's wording names. */
  deadline?: Deadline;
  /** The first date for a second appeal, while the first appeal is undecided. */
  availableFrom?: CalendarDate;
  penalty?: PossiblePenalty;
}
