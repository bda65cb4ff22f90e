import { validateApplicant, type DraftFault } from '../cases/validateText';
import type { CalendarDate } from '../dates/calendarDate';
import type { AppealForm } from './formSchemas';
import type { AppealFacts } from './requestFacts';

/** The case is not at the letter's stage. `date` is absent when an earlier step is not recorded. */
export interface TimingFault {
  code: 'prematureAppeal' | 'prematureSecondAppeal' | 'prematureNonCompliance';
  date: CalendarDate | undefined;
}

export type ApplicantFault =
  DraftFault | TimingFault | { code: 'groundRequired' | 'delayReasonRequired' };

export function isTimingFault(fault: { code: string }): fault is TimingFault {
  return fault.code.startsWith('premature');
}

export function validateAppellant(
  { record, delay }: AppealFacts,
  form: AppealForm,
): ApplicantFault[] {
  const faults = validateApplicant(record);
  return delay && !form.delayReason.trim() ? [{ code: 'delayReasonRequired' }, ...faults] : faults;
}
