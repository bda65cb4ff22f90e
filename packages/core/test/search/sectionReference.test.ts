import { describe, expect, it } from 'vitest';

import { findSectionReferences } from '../../src/search/sectionReference';

const findProvisions = (text) => findSectionReferences(text).map(({ provisions }) => provisions[0]);

describe('findSectionReferences', () => {
  it.each([
    '8(1)(j)',
    '8 (1) (J)',
    '8(1)j',
    '8 1 j',
    '8.1.j',
    '8-1-j',
    '81j',
    '8j',
    '8(j)',
    '8[1][j]',
    '8(1)(j',
    'u/s 8(1)(j)',
    '(section 8(1)(j))',
    'धारा 8(1)(ञ)',
    'धारा 8 1 जे',
  ])('reads %s as 8(1)(j)', (text) => expect(findProvisions(text)).toEqual(['8(1)(j)']));

  it.each([
    ['sec 7', ['7']],
    ['Sec.7', ['7']],
    ['section no. 24', ['24']],
    ['secton 20', ['20']],
    ['19', ['19']],
    ['dhara6(3)', ['6(3)']],
    ['2(f)', ['2(f)']],
    ['section 19(8)(b) and 20(1)', ['19(8)(b)', '20(1)']],
    ['section 6 I want a form', ['6']],
    ['section 7 30 days', ['7']],
    ['धारा 8 के तहत', ['8']],
  ])('reads %s as %j', (text, expected) => {
    expect(findProvisions(text)).toEqual(expected);
  });

  it.each([
    '30 days',
    '20 years',
    'Rs 10',
    'Rs 2 a page',
    'section 45',
    'section 138',
    'rule 10(3)',
    'Article 19(1)(a)',
    '2005',
  ])('finds no reference in %s', (text) => expect(findProvisions(text)).toEqual([]));

  it('lists the enclosing provisions', () => {
    expect(findSectionReferences('see 8(1)(j)')).toEqual([
      { provisions: ['8(1)(j)', '8(1)', '8'], start: 4, end: 11 },
    ]);
  });
});
