import type { EventType } from '../cases/eventSchema';
import type { LetterKind } from '../letters/letterKinds';
import type { NextStepAction } from './nextStepActions';

/** The event that records the sending of a next step's letter. */
const EVENT_TYPE_BY_LETTER: Partial<Record<LetterKind, EventType>> = {
  request: 'filed',
  firstAppeal: 'firstAppealFiled',
  secondAppeal: 'secondAppealFiled',
  complaint: 'complaintFiled',
  nonCompliance: 'nonComplianceReported',
  reply: 'replied',
  transfer: 'transferred',
  thirdPartyNotice: 'thirdPartyNoticeSent',
  thirdPartyDecision: 'thirdPartyDecisionSent',
};

/** The event that `action` leads to, if any. */
export function getActionEventType(action: NextStepAction): EventType | undefined {
  if (action.type === 'writeLetter') return EVENT_TYPE_BY_LETTER[action.letterKind];
  return action.type === 'addEvent' ? action.eventType : undefined;
}
