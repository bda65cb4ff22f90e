import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  fillTemplate,
  findBlankByLabel,
  findUnfilledBlanks,
  replaceUnfilledBlank,
} from '../../src/drafting/template';

const TEXT_BLANK = findBlankByLabel([], 'Date');

const TEMPLATE = {
  subjectId: 'claim',
  questions: [
    { en: 'My claim of {date} (number {number}).', hi: '{date} का मेरा दावा (संख्या {number})।' },
  ],
  blanks: [
    { id: 'date', type: 'date', label: { en: 'Date of claim', hi: 'दावे की तारीख' } },
    { id: 'number', type: 'identifier', label: { en: 'Number', hi: 'संख्या' } },
  ],
};

describe('fillTemplate', () => {
  it.each([
    ['en', { date: '2026-07-21', number: ' A\n1 ' }, 'My claim of 21 July 2026 (number A 1).'],
    ['hi', { date: '2026-07-21', number: '  ' }, '21 जुलाई 2026 का मेरा दावा।'],
    ['en', { date: '5/7/26' }, 'My claim of 5 July 2026.'],
    ['en', { date: '०५-०७-२०२६' }, 'My claim of 5 July 2026.'],
    ['hi', { date: '05072026' }, '5 जुलाई 2026 का मेरा दावा।'],
    ['en', { date: '31-02-2026' }, 'My claim of [[Date of claim]].'],
    ['en', { date: '07-21-2026' }, 'My claim of [[Date of claim]].'],
    ['en', {}, 'My claim of [[Date of claim]].'],
    ['hi', { number: '7' }, '[[दावे की तारीख]] का मेरा दावा (संख्या 7)।'],
  ])('fills %s with %j', (language, values, expected) => {
    expect(fillTemplate(TEMPLATE, language, values)).toEqual([expected]);
  });

  it('inserts any value literally', () => {
    const value = fc.string({
      unit: fc.constantFrom('$&', '$1', '{date}', '(', ')', '\\', 'क'),
      minLength: 1,
    });
    fc.assert(
      fc.property(value, (number) => {
        expect(fillTemplate(TEMPLATE, 'en', { date: '1-5-2026', number })).toEqual([
          `My claim of 1 May 2026 (number ${number}).`,
        ]);
        expect(replaceUnfilledBlank('[[A (B)]], [[A (B)]]', 'A (B)', TEXT_BLANK, number)).toBe(
          `${number}, ${number}`,
        );
      }),
    );
  });
});

describe('unfilled blanks', () => {
  it('reports the label and range of each', () => {
    expect(findUnfilledBlanks('Of [[Date]] at [[थाना]]')).toEqual([
      { label: 'Date', start: 3, end: 11 },
      { label: 'थाना', start: 15, end: 23 },
    ]);
  });

  it.each([
    'section 8(1)[j]',
    'the order [sic] {copy}',
    '[2011] 8 SCC 497',
    '[[1] and [2]]',
    '[Annexure [A]]',
    '<name> ____',
  ])('ignores ordinary brackets in %j', (text) => {
    expect(findUnfilledBlanks(text)).toEqual([]);
  });

  it('keeps the blank when the value is empty', () => {
    expect(replaceUnfilledBlank('Of [[Date]]', 'Date', TEXT_BLANK, ' ')).toBe('Of [[Date]]');
  });
});
