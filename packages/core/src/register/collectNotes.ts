import { getStatus } from '../cases/caseFacts';
import type { CaseRecord, Note } from '../cases/caseSchema';
import { MAX_NOTE_LENGTH } from '../cases/limits';
import { findFirstEvent } from '../cases/timeline';
import type { ColumnTarget } from './fields';
import { parseChoice } from './parseChoice';
import { parseDate } from './parseDate';
import type { RowValues } from './readEvents';
import type { Column } from './readTable';

const NOTE_HEADER_PATTERN = /^(?:remarks?|notes?|comments?|टिप्पणी|नोट|)$/i;
const NOTE_CHUNK_PATTERN = new RegExp(`[^]{1,${MAX_NOTE_LENGTH}}`, 'gu');

function isValueStored(record: CaseRecord, target: ColumnTarget, value = ''): boolean {
  const reply = findFirstEvent(record, 'replied');
  switch (target) {
    case 'status':
      return parseChoice(target, value) === getStatus(record);
    case 'level':
    case 'direction':
      return parseChoice(target, value) !== undefined;
    case 'outcome':
      return reply !== undefined && parseChoice(target, value) !== undefined;
    case 'hearingOn':
      return findFirstEvent(record, 'hearingScheduled') !== undefined;
    case 'feePaidOn':
      return findFirstEvent(record, 'feePaid') !== undefined || parseDate(value).kind === 'blank';
    case 'clauses':
      return reply?.refusalGrounds?.join(', ') === value;
    case 'transferredTo':
      return findFirstEvent(record, 'transferred') !== undefined;
    default:
      return value !== '';
  }
}

/** The cells that no field of `record` holds, each after its header, split at the note limit. */
export function collectNotes(
  record: CaseRecord,
  cells: string[],
  columns: Column[],
  values: RowValues,
): Note[] {
  const lines = columns.flatMap(({ index, header, target }) => {
    const cell = cells[index];
    if (!cell || target === 'ignored' || isValueStored(record, target, values[target])) return [];
    return NOTE_HEADER_PATTERN.test(header) ? cell : `${header}: ${cell}`;
  });
  const chunks = lines.join('\n').match(NOTE_CHUNK_PATTERN) ?? [];
  return chunks.map((text, index) => ({ id: `note-${index}`, text, createdAt: record.createdAt }));
}
