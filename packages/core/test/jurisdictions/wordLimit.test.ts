import { expect, it } from 'vitest';

import { checkWordLimit, countWords } from '../../src/jurisdictions/wordLimit';

const UNKNOWN_RULE = { value: null, confidence: 'unknown' };

it.each([
  ['', 0],
  ['  Copy of\nfile 12/3 - certified. ', 5],
  ['आदेश की प्रमाणित प्रति दें ।', 5],
])('counts the words of %j', (text, expected) => {
  expect(countWords(text)).toBe(expected);
});

it('warns only above a known limit', () => {
  const rules = {
    wordLimit: { value: 3, confidence: 'singleSource' },
    singleSubject: UNKNOWN_RULE,
  };
  expect(checkWordLimit(['a b', 'c'], rules)).toBeUndefined();
  expect(checkWordLimit(['a b', 'c d'], rules)).toEqual({
    wordCount: 4,
    wordLimit: 3,
    confidence: 'singleSource',
    requiresSingleSubject: false,
  });
  expect(checkWordLimit(['a b c d'], { ...rules, wordLimit: UNKNOWN_RULE })).toBeUndefined();
  expect(checkWordLimit(['a b c d'], undefined)).toBeUndefined();
});
