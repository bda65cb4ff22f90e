import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { findAadhaarNumbers, maskAadhaar } from '../../src/wording/aadhaar';

/** Code points of zero: ASCII, Devanagari, Bengali, Tamil, Urdu, fullwidth, mathematical double-struck. */
const ZERO_CODE_POINTS = [0x30, 0x966, 0x9e6, 0xbe6, 0x6f0, 0xff10, 0x1d7d8];
const prefixArbitrary = fc.stringMatching(/^[3-9][0-9]{10}$/);

function listValidNumbers(prefix: string) {
  return [...'0123456789']
    .map((digit) => prefix + digit)
    .filter((number) => findAadhaarNumbers(number).length > 0);
}

describe('maskAadhaar', () => {
  it.each([
    ['UID 234123412346.', 'UID XXXXXXXX2346.'],
    ['no.2341-2341-2346, dated 4.2.2025', 'no.XXXX-XXXX-2346, dated 4.2.2025'],
    ['आधार २३४१ २३४१ २३४६ है', 'आधार XXXX XXXX २३४६ है'],
    ['1. 2341 2341 2346 2024-25', '1. XXXX XXXX 2346 2024-25'],
    ['234 123 412 346, 12 May', 'XXX XXX XX2 346, 12 May'],
    ['234123412346/234123412346', 'XXXXXXXX2346/XXXXXXXX2346'],
  ])('masks %s', (text, expected) => {
    expect(maskAadhaar(text)).toBe(expected);
  });

  it.each(['UAN 234123412347', 'account 2341234123460', 'phone 23412341234', ''])(
    'leaves "%s" unchanged',
    (text) => {
      expect(maskAadhaar(text)).toBe(text);
    },
  );

  it('leaves a phone number, a date with a time and a list of years unchanged', () => {
    for (let digit = 0; digit <= 9; digit += 1) {
      const text = `Call +91 98765 4321${digit} on 14.03.2025 113${digit} about 2018, 2019, 202${digit}`;
      expect(maskAadhaar(text)).toBe(text);
    }
  });

  it('accepts exactly one check digit for any prefix', () => {
    fc.assert(
      fc.property(prefixArbitrary, (prefix) => {
        expect(listValidNumbers(prefix)).toHaveLength(1);
      }),
    );
  });

  it('keeps only the last four digits in any script and grouping', () => {
    fc.assert(
      fc.property(
        prefixArbitrary,
        fc.constantFrom(...ZERO_CODE_POINTS),
        fc.constantFrom(1, 3, 4, 5, 6, 12),
        fc.constantFrom(' ', '-', ' - ', '.', '/', '\u00a0', '\n'),
        (prefix, zero, groupLength, separator) => {
          const digits = [...listValidNumbers(prefix).join('')].map((digit) =>
            String.fromCodePoint(zero + Number(digit)),
          );
          const formatNumber = (characters: string[]) =>
            characters
              .map(
                (character, index) =>
                  (index > 0 && index % groupLength === 0 ? separator : '') + character,
              )
              .join('');
          expect(maskAadhaar(`id ${formatNumber(digits)}.`)).toBe(
            `id ${formatNumber([...'XXXXXXXX', ...digits.slice(8)])}.`,
          );
        },
      ),
    );
  });
});
