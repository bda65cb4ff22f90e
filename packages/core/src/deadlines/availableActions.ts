import type { EventType } from '../cases/eventSchema';
import { isWritableLetterKind, type WritableLetterKind } from '../letters/letterDefinitions';
import type { LetterKind } from '../letters/letterKinds';
import type { NextStepAction } from './nextStepActions';

export type AvailableAction =
  | Exclude<NextStepAction, { type: 'writeLetter' }>
  | { type: 'writeLetter'; letterKind: WritableLetterKind };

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
};

/** The event that `action` leads to, if any. */
export function getActionEventType(action: NextStepAction): EventType | undefined {
  if (action.type === 'writeLetter') return EVENT_TYPE_BY_LETTER[action.letterKind];
  return action.type === 'addEvent' ? action.eventType : undefined;
}

/** Replaces each letter that has no builder with the recording of its event. */
export function getAvailableActions(actions: readonly NextStepAction[]): AvailableAction[] {
  const availableActions = actions.flatMap((action): AvailableAction[] => {
    if (action.type !== 'writeLetter') return [action];
    const { letterKind } = action;
    if (isWritableLetterKind(letterKind)) return [{ type: 'writeLetter', letterKind }];
    const eventType = getActionEventType(action);
    return eventType ? [{ type: 'addEvent', eventType }] : [];
  });
  return [...new Map(availableActions.map((action) => [JSON.stringify(action), action])).values()];
}
