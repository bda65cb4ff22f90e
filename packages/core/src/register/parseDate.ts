import { isExists } from 'date-fns/isExists';

import type { CalendarDate } from '../dates/calendarDate';
import { normalizeText } from '../search/text';
import { memoizeByCell } from './memoizeByCell';

export type ParsedDate =
  | { kind: 'date'; date: CalendarDate }
  /** `monthFirst` is a date that exists only when its month is read before its day. */
  | { kind: 'blank' | 'monthFirst' | 'invalid' };

const MAX_DATE_LENGTH = 80;
const INDIA_UTC_OFFSET_MS = 5.5 * 3_600_000;

const MONTH_NAMES = [
  'january जनवरी',
  'february फरवरी',
  'march मार्च',
  'april अप्रैल अप्रेल',
  'may मई',
  'june जून',
  'july जुलाई',
  'august अगस्त',
  'september सितंबर',
  'october अक्टूबर अक्तूबर अक्टुबर',
  'november नवंबर',
  'december दिसंबर',
].map((names) => names.split(' '));

// These patterns match the output of `normalizeText`.
const BLANK_PATTERN =
  /^(?:[-–—_.?\s]*|n[./]?a\.?|nil|none|null|no|pending|(?:reply )?awaited|not (?:yet|(?:yet )?received|filed|applicable)|no (?:reply|response)(?: yet)?|लंबित|अप्राप्त|शून्य|निरंक|(?:लागू |कोई |जवाब |उत्तर |प्राप्त )*नहीं(?: मिला| आया| हुआ)?)$/;
const ZONED_TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dt[\d:.]+(?:z|[+-]\d\d:\d\d)$/;
const TIME_PATTERN =
  /(?:t|[\s,]+)\d{1,2}(?::\d\d(?::\d\d(?:\.\d+)?)?\s*(?:[ap]\.?m\.?|hrs|बजे)?|(?:\.\d\d)?\s*(?:[ap]\.?m\.?|बजे))(?:\s*(?:ist|\+05:?30))?$/;
const FILLER_WORD_PATTERN =
  /^(?:st|nd|rd|th|of|on|at|dt|dated|दिनांक|दि|सुबह|दोपहर|शाम|(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?|.+वार)$/;

/** The number of the one month whose name starts with `word`, or NaN. */
function parseMonthName(word: string): number {
  const numbers = MONTH_NAMES.flatMap((names, index) =>
    names.some((name) => name.startsWith(word)) ? index + 1 : [],
  );
  return word.length > 1 && numbers.length === 1 ? Number(numbers[0]) : NaN;
}

function buildDate(dayText: string, month: number, yearText: string): ParsedDate {
  const year = yearText.padStart(4, '20');
  const isValid =
    /^\d\d?$/.test(dayText) &&
    /^(?:\d\d){1,2}$/.test(yearText) &&
    isExists(Number(year), month - 1, Number(dayText));
  const date = `${year}-${String(month).padStart(2, '0')}-${dayText.padStart(2, '0')}`;
  return isValid ? { kind: 'date', date } : { kind: 'invalid' };
}

function parseDateParts(text: string): ParsedDate {
  const separatedText = text
    .replace(TIME_PATTERN, '')
    .replace(/^(\d\d)(\d\d)(20\d\d)$/, '$1 $2 $3')
    .replace(/^(20\d\d)(\d\d)(\d\d)$/, '$1 $2 $3');
  const parts = (separatedText.match(/\d+|[\p{L}\p{M}]+/gu) ?? []).filter(
    (part) => !FILLER_WORD_PATTERN.test(part),
  );
  const [first = '', second = '', third = ''] = parts;
  if (parts.length !== 3) return { kind: 'invalid' };
  if (!/\d/.test(first)) return buildDate(second, parseMonthName(first), third);
  const month = Number(second) || parseMonthName(second);
  if (first.length === 4) return buildDate(third, month, first);
  if (month > 12 && buildDate(second, Number(first), third).kind === 'date') {
    return { kind: 'monthFirst' };
  }
  return buildDate(first, month, third);
}

/** Reads a date as it is written in India: day first, unless it starts with a year or a month name. */
export const parseDate = memoizeByCell((cell): Readonly<ParsedDate> => {
  if (cell.length > MAX_DATE_LENGTH) return { kind: 'invalid' };
  const text = normalizeText(cell).trim();
  if (BLANK_PATTERN.test(text)) return { kind: 'blank' };
  if (!ZONED_TIMESTAMP_PATTERN.test(text)) return parseDateParts(text);

  // Midnight in India is 18:30 UTC on the previous date.
  const indianTime = Date.parse(text.toUpperCase()) + INDIA_UTC_OFFSET_MS;
  return Number.isNaN(indianTime) || parseDateParts(text.slice(0, 10)).kind !== 'date'
    ? { kind: 'invalid' }
    : parseDateParts(new Date(indianTime).toISOString().slice(0, 10));
});
