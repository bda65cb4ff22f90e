import type { CaseFlag, CaseRecord } from '../cases/caseSchema';
import { createCase } from '../cases/createCase';
import type { CaseEvent } from '../cases/eventSchema';
import { findFirstEvent } from '../cases/timeline';
import { type EventFault, validateEvent } from '../cases/validateEvent';
import type { CalendarDate, LocalDateTime, TimeOfDay } from '../dates/calendarDate';
import { DEFAULT_LANGUAGE } from '../language';
import {
  calculateDecisionDeadline,
  calculateFirstAppealDeadline,
  calculateSecondAppealDeadline,
} from './appealDeadlines';
import type { Deadline } from './deadline';
import { calculateReplyDeadline } from './replyDeadline';

export const CALCULATOR_STAGES = ['request', 'reply', 'appeal'] as const;
export type CalculatorStage = (typeof CALCULATOR_STAGES)[number];

const STAGE_EVENT_TYPES = {
  request: ['received', 'transferred', 'feeDemanded', 'feePaid'],
  reply: ['replied'],
  appeal: ['firstAppealFiled', 'firstAppealDecided'],
} as const;
export type CalculatorEventType = (typeof STAGE_EVENT_TYPES)[CalculatorStage][number];

/** Validating against this time admits future dates, which a calculation may suppose. */
const MAX_DATE_TIME: LocalDateTime = { date: '9999-12-31', time: '23:59' };

export interface CalculatorInput {
  stage: CalculatorStage;
  /** An unknown date is absent or empty. Dates of the other stages are ignored. */
  dates: Partial<Record<CalculatorEventType, CalendarDate>>;
  receiptTime: TimeOfDay;
  flags: Record<CaseFlag, boolean>;
  isDecisionExtended: boolean;
}

export interface Calculation {
  /** Empty while there is a fault. */
  deadlines: Deadline[];
  faults: EventFault[];
}

function buildEvents({
  stage,
  dates,
  receiptTime,
  isDecisionExtended,
}: CalculatorInput): CaseEvent[] {
  return STAGE_EVENT_TYPES[stage].flatMap((type): CaseEvent[] => {
    const date = dates[type];
    if (!date) return [];
    if (type === 'received') return [{ id: type, type, date, time: receiptTime || undefined }];
    const event = { id: type, type, date };
    // The extended period runs from the filing, so the date of the extension has no effect.
    return type === 'firstAppealFiled' && isDecisionExtended
      ? [event, { id: 'extension', type: 'firstAppealExtended', date }]
      : [event];
  });
}

/** Adds the events of `input` to a temporary case, and stops at the first that has a fault. */
function buildTemporaryCase(
  input: CalculatorInput,
  now: LocalDateTime,
  isIgnored: (fault: EventFault) => boolean,
): { record: CaseRecord; faults: EventFault[] } {
  let record = createCase({
    id: 'calculator',
    createdAt: new Date(0).toISOString(),
    language: DEFAULT_LANGUAGE,
    ...input.flags,
  });
  for (const event of buildEvents(input)) {
    const faults = validateEvent(record, event, now).filter((fault) => !isIgnored(fault));
    if (faults.length > 0) return { record, faults };
    record = { ...record, events: [...record.events, event] };
  }
  return { record, faults: [] };
}

/**
 * The flags and events with which a new case starts. They are valid for a stored case, apart from
 * lacking the filing, only if `faults` is empty.
 */
export function buildInitialCaseFields(
  input: CalculatorInput,
  now: LocalDateTime,
): { fields: Pick<CaseRecord, CaseFlag | 'events'>; faults: EventFault[] } {
  const { record, faults } = buildTemporaryCase(
    input,
    now,
    ({ code, otherType }) => code === 'missingPrerequisite' && otherType === 'filed',
  );
  return { fields: { ...input.flags, events: record.events }, faults };
}

/** Runs the deadline engine on a temporary case that has only the events of one stage. */
export function calculateStageDeadlines(input: CalculatorInput): Calculation {
  const { record, faults } = buildTemporaryCase(
    input,
    MAX_DATE_TIME,
    ({ code }) => code === 'missingPrerequisite',
  );
  if (faults.length > 0) return { deadlines: [], faults };
  const deadlines = [
    calculateReplyDeadline(record),
    calculateFirstAppealDeadline(record),
    findFirstEvent(record, 'firstAppealDecided') ? undefined : calculateDecisionDeadline(record),
    calculateSecondAppealDeadline(record),
  ];
  return { deadlines: deadlines.filter((deadline) => deadline !== undefined), faults: [] };
}
