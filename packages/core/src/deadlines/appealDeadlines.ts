import { getJurisdictionCode, isReplyDisputed } from '../cases/caseFacts';
import type { CaseRecord } from '../cases/caseSchema';
import { findFirstEvent, findLastEvent } from '../cases/timeline';
import { addCalendarDays, type CalendarDate, type LocalDateTime } from '../dates/calendarDate';
import {
  addSteps,
  createDeadline,
  createStart,
  createStep,
  hasDate,
  type DatedDeadline,
} from './deadline';
import { calculateReplyDeadline } from './replyDeadline';
import { hasPassed } from './timeLeft';

/** The Union and the union territories, whose second appeals go to the central Commission. */
const CENTRAL_COMMISSION_CODES = ['IN', 'AN', 'CH', 'DH', 'DL', 'JK', 'LA', 'LD', 'PY'];

/** Of several replies the first counts, since a later date could cost the right to appeal. */
export function calculateFirstAppealDeadline(
  record: CaseRecord,
  replyDeadline = calculateReplyDeadline(record),
): DatedDeadline | undefined {
  const steps = [createStep('firstAppeal')];
  const decision = findFirstEvent(record, 'replied') ?? replyDeadline?.working.pause?.demand;
  if (decision) {
    return {
      ...createDeadline(record, 'firstAppeal', createStart(decision), steps),
      isOptional:
        findLastEvent(record, 'replied')?.outcome === 'supplied' && !isReplyDisputed(record),
    };
  }
  if (!hasDate(replyDeadline)) return undefined;
  const start = { source: replyDeadline.kind, date: replyDeadline.date };
  const deadline = createDeadline(record, 'firstAppeal', start, steps);
  deadline.isEstimate = replyDeadline.isEstimate && !deadline.isEdited;
  return deadline;
}

export function calculateDecisionDeadline(record: CaseRecord): DatedDeadline | undefined {
  const appeal = findFirstEvent(record, 'firstAppealFiled');
  if (!appeal) return undefined;
  const extension = findFirstEvent(record, 'firstAppealExtended');
  const step = createStep(extension ? 'extendedFirstAppealDecision' : 'firstAppealDecision');
  return createDeadline(record, 'firstAppealDecision', createStart(appeal), [step]);
}

/** Day 45 of the first appeal, the latest date to which its decision can be extended. */
export function getLatestDecisionDate(decisionDeadline: DatedDeadline): CalendarDate {
  return addSteps(decisionDeadline.working.start.date, [createStep('extendedFirstAppealDecision')]);
}

export function calculateSecondAppealDeadline(record: CaseRecord): DatedDeadline | undefined {
  const steps = [createStep('secondAppeal')];
  const order = findLastEvent(record, 'firstAppealDecided');
  if (order) return createDeadline(record, 'secondAppeal', createStart(order), steps);

  const decision = calculateDecisionDeadline(record);
  if (!decision) return undefined;
  const start = { source: decision.kind, date: decision.date };
  const deadline = createDeadline(record, 'secondAppeal', start, steps);
  const latestDecisionDate = getLatestDecisionDate(decision);
  if (latestDecisionDate > decision.date) {
    deadline.working.laterReadingDate = addSteps(latestDecisionDate, steps);
  }
  return deadline;
}

/** A first appeal needs a reply, a fee demand or an overdue reply by the time `at`. */
export function isFirstAppealPremature(record: CaseRecord, at: LocalDateTime): boolean {
  const decision = findFirstEvent(record, 'replied', 'feeDemanded');
  if (decision && decision.date <= at.date) return false;
  const reply = calculateReplyDeadline(record);
  // A pause does not count against an applicant who had not yet received its demand.
  return !reply || !hasPassed({ ...reply, date: reply.date ?? reply.working.computedDate }, at);
}

/**
 * The first date on which a second appeal lies. With no order that is the day after the decision
 * was due, and for the central Commission not before day 46 (RTI Rules, 2012, rule 10(3)(b)).
 */
export function getEarliestSecondAppealDate(record: CaseRecord): CalendarDate | undefined {
  const order = findFirstEvent(record, 'firstAppealDecided');
  const decision = calculateDecisionDeadline(record);
  if (order || !decision) return order?.date;
  const latestDate = getLatestDecisionDate(decision);
  const isCentral = CENTRAL_COMMISSION_CODES.includes(getJurisdictionCode(record) ?? '');
  return addCalendarDays(isCentral && latestDate > decision.date ? latestDate : decision.date, 1);
}

/** A warning, not a validation fault: an appeal that was filed early can still be recorded. */
export function isSecondAppealPremature(record: CaseRecord, date: CalendarDate): boolean {
  const earliestDate = getEarliestSecondAppealDate(record);
  return !earliestDate || date < earliestDate;
}
