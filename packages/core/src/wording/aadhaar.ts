import type { TextRange } from '../search/text';

const AADHAAR_LENGTH = 12;
const MASKED_DIGIT_COUNT = 8;

const DIGIT = /\p{Nd}/u;
const GROUP_SEPARATOR = /^[\s\p{Pd}\p{Cf}.,/_·−]{1,4}$/u;
const DATE_OR_YEAR_LIST =
  /(^| )[0-3]?\d [01]?\d (19|20)\d\d( |$)|^((19|20)\d\d( \d\d)?( |$))+$|^([0-3]\d [01]\d \d\d( |$)){2}$/;

/** The Verhoeff scheme's multiplication table (dihedral group D5) and position permutation. */
const MULTIPLICATION = [
  '0123456789',
  '1234067895',
  '2340178956',
  '3401289567',
  '4012395678',
  '5987604321',
  '6598710432',
  '7659821043',
  '8765932104',
  '9876543210',
].join('');
const PERMUTATION = '1576283094';

interface DigitGroup extends TextRange {
  /** ASCII digits. */
  digits: string;
  /** The text between the previous group and this one. */
  separator: string;
}

function passesVerhoeff(digits: string): boolean {
  const checksum = [...digits].reverse().reduce((product, digit, index) => {
    let value = Number(digit);
    for (let step = 0; step < index % 8; step += 1) value = Number(PERMUTATION[value]);
    return Number(MULTIPLICATION[product * 10 + value]);
  }, 0);
  return checksum === 0;
}

/** Unicode encodes each script's decimal digits as a contiguous run from 0 to 9. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return offset % 10;
}

/** Lists the runs of digit groups that only separators divide. */
function findDigitRuns(text: string): DigitGroup[][] {
  const runs: DigitGroup[][] = [];
  let run: DigitGroup[] = [];
  let previousEnd = 0;
  for (const { 0: digits, index: start } of text.matchAll(/\p{Nd}+/gu)) {
    const separator = text.slice(previousEnd, start);
    if (run.length === 0 || !GROUP_SEPARATOR.test(separator)) {
      run = [];
      runs.push(run);
    }
    previousEnd = start + digits.length;
    run.push({
      start,
      end: previousEnd,
      separator,
      digits: [...digits].map(getDigitValue).join(''),
    });
  }
  return runs;
}

/** A whole run may have any grouping; part of a longer run must have equal groups of 3 or more digits. */
function listCandidates(run: DigitGroup[]): DigitGroup[][] {
  const digitCount = run.reduce((count, group) => count + group.digits.length, 0);
  if (digitCount <= AADHAAR_LENGTH) return [run];
  return run.flatMap(({ digits: { length } }, index) => {
    if (![3, 4, 6, 12].includes(length)) return [];
    const groups = run.slice(index, index + AADHAAR_LENGTH / length);
    const innerSeparator = groups[1]?.separator.trim();
    const outerGroups = [index > 0 ? groups[0] : undefined, run[index + groups.length]];
    // The same punctuation beyond the groups marks a longer reference, such as a job card number.
    const isInsideReference =
      !!innerSeparator && outerGroups.some((group) => group?.separator === innerSeparator);
    return !isInsideReference && groups.every((group) => group.digits.length === length)
      ? [groups]
      : [];
  });
}

function isAadhaar(groups: DigitGroup[]): boolean {
  const parts = groups.map((group) => group.digits);
  const digits = parts.join('');
  return (
    digits.length === AADHAAR_LENGTH &&
    passesVerhoeff(digits) &&
    !DATE_OR_YEAR_LIST.test(parts.join(' '))
  );
}

/** Finds 12-digit numbers that pass the Verhoeff check, in any digit script or grouping. Spans may overlap. */
export function findAadhaarNumbers(text: string): TextRange[] {
  return findDigitRuns(text)
    .flatMap(listCandidates)
    .filter(isAadhaar)
    .map((groups) => ({
      start: Math.min(...groups.map((group) => group.start)),
      end: Math.max(...groups.map((group) => group.end)),
    }))
    .filter(({ start }) => !text.startsWith('+91', start - 1));
}

/** Replaces the first eight digits of each number in `ranges` with X, keeping the separators. */
export function maskAadhaar(text: string, ranges = findAadhaarNumbers(text)): string {
  const maskedOffsets = new Set(
    ranges.flatMap(({ start, end }) =>
      [...text.slice(start, end).matchAll(/\p{Nd}/gu)]
        .slice(0, MASKED_DIGIT_COUNT)
        .map(({ index }) => start + index),
    ),
  );
  return text.replace(/\p{Nd}/gu, (digit, offset: number) =>
    maskedOffsets.has(offset) ? 'X' : digit,
  );
}
