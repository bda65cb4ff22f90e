import { getStatus } from '../cases/caseFacts';
import {
  type AuthorityLevel,
  CASE_FLAGS,
  type CaseDirection,
  type CaseRecord,
} from '../cases/caseSchema';
import { createCase } from '../cases/createCase';
import type { LocalDateTime } from '../dates/calendarDate';
import type { Language } from '../language';
import { suggestReminders } from '../reminders/suggestReminders';
import { buildImportedId } from './caseIdentity';
import { collectNotes } from './collectNotes';
import type { CsvRow } from './csv';
import { applyDeadlineDetails, parseDeadlineDetails } from './deadlineDetails';
import { MAX_ROW_LENGTH, type RowFault } from './faults';
import { DATE_FIELDS, NAME_FIELDS } from './fields';
import { parseChoice } from './parseChoice';
import { parseDate } from './parseDate';
import { isReplyClaimed } from './parseDisposal';
import { mergeRefusal, readEvents, type RowValues } from './readEvents';
import type { Column, RegisterTable } from './readTable';

const TOTALS_PATTERN = /^(?:(?:grand |sub-? ?)?totals?|sum|कुल|योग|महायोग)(?![\p{L}\p{M}])/iu;

export interface ImportOptions {
  /** `direction` and `level` apply to rows that do not state their own. */
  direction: CaseDirection;
  level: AuthorityLevel;
  /** The user's own office, for incoming rows that name no authority. */
  office?: Pick<CaseRecord, 'authorityName' | 'stateCode'> & { officeAddress: string };
  addsReminders?: boolean;
  language: Language;
  now: LocalDateTime;
  /** ISO 8601 timestamp in UTC. */
  createdAt: string;
}

export interface RowCase {
  rowNumber: number;
  record: CaseRecord;
  /** The id of the case that the row was exported from. */
  sourceCaseId?: string;
  /** The row says that a reply came but not when, so the case still awaits one. */
  lacksReplyDate: boolean;
}

function readValues(cells: string[], columns: Column[]): RowValues {
  const values: RowValues = {};
  const remarks: string[] = [];
  for (const { index, target } of columns) {
    const cell = cells[index];
    if (cell && target === 'remarks') remarks.push(cell);
    else if (cell) values[target] = cell.replace(/\s+/g, ' ');
  }
  return mergeRefusal(values, remarks);
}

export function readRow(
  { rowNumber, cells }: CsvRow,
  { header, columns }: RegisterTable,
  options: ImportOptions,
): RowCase | RowFault {
  if (cells.join() === header?.cells.join()) return { rowNumber, code: 'repeatedHeader' };
  const values = readValues(cells, columns);
  // Checked first, because another fault of this row must not hide what refuses the whole file.
  for (const field of DATE_FIELDS) {
    const value = values[field];
    if (value && parseDate(value).kind === 'monthFirst')
      return { rowNumber, code: 'monthFirst', field, value };
  }
  const filing = parseDate(values.filedOn ?? '').kind;
  const receipt = parseDate(values.receivedOn ?? '').kind;
  if (filing !== 'date' && receipt !== 'date' && TOTALS_PATTERN.test(cells.find(Boolean) ?? '')) {
    const isDateLike = /\d\D+\d+\D+\d/.test(values.filedOn ?? values.receivedOn ?? '');
    if (!isDateLike) return { rowNumber, code: 'totalsRow' };
  }
  if (filing === 'blank' && receipt === 'blank') return { rowNumber, code: 'missingDate' };
  if (!NAME_FIELDS.some((field) => values[field])) return { rowNumber, code: 'missingName' };

  const direction = parseChoice('direction', values.direction ?? '') ?? options.direction;
  // An officer's clock runs from receipt, so the date on the application becomes a note.
  if (direction === 'incoming' && receipt !== 'blank') delete values.filedOn;
  const office = direction === 'incoming' && !values.authorityName ? options.office : undefined;
  const blankRecord = createCase({
    id: '',
    createdAt: options.createdAt,
    language: options.language,
    direction,
    title: values.title ?? '',
    authorityName: values.authorityName ?? '',
    stateCode: office?.stateCode,
    level: parseChoice('level', values.level ?? '') ?? options.level,
    draft: {
      applicantName: values.applicantName ?? '',
      officeAddress: office?.officeAddress ?? '',
    },
  });
  for (const field of CASE_FLAGS) {
    const value = values[field];
    if (!value || parseDate(value).kind === 'blank') continue;
    const choice = parseChoice('flag', value);
    if (!choice) return { rowNumber, code: 'invalidFlag', field, value };
    blankRecord[field] = choice === 'yes';
  }
  const details = values.deadlineDetails ? parseDeadlineDetails(values.deadlineDetails) : {};
  if (!details) return { rowNumber, code: 'invalidDetails', field: 'deadlineDetails', value: '' };
  const datedRecord = readEvents(blankRecord, values, details, options.now);
  if ('code' in datedRecord) return { rowNumber, ...datedRecord };
  const record = applyDeadlineDetails(datedRecord, details);
  const notes = collectNotes(record, cells, columns, values);
  if (JSON.stringify([values, notes]).length > MAX_ROW_LENGTH)
    return { rowNumber, code: 'tooLong' };
  const id = buildImportedId(cells, record);
  const suggestions = options.addsReminders ? suggestReminders(record, options.now) : [];
  const reminders = suggestions.map((reminder) => ({ ...reminder, id: reminder.target.kind }));
  // The id is computed first, so that it depends on the row alone.
  const authorityName = office?.authorityName ?? record.authorityName;
  return {
    rowNumber,
    record: { ...record, id, authorityName, notes, reminders },
    sourceCaseId: values.caseId,
    lacksReplyDate:
      getStatus(record) === 'filed' &&
      parseDate(values.replyOn ?? '').kind === 'blank' &&
      [values.status, values.outcome].some(isReplyClaimed),
  };
}
