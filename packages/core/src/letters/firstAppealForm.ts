import { getCaseFacts } from '../cases/caseFacts';
import type { CaseRecord } from '../cases/caseSchema';
import type { LocalDateTime } from '../dates/calendarDate';
import { calculateFirstAppealDeadline, isFirstAppealPremature } from '../deadlines/appealDeadlines';
import { validateAppellant, type ApplicantFault } from './appealFaults';
import { getLetterForm } from './letterForms';
import { calculateDelay, getRequestFacts, type AppealFacts } from './requestFacts';
import { selectGrounds } from './selectGrounds';

export function getFirstAppealFacts(record: CaseRecord, now: LocalDateTime): AppealFacts {
  const facts = getRequestFacts(record, now, getCaseFacts(record).appealFiledOn);
  const deadline = calculateFirstAppealDeadline(facts.record, facts.replyDeadline);
  return { ...facts, delay: calculateDelay(deadline, facts.date) };
}

export function validateFirstAppealExport(
  record: CaseRecord,
  now: LocalDateTime,
): ApplicantFault[] {
  const facts = getFirstAppealFacts(record, now);
  const form = getLetterForm(record, 'firstAppeal');
  const faults: ApplicantFault[] = [];
  if (isFirstAppealPremature(record, now)) {
    faults.push({ code: 'prematureAppeal', date: facts.replyDeadline?.date ?? undefined });
  }
  if (selectGrounds(facts, form.groundChoices).length === 0 && !form.additionalGrounds.trim()) {
    faults.push({ code: 'groundRequired' });
  }
  return [...faults, ...validateAppellant(facts, form)];
}
