import { getCurrentOffice } from '../cases/caseFacts';
import type { CaseRecord } from '../cases/caseSchema';
import type { LocalDateTime } from '../dates/calendarDate';
import type { Jurisdiction } from '../jurisdictions/jurisdiction';
import { getLetterFees, type LetterFees } from '../jurisdictions/letterFees';
import { findCaseJurisdiction } from '../jurisdictions/officeJurisdiction';

/** What a letter needs besides its case. */
export interface LetterContext {
  now: LocalDateTime;
  fees: LetterFees;
  /** Absent for a state case with no state chosen. */
  jurisdiction?: Jurisdiction;
}

export function createLetterContext(
  record: CaseRecord,
  jurisdictions: readonly Jurisdiction[],
  now: LocalDateTime,
): LetterContext {
  const jurisdiction = findCaseJurisdiction(jurisdictions, record);
  return { now, jurisdiction, fees: getLetterFees(jurisdiction, getCurrentOffice(record).name) };
}
