import { findCommissionOrder, findSecondAppealReturn, getStatus } from '../cases/caseFacts';
import type { CaseRecord } from '../cases/caseSchema';
import type { ReplyOutcome } from '../cases/eventSchema';
import { findLastEvent } from '../cases/timeline';
import { validateRequestExport } from '../cases/validateText';
import type { LocalDateTime } from '../dates/calendarDate';
import { getEarliestSecondAppealDate, isSecondAppealPremature } from './appealDeadlines';
import type { NextStepFacts, NextStepKind } from './nextStepActions';
import { findCurrentDeadline } from './openDeadlines';
import { findUnmetOrder, isCompliedWith } from './orderDates';
import { getLateFeeDemands } from './replyDeadline';
import { hasPassed } from './timeLeft';

const STEP_BY_REPLY_OUTCOME: Record<ReplyOutcome, NextStepKind> = {
  supplied: 'reviewReply',
  partlySupplied: 'appealReply',
  refused: 'appealReply',
  returned: 'resendRequest',
};

function getDraftStep(record: CaseRecord): NextStepFacts {
  const proceeding = findLastEvent(record, 'complaintFiled', 'secondAppealDecided');
  if (proceeding?.type === 'complaintFiled') return { kind: 'fileAfterComplaint' };
  return { kind: validateRequestExport(record).length > 0 ? 'completeDraft' : 'fileRequest' };
}

function getFiledStep(record: CaseRecord, now: LocalDateTime): NextStepFacts {
  const reply = findCurrentDeadline(record, 'reply', now);
  const deadline = findCurrentDeadline(record, 'firstAppeal', now);
  const isFeeUnpaid = reply?.working.pause !== undefined;
  if (isFeeUnpaid && !record.draft.bpl) return { kind: 'payFee', deadline };
  if (!isFeeUnpaid && !hasPassed(reply, now)) return { kind: 'awaitReply', deadline: reply };
  if (hasPassed(deadline, now)) return { kind: 'fileLateFirstAppeal', deadline };
  if (isFeeUnpaid) return { kind: 'appealBplFee', deadline };
  return {
    kind: getLateFeeDemands(record).length > 0 ? 'appealLateFee' : 'appealNoReply',
    deadline,
  };
}

function getRepliedStep(record: CaseRecord, now: LocalDateTime): NextStepFacts {
  const deadline = findCurrentDeadline(record, 'firstAppeal', now);
  if (!deadline) return { kind: 'closeCase' };
  const outcome = findLastEvent(record, 'replied')?.outcome;
  if (outcome !== 'returned' && hasPassed(deadline, now)) {
    return { kind: 'fileLateFirstAppeal', deadline };
  }
  return { kind: outcome ? STEP_BY_REPLY_OUTCOME[outcome] : 'reviewReply', deadline };
}

function getFirstAppealStep(record: CaseRecord, now: LocalDateTime): NextStepFacts {
  const order = findLastEvent(record, 'firstAppealDecided');
  const deadline = findCurrentDeadline(record, 'secondAppeal', now);
  if (!order && isSecondAppealPremature(record, now.date)) {
    const decision = findCurrentDeadline(record, 'firstAppealDecision', now);
    const kind = hasPassed(decision, now) ? 'awaitSecondAppealWindow' : 'awaitDecision';
    return { kind, deadline: decision, availableFrom: getEarliestSecondAppealDate(record) };
  }
  const isReturned = findSecondAppealReturn(record) !== undefined;
  if (order?.outcome === 'allowed' && isCompliedWith(record, order) && !isReturned) {
    return { kind: 'closeCase' };
  }
  if (hasPassed(deadline, now)) return { kind: 'fileLateSecondAppeal', deadline };
  if (isReturned) return { kind: 'refileSecondAppeal', deadline };
  if (!order) return { kind: 'appealNoDecision', deadline };

  const compliance = findCurrentDeadline(record, 'compliance', now);
  if (hasPassed(compliance, now)) return { kind: 'appealNonCompliance', deadline };
  // Waiting is safe only if the appeal window is still open after the compliance date.
  const canWait = compliance?.date && deadline?.date && compliance.date < deadline.date;
  return canWait
    ? { kind: 'awaitCompliance', deadline: compliance }
    : { kind: 'reviewOrder', deadline };
}

function getSecondAppealStep(record: CaseRecord, now: LocalDateTime): NextStepFacts {
  if (!findCommissionOrder(record)) return { kind: 'awaitCommission' };
  const deadline = findCurrentDeadline(record, 'compliance', now);
  if (!deadline && !findUnmetOrder(record)) return { kind: 'closeCase' };
  const lastEvent = findLastEvent(record, 'secondAppealDecided', 'nonComplianceReported');
  if (lastEvent?.type === 'nonComplianceReported') return { kind: 'awaitCommission' };
  if (!deadline) return { kind: 'checkCompliance' };
  return {
    kind: hasPassed(deadline, now) ? 'enforceCommissionOrder' : 'awaitCompliance',
    deadline,
  };
}

export function getApplicantNextStep(record: CaseRecord, now: LocalDateTime): NextStepFacts {
  switch (getStatus(record)) {
    case 'draft':
      return getDraftStep(record);
    case 'filed':
      return getFiledStep(record, now);
    case 'replied':
      return getRepliedStep(record, now);
    case 'firstAppeal':
      return getFirstAppealStep(record, now);
    case 'secondAppeal':
      return getSecondAppealStep(record, now);
    case 'closed':
      return { kind: 'none' };
  }
}
