import { type CsvRow, parseCsv } from './csv';
import { type FileFault, findSizeFault, MAX_COLUMN_COUNT, MAX_ROW_COUNT } from './faults';
import { type ColumnTarget, DATE_FIELD_EVENTS, NAME_FIELDS } from './fields';
import { isRepeatableTarget, matchHeaders } from './matchHeaders';
import { parseDate } from './parseDate';

const DELIMITERS = [',', ';', '\t', '|'];
const SEPARATOR_LINE_PATTERN = /^"?sep=([,;\t|])"?[,;\t| ]*\n/i;
const MONTH_FIRST_HEADER_PATTERN = /\bmm?\W?dd?\W?yy/i;
const HEADER_SEARCH_ROW_COUNT = 30;
const HEADER_SEARCH_LENGTH = 65_536;

export interface Column {
  /** The position in a row's `cells`. */
  index: number;
  header: string;
  firstValue: string;
  target: ColumnTarget;
}

export interface RegisterTable {
  header?: CsvRow;
  /** Those that have a header or a value. */
  columns: Column[];
  rows: CsvRow[];
}

function hasDateCell({ cells }: CsvRow): boolean {
  return cells.some((cell) => ['date', 'monthFirst'].includes(parseDate(cell).kind));
}

function countKnownHeaders(row: CsvRow): number {
  const targets = matchHeaders(row.cells.filter(Boolean).slice(0, MAX_COLUMN_COUNT));
  return new Set(targets.filter(Boolean)).size;
}

/** The row with the most known headers or, failing that, the one above the first row with a date. */
function findHeader(rows: CsvRow[]): CsvRow | undefined {
  const candidates = rows.filter(({ cells }) => cells.filter(Boolean).length > 1);
  const counts = candidates.map((row) => (hasDateCell(row) ? 0 : countKnownHeaders(row)));
  const maxCount = Math.max(...counts);
  if (maxCount > 1) return candidates[counts.indexOf(maxCount)];
  const firstDataIndex = candidates.findIndex(hasDateCell);
  return candidates[firstDataIndex === -1 ? 0 : firstDataIndex - 1];
}

/** The delimiter that yields the most known headers, and then the most rows with a date. */
function findLayout(text: string, delimiters: string[]): { delimiter: string; header?: CsvRow } {
  return delimiters
    .map((delimiter) => {
      const { rows } = parseCsv(
        text.slice(0, HEADER_SEARCH_LENGTH),
        delimiter,
        HEADER_SEARCH_ROW_COUNT,
      );
      const header = findHeader(rows);
      const headerScore = header ? countKnownHeaders(header) * HEADER_SEARCH_ROW_COUNT : 0;
      return { delimiter, header, score: headerScore + rows.filter(hasDateCell).length };
    })
    .reduce((best, layout) => (layout.score > best.score ? layout : best));
}

/** By column index, in order. A column that has only a header has an empty first value. */
function findFirstValues(header: CsvRow | undefined, rows: CsvRow[]): [number, string][] {
  const firstValues = new Map<number, string>();
  header?.cells.forEach((cell, index) => cell && firstValues.set(index, ''));
  for (const { cells } of rows) {
    cells.forEach((cell, index) => cell && !firstValues.get(index) && firstValues.set(index, cell));
  }
  return [...firstValues].sort(([left], [right]) => left - right);
}

function parseTable(fileText: string): RegisterTable | FileFault {
  // Excel does not display the `sep=` line, so it has no row number.
  const [separatorLine = '', declaredDelimiter] = SEPARATOR_LINE_PATTERN.exec(fileText) ?? [];
  const text = fileText.slice(separatorLine.length);
  const { delimiter, header } = findLayout(
    text,
    declaredDelimiter ? [declaredDelimiter] : DELIMITERS,
  );
  const { rows: allRows, fault } = parseCsv(
    text,
    delimiter,
    HEADER_SEARCH_ROW_COUNT + MAX_ROW_COUNT + 1,
  );
  if (fault) return fault;
  // An unclosed quotation mark takes the following rows into its cell.
  const misquotedRow = allRows.find((row) => row.hasQuoteError);
  if (misquotedRow) return { code: 'unclosedQuote', rowNumber: misquotedRow.rowNumber };

  const rows = allRows.filter((row) => row.rowNumber > (header?.rowNumber ?? 0));
  if (rows.length === 0) return { code: 'noRows' };
  if (rows.length > MAX_ROW_COUNT) return { code: 'tooManyRows', limit: MAX_ROW_COUNT };
  const firstValues = findFirstValues(header, rows);
  if (firstValues.length > MAX_COLUMN_COUNT) {
    return { code: 'tooManyColumns', limit: MAX_COLUMN_COUNT };
  }
  const columns = firstValues.map(([index, firstValue]) => ({
    index,
    firstValue,
    header: header?.cells[index] ?? '',
  }));
  const targets = matchHeaders(columns.map((column) => column.header));
  return {
    header,
    rows,
    columns: columns.map((column, headerIndex) => ({
      ...column,
      target: targets[headerIndex] ?? 'remarks',
    })),
  };
}

/** Splits a CSV file into rows and proposes a target for each column. Unknown columns become notes. */
export function readTable(bytes: Uint8Array): RegisterTable | FileFault {
  const sizeFault = findSizeFault(bytes.length);
  if (sizeFault) return sizeFault;
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return { code: 'notUtf8' };
  }
  return parseTable(text.replace(/\r\n?/g, '\n'));
}

/** The column that had `target` before becomes a note. */
export function assignColumn(
  table: RegisterTable,
  columnIndex: number,
  target: ColumnTarget,
): RegisterTable {
  const columns = table.columns.map((column): Column => {
    if (column.index === columnIndex) return { ...column, target };
    const isReplaced = column.target === target && !isRepeatableTarget(target);
    return isReplaced ? { ...column, target: 'remarks' } : column;
  });
  return { ...table, columns };
}

export function findMappingFault({ header, columns }: RegisterTable): FileFault | undefined {
  const monthFirstColumn = columns.find(
    (column) =>
      column.target in DATE_FIELD_EVENTS && MONTH_FIRST_HEADER_PATTERN.test(column.header),
  );
  if (header && monthFirstColumn) {
    return { code: 'monthFirst', rowNumber: header.rowNumber, value: monthFirstColumn.header };
  }
  const targets = new Set(columns.map((column) => column.target));
  if (!targets.has('filedOn') && !targets.has('receivedOn')) return { code: 'noDateColumn' };
  return NAME_FIELDS.some((field) => targets.has(field)) ? undefined : { code: 'noNameColumn' };
}
