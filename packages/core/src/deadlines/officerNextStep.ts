import { findCommissionOrder, getStatus } from '../cases/caseFacts';
import type { CaseRecord } from '../cases/caseSchema';
import { filterEvents, findLastEvent } from '../cases/timeline';
import type { LocalDateTime } from '../dates/calendarDate';
import type { Deadline } from './deadline';
import type { NextStepFacts } from './nextStepActions';
import { calculatePossiblePenalty, findUndecidedNotice } from './officerDuties';
import { findCurrentDeadline } from './openDeadlines';
import { calculateReplyDeadline } from './replyDeadline';
import { hasPassed } from './timeLeft';

function getUnansweredStep(record: CaseRecord, reply: Deadline, now: LocalDateTime): NextStepFacts {
  if (hasPassed(reply, now)) {
    const penalty = calculatePossiblePenalty(record, now);
    return { kind: 'sendOverdueReply', deadline: reply, penalty };
  }
  const replyStep: NextStepFacts = { kind: reply.date ? 'sendReply' : 'awaitFee', deadline: reply };
  // The 48 hours end before any other duty falls due.
  if (record.lifeOrLiberty) return replyStep;

  const notice = findCurrentDeadline(record, 'thirdPartyNotice', now);
  if (notice && !notice.isOptional) return { kind: 'sendThirdPartyNotice', deadline: notice };
  if (!reply.date) return replyStep;
  const representation = findCurrentDeadline(record, 'representation', now);
  if (representation?.date && representation.date < reply.date) {
    return { kind: 'awaitRepresentation', deadline: representation };
  }
  const transfer = findCurrentDeadline(record, 'transfer', now);
  return transfer ? { kind: 'screenRequest', deadline: transfer } : replyStep;
}

/** A partial supply can demand a fee, on payment of which the copies are still owed. */
function getRepliedStep(record: CaseRecord): NextStepFacts {
  if (findUndecidedNotice(record)) return { kind: 'sendThirdPartyDecision' };
  const [reply, laterReply] = filterEvents(record, 'replied');
  const demand = findLastEvent(record, 'feeDemanded');
  if (laterReply || demand?.date !== reply?.date) return { kind: 'closeCase' };
  if (calculateReplyDeadline(record)?.working.pause) return { kind: 'awaitFee' };
  const isPaid = findLastEvent(record, 'feeDemanded', 'feePaid')?.type === 'feePaid';
  return { kind: isPaid && reply?.outcome === 'partlySupplied' ? 'sendCopies' : 'closeCase' };
}

export function getOfficerNextStep(record: CaseRecord, now: LocalDateTime): NextStepFacts {
  const status = getStatus(record);
  if (status === 'closed') return { kind: 'none' };
  if (status === 'draft') return { kind: 'recordReceipt' };
  const compliance = findCurrentDeadline(record, 'compliance', now);
  if (compliance) return { kind: 'complyWithOrder', deadline: compliance };
  const reply = findCurrentDeadline(record, 'reply', now);
  if (reply) return getUnansweredStep(record, reply, now);
  const decision = findCurrentDeadline(record, 'firstAppealDecision', now);
  if (decision) return { kind: 'answerAppeal', deadline: decision };
  if (status === 'replied') return getRepliedStep(record);
  const isPending = status === 'secondAppeal' && !findCommissionOrder(record);
  return { kind: isPending ? 'awaitCommission' : 'closeCase' };
}
