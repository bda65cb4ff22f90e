import Papa from 'papaparse';

import type { Bytes } from '../attachments/byteSource';
import { type FileFault, MAX_COLUMN_COUNT, MAX_ROW_COUNT } from './faults';

export interface CsvRow {
  /** The row's number in a spreadsheet, from 1. Empty rows count; line breaks in a cell do not. */
  rowNumber: number;
  /** Without trailing empty cells. */
  cells: string[];
  hasQuoteError: boolean;
}

interface ParsedCsv {
  rows: CsvRow[];
  /** The limit at which parsing stopped. */
  fault?: FileFault;
}

/** Bounds the time spent on empty rows. */
const MAX_ROW_NUMBER = 10 * MAX_ROW_COUNT;
const BYTE_ORDER_MARK = '\ufeff';

/**
 * Text that a spreadsheet would run as a formula, or rewrite as a number or date (00731, a 12-digit
 * number, 12/2026). Leading apostrophes match too, so that removing one on import is lossless.
 */
const NEEDS_APOSTROPHE_PATTERN =
  /^['\s\p{Cc}\p{Cf}]*(?:[=+\-@＝＋－＠]|(?:0\d+|\d{12,}|\d{1,4}[/-]\d{1,4}|\d\d?[/-]\d\d?[/-]\d{2,4})$)/u;

/** Excel reads a CSV file as UTF-8 only if it starts with a byte order mark. */
export function formatCsv(rows: (string | number)[][]): Bytes {
  const text = Papa.unparse(rows, { quotes: true, escapeFormulae: NEEDS_APOSTROPHE_PATTERN });
  return new TextEncoder().encode(`${BYTE_ORDER_MARK}${text}\r\n`);
}

function cleanCell(cell: string): string {
  if (!cell || /^(?!')[ -~]*$/.test(cell)) return cell.trim();
  const isEscaped = cell.startsWith("'") && NEEDS_APOSTROPHE_PATTERN.test(cell);
  return (isEscaped ? cell.slice(1) : cell)
    .normalize('NFC')
    .replace(/[^\S\n]/g, ' ')
    .replace(/[^\P{Cc}\n]/gu, '')
    .trim();
}

/** Excel writes up to a million empty rows after the data if whole columns are formatted. */
function trimEmptyRows(text: string, delimiter: string): string {
  let index = text.length - 1;
  while (index >= 0 && ` \n${delimiter}`.includes(text.charAt(index))) index -= 1;
  const lineEndIndex = text.indexOf('\n', index);
  return lineEndIndex === -1 ? text : text.slice(0, lineEndIndex);
}

/** The first `maxRowCount` rows that have a value. `text` must use `\n` line ends. */
export function parseCsv(text: string, delimiter: string, maxRowCount: number): ParsedCsv {
  // Papa Parse reads a quotation mark that follows a space as text, and then splits the field.
  // The repetition is bounded because the regular expression engine's stack is.
  const paddedFieldPattern = new RegExp(
    `(^|[\n${delimiter}]) *("[^"]*(?:""[^"]*){0,5000}")(?!")`,
    'g',
  );
  const rows: CsvRow[] = [];
  let fault: FileFault | undefined;
  let rowNumber = 0;
  Papa.parse<string[]>(`${trimEmptyRows(text, delimiter).replace(paddedFieldPattern, '$1$2')}\n`, {
    delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      rowNumber += 1;
      const values = data.slice(0, data.findLastIndex((cell) => cell.trim()) + 1);
      if (rowNumber > MAX_ROW_NUMBER) fault = { code: 'tooManyRows', limit: MAX_ROW_COUNT };
      if (values.filter((cell) => cell.trim()).length > MAX_COLUMN_COUNT) {
        fault = { code: 'tooManyColumns', limit: MAX_COLUMN_COUNT };
      }
      if (fault) return parser.abort();
      const cells = values.map(cleanCell);
      cells.length = cells.findLastIndex(Boolean) + 1;
      if (cells.length > 0) rows.push({ rowNumber, cells, hasQuoteError: errors.length > 0 });
      if (rows.length === maxRowCount) parser.abort();
    },
  });
  return { rows, fault };
}
