import type { CaseRecord } from '../cases/caseSchema';
import { findLastEvent } from '../cases/timeline';
import type { LocalDateTime } from '../dates/calendarDate';
import { getApplicantNextStep } from './applicantNextStep';
import { NEXT_STEP_ACTIONS, type NextStepAction, type NextStepFacts } from './nextStepActions';
import { getOfficerNextStep } from './officerNextStep';
import { findCurrentDeadline } from './openDeadlines';

export interface NextStep extends NextStepFacts {
  actions: readonly NextStepAction[];
}

/** A coming hearing is the next step, unless the user must act by an earlier deadline. */
function applyHearing(record: CaseRecord, step: NextStepFacts, now: LocalDateTime): NextStepFacts {
  const hearing = findCurrentDeadline(record, 'hearing', now);
  if (!hearing?.date) return step;
  const actionDate = step.deadline?.kind === 'firstAppealDecision' ? null : step.deadline?.date;
  if (actionDate && actionDate < hearing.date) return step;
  const proceeding = findLastEvent(
    record,
    'firstAppealFiled',
    'secondAppealFiled',
    'complaintFiled',
  );
  if (proceeding?.type === 'firstAppealFiled' && !findLastEvent(record, 'firstAppealDecided')) {
    return { kind: 'attendHearing', deadline: hearing };
  }
  const commissionFiling = findLastEvent(record, 'secondAppealFiled', 'complaintFiled');
  return commissionFiling ? { kind: 'attendCommissionHearing', deadline: hearing } : step;
}

/** Once an appeal is drafted, the action that records its filing follows the one that opens it. */
function getActions(record: CaseRecord, step: NextStepFacts): NextStepAction[] {
  const actions: NextStepAction[] = NEXT_STEP_ACTIONS[step.kind];
  return actions.flatMap((action) => {
    const kind = action.type === 'writeLetter' && action.letterKind;
    if ((kind !== 'firstAppeal' && kind !== 'secondAppeal') || !record[`${kind}Form`])
      return action;
    const eventType = `${kind}Filed` as const;
    const isListed = actions.some(
      (other) => other.type === 'addEvent' && other.eventType === eventType,
    );
    return isListed ? action : [action, { type: 'addEvent', eventType }];
  });
}

export function getNextStep(record: CaseRecord, now: LocalDateTime): NextStep {
  const getStep = record.direction === 'outgoing' ? getApplicantNextStep : getOfficerNextStep;
  const step = applyHearing(record, getStep(record, now), now);
  return { ...step, actions: getActions(record, step) };
}
