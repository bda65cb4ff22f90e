import type { Bytes } from '../attachments/byteSource';
import { getCaseFacts, getCurrentOffice, getWholeTransfers } from '../cases/caseFacts';
import type { CaseRecord } from '../cases/caseSchema';
import { listCitedGrounds } from '../cases/questionOutcomes';
import { isRefusalClause } from '../cases/refusalGrounds';
import { findFirstEvent } from '../cases/timeline';
import { compareDates, type LocalDateTime } from '../dates/calendarDate';
import { getPrimaryDeadline } from '../deadlines/openDeadlines';
import type { Language } from '../language';
import { formatCsv } from './csv';
import { findColumnEvent, formatDeadlineDetails } from './deadlineDetails';
import { REGISTER_FIELDS, type RegisterField } from './fields';
import { REGISTER_WORDING } from './wording';

export interface ExportOptions {
  language: Language;
  now: LocalDateTime;
  includesNotes: boolean;
}

function getCell(
  record: CaseRecord,
  field: RegisterField,
  { language, now, includesNotes }: ExportOptions,
): string | undefined {
  const wording = REGISTER_WORDING[language];
  switch (field) {
    case 'title':
    case 'authorityName':
      return record[field];
    case 'applicantName':
      return record.draft.applicantName;
    case 'referenceNumber':
      return getCurrentOffice(record).referenceNumber;
    case 'status':
      return wording.status[getCaseFacts(record).status];
    case 'nextDeadline':
      return getPrimaryDeadline(record, now)?.date;
    case 'transferredTo':
      return getWholeTransfers(record).at(-1)?.officeName;
    case 'outcome': {
      const outcome = findFirstEvent(record, 'replied')?.outcome;
      return outcome && wording.outcome[outcome];
    }
    case 'clauses':
      return listCitedGrounds(record).filter(isRefusalClause).join(', ');
    case 'level':
      return wording.level[record.level];
    case 'direction':
      return wording.direction[record.direction];
    case 'remarks':
      return includesNotes ? record.notes.map((note) => note.text).join('\n\n') : undefined;
    case 'caseId':
      return record.id;
    case 'lifeOrLiberty':
    case 'viaApio':
    case 'thirdParty':
      return wording.flag[record[field] ? 'yes' : 'no'];
    case 'deadlineDetails':
      return formatDeadlineDetails(record);
    default:
      return findColumnEvent(record, field)?.date;
  }
}

/** A register lists requests that were filed or received; drafts are not among them. */
export function isInRegister(record: CaseRecord): boolean {
  return getCaseFacts(record).filedOn !== undefined;
}

/** One row per request, oldest first. Dates are ISO 8601, which Excel reads alike in any locale. */
export function exportRegister(records: readonly CaseRecord[], options: ExportOptions): Bytes {
  const getFilingDate = (record: CaseRecord): string => getCaseFacts(record).filedOn ?? '';
  const rows = records
    .filter(isInRegister)
    .sort((left, right) => compareDates(getFilingDate(left), getFilingDate(right)))
    .map((record) => REGISTER_FIELDS.map((field) => getCell(record, field, options) ?? ''));
  const { header } = REGISTER_WORDING[options.language];
  return formatCsv([REGISTER_FIELDS.map((field) => header[field]), ...rows]);
}
