import { getStatus } from '../cases/caseFacts';
import type { CaseRecord } from '../cases/caseSchema';
import type { CaseEvent } from '../cases/eventSchema';
import { findLastEvent } from '../cases/timeline';
import { reopenCase } from '../cases/updateCase';
import type { LocalDateTime } from '../dates/calendarDate';
import {
  calculateSecondAppealDeadline,
  getEarliestSecondAppealDate,
  isSecondAppealPremature,
} from '../deadlines/appealDeadlines';
import { validateAppellant, type ApplicantFault } from './appealFaults';
import { getLetterForm } from './letterForms';
import { calculateDelay, getFactsBeforeFiling, type AppealFacts } from './requestFacts';

/** The filing that has been neither returned nor followed by an order on remand. */
export function findSecondAppealFiling(record: CaseRecord): CaseEvent | undefined {
  const isFiled = getStatus(reopenCase(record)) === 'secondAppeal';
  return isFiled ? findLastEvent(record, 'secondAppealFiled') : undefined;
}

export function getSecondAppealFacts(record: CaseRecord, now: LocalDateTime): AppealFacts {
  const facts = getFactsBeforeFiling(record, now, findSecondAppealFiling(record));
  return {
    ...facts,
    delay: calculateDelay(calculateSecondAppealDeadline(facts.record), facts.date),
  };
}

export function validateSecondAppealExport(
  record: CaseRecord,
  now: LocalDateTime,
): ApplicantFault[] {
  const faults = validateAppellant(
    getSecondAppealFacts(record, now),
    getLetterForm(record, 'secondAppeal'),
  );
  if (!isSecondAppealPremature(record, now.date)) return faults;
  return [{ code: 'prematureSecondAppeal', date: getEarliestSecondAppealDate(record) }, ...faults];
}
