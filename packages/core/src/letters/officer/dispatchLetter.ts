import { isPartialTransfer } from '../../cases/caseFacts';
import type { CaseRecord, QuestionOutcome } from '../../cases/caseSchema';
import type { CaseEvent } from '../../cases/eventSchema';
import { saveEvent } from '../../cases/updateCase';
import type { LocalDateTime } from '../../dates/calendarDate';
import type { LetterContext } from '../letterContext';
import { OFFICER_LETTER_KINDS } from '../letterKinds';
import { saveFiledLetter } from '../savedLetters';
import { createDispatchEvent } from './dispatchEvent';
import { calculateFurtherFee, findFeeWaiver } from './furtherFee';
import { OFFICER_DEFINITIONS } from './officerDefinitions';
import {
  getOfficerForm,
  isDecisionKind,
  listDecisions,
  listHeldQuestions,
  type OfficerLetterKind,
  updateOfficerForm,
} from './officerForm';
import { validateOfficerExport } from './validateOfficerLetter';

/** A fee notice that is late today may have been sent in time, so it can still be recorded. */
export function canDispatchLetter(
  record: CaseRecord,
  kind: OfficerLetterKind,
  now: LocalDateTime,
): boolean {
  return (
    OFFICER_DEFINITIONS[kind].isApplicable(record, now) &&
    validateOfficerExport(record, kind, now).every(({ code }) => code === 'feeNoticeLate')
  );
}

function getQuestionOutcomes(
  record: CaseRecord,
  kind: OfficerLetterKind,
): Record<string, QuestionOutcome> {
  const entries = listDecisions(record, kind).flatMap(({ question, access, clauses }) => {
    const outcome: QuestionOutcome =
      access === 'supplied' ? { status: 'answered' } : { status: 'refused', grounds: clauses };
    return (question ? [question] : listHeldQuestions(record)).map(
      ({ id }) => [id, outcome] as const,
    );
  });
  return Object.fromEntries(entries);
}

/** An earlier day's dispatch has no time of day, so it counts as timely on a due date. */
function getDispatchTime({ date }: CaseEvent, now: LocalDateTime): LocalDateTime {
  return date === now.date ? now : { date, time: '00:00' };
}

/** Saves `event` with the text of the letter, dated as the event, and what the letter decided. */
export function dispatchLetter(
  record: CaseRecord,
  kind: OfficerLetterKind,
  event: CaseEvent,
  context: LetterContext,
): CaseRecord {
  const now = getDispatchTime(event, context.now);
  const numbered = updateOfficerForm(record, kind, {
    letterNumber: event.referenceNumber ?? getOfficerForm(record, kind).letterNumber,
  });
  const letter = OFFICER_DEFINITIONS[kind].build(numbered, { ...context, now });
  const filed = saveFiledLetter(numbered, kind, letter, event.id);
  const sent = saveEvent(updateOfficerForm(filed, kind, { sentEventId: event.id }), event);
  // The notice gives the opportunity that makes the period 40 days (s.11(3)).
  if (kind === 'thirdPartyNotice') return { ...sent, thirdParty: true };
  if (!isDecisionKind(kind)) return sent;

  const decided = {
    ...sent,
    questionOutcomes: { ...record.questionOutcomes, ...getQuestionOutcomes(record, kind) },
  };
  const amountInr = calculateFurtherFee(getOfficerForm(record, kind)).total;
  if (!amountInr || findFeeWaiver(record, now)) return decided;
  const { date, referenceNumber } = event;
  return saveEvent(decided, {
    id: `${event.id}-fee`,
    type: 'feeDemanded',
    date,
    referenceNumber,
    amountInr,
  });
}

const IDENTIFYING_FIELDS = ['type', 'outcome', 'amountInr', 'officeName', 'recipientName'];

/**
 * For an event added from the timeline: keeps the letter too, if exactly one finished letter agrees
 * with the event. An abandoned draft is thus never stored as sent with another outcome or recipient.
 */
export function saveOfficerEvent(
  record: CaseRecord,
  event: CaseEvent,
  context: LetterContext,
): CaseRecord {
  const enteredFields = Object.entries(event).filter(([, value]) => value !== undefined);

  const matches = OFFICER_LETTER_KINDS.flatMap((kind) => {
    const expected = createDispatchEvent(record, kind, event.id, event.date);
    const expectedFields = new Map(Object.entries(expected));
    const isMatch =
      enteredFields.every(
        ([field, value]) =>
          !IDENTIFYING_FIELDS.includes(field) || expectedFields.get(field) === value,
      ) &&
      isPartialTransfer(event) === isPartialTransfer(expected) &&
      validateOfficerExport(record, kind, getDispatchTime(event, context.now)).length === 0;
    return isMatch ? { kind, expected } : [];
  });
  const [match] = matches;
  if (!match || matches.length > 1 || record.events.some(({ id }) => id === event.id))
    return saveEvent(record, event);
  return dispatchLetter(
    record,
    match.kind,
    { ...match.expected, ...Object.fromEntries(enteredFields) },
    context,
  );
}
