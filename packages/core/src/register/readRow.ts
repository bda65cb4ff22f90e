import type { AuthorityLevel, CaseDirection, CaseRecord, Note } from '../cases/caseSchema';
import { createCase } from '../cases/createCase';
import { MAX_NOTE_LENGTH } from '../cases/limits';
import type { LocalDateTime } from '../dates/calendarDate';
import type { Language } from '../language';
import { buildImportedId } from './caseIdentity';
import type { CsvRow } from './csv';
import { MAX_ROW_LENGTH, type RowFault } from './faults';
import { NAME_FIELDS } from './fields';
import { isChoiceField, parseChoice } from './parseChoice';
import { parseDate } from './parseDate';
import { readEvents, type RowValues } from './readEvents';
import type { Column, RegisterTable } from './readTable';

const TOTALS_PATTERN = /^(?:(?:grand |sub-? ?)?totals?|sum|कुल|योग|महायोग)(?![\p{L}\p{M}])/iu;
const NOTE_HEADER_PATTERN = /^(?:remarks?|notes?|comments?|टिप्पणी|नोट|)$/i;
const NOTE_CHUNK_PATTERN = new RegExp(`[^]{1,${MAX_NOTE_LENGTH}}`, 'gu');

export interface ImportOptions {
  /** `direction` and `level` apply to rows that do not state their own. */
  direction: CaseDirection;
  level: AuthorityLevel;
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
}

/** The cells that no field of a case can hold, each after its header. */
function buildNoteText(cells: string[], columns: Column[], values: RowValues): string {
  const lines = columns.flatMap(({ index, header, target }) => {
    const cell = cells[index];
    if (!cell || target === 'ignored') return [];
    const isStored = isChoiceField(target) ? parseChoice(target, cell) : values[target];
    if (isStored) return [];
    return NOTE_HEADER_PATTERN.test(header) ? cell : `${header}: ${cell}`;
  });
  return lines.join('\n');
}

function splitIntoNotes(noteText: string, createdAt: string): Note[] {
  const chunks = noteText.match(NOTE_CHUNK_PATTERN) ?? [];
  return chunks.map((text, index) => ({ id: `note-${index}`, text, createdAt }));
}

export function readRow(
  { rowNumber, cells }: CsvRow,
  { header, columns }: RegisterTable,
  options: ImportOptions,
): RowCase | RowFault {
  if (cells.join() === header?.cells.join()) return { rowNumber, code: 'repeatedHeader' };
  const values: RowValues = {};
  for (const { index, target } of columns) {
    if (cells[index] && target !== 'remarks') values[target] = cells[index].replace(/\s+/g, ' ');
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
  const noteText = buildNoteText(cells, columns, values);
  if (noteText.length + Object.values(values).join('').length > MAX_ROW_LENGTH) {
    return { rowNumber, code: 'tooLong' };
  }
  const blankRecord = createCase({
    id: '',
    createdAt: options.createdAt,
    language: options.language,
    direction,
    title: values.title ?? '',
    authorityName: values.authorityName ?? '',
    level: parseChoice('level', values.level ?? '') ?? options.level,
    draft: { applicantName: values.applicantName ?? '' },
    notes: splitIntoNotes(noteText, options.createdAt),
  });
  const record = readEvents(blankRecord, values, options.now);
  if ('code' in record) return { rowNumber, ...record };
  const id = buildImportedId(cells, record);
  return { rowNumber, record: { ...record, id }, sourceCaseId: values.caseId };
}
