import { SECTIONS } from '@arzi/core/guide/article';
import { LANGUAGES } from '@arzi/core/language';
import { loadGuideSearch } from '@arzi/core/search/guideSearch';
import { MAX_QUERY_LENGTH } from '@arzi/core/search/query';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import developmentSet from '../fixtures/search-queries.json';
import { readOutput } from '../support';

const guideSearch = loadGuideSearch(readOutput('guide/search-index.json'));
const sectionsById = new Map(
  readOutput('guide/catalogue.en.json').map(({ id, sections }) => [id, sections]),
);

const findIds = (query) =>
  guideSearch.searchArticles(query).results.map(({ articleId }) => articleId);

describe('relevance', () => {
  it.each(['en', 'hi', 'hi-Latn'])(
    'is in the top 3 for 19 in 20 of the %s development queries',
    (language) => {
      const items = developmentSet.items.filter((item) => item.language === language);
      const misses = items.filter(({ query, expectedSections }) =>
        findIds(query)
          .slice(0, 3)
          .flatMap((id) => sectionsById.get(id))
          .every((section) => !expectedSections.includes(section)),
      );
      expect(
        misses.length / items.length,
        misses.map(({ query }) => query).join('\n'),
      ).toBeLessThanOrEqual(0.05);
    },
  );

  it.each(LANGUAGES)('finds every article by its %s title', (language) => {
    const missedEntries = readOutput(`guide/catalogue.${language}.json`).filter(
      ({ id, title }) => !findIds(title).slice(0, 5).includes(id),
    );
    expect(missedEntries.map(({ title }) => title)).toEqual([]);
  });

  it.each([
    [
      'first-appeal',
      ['first appeal', ' FIRST  Appeal? ', 'frist apeal', 'first appe', 'प्रथम अपील', 'pehli apil'],
    ],
    ['second-appeal', ['दितीय अपील', 'द्वितीय अपील', '2nd appeal', 'dusri appeal']],
    ['no-reply', ['jawab nahi mila', 'jwab nhi mila', 'जवाब नही आया', 'no responce']],
    ['asking-about-another-person', ['husband salary', 'पति की तनख़्वाह', 'pati ki salary']],
    [
      'exemption-personal-information',
      ['8(1)(j)', 'धारा ८(१)(ञ)', 'refused u/s 8 (1) (J) what now'],
    ],
    ['public-spending', ['nrega ka hisab kaise mange', 'प्रधान के कराए कामों का हिसाब']],
    ['answer-sheets-and-marks', ['अपनी उत्तरपुस्तिका देखनी है']],
    ['section-7', ['sec 7', 'धारा ७']],
    ['apio-and-transfer-deadlines', ['dhara 6(3)']],
    [
      'cbse-v-aditya-bandopadhyay',
      ['aditya bandopadhyay', '(2011) 8 SCC 497', 'judgment on answer sheets'],
    ],
  ])('puts %s first', (expectedId, queries) => {
    for (const query of queries) expect.soft(findIds(query)[0], query).toBe(expectedId);
  });

  it.each(['Sikkim', 'सिक्किम', 'Tripura', 'Mizoram', 'Puducherry', 'Pune', 'पटना'])(
    'reads %s as a location, not as a typo',
    (query) => expect(findIds(query).slice(0, 5)).toContain('central-or-state'),
  );

  it('puts each section first for its number', () => {
    for (const section of SECTIONS)
      expect(findIds(`section ${section}`)[0]).toBe(`section-${section}`);
  });

  it.each([
    ['केन्द्रीय सूचना आयोग', 'केंद्रीय सूचना आयोग'],
    ['फ़ीस माँगी', 'फीस मांगी'],
    ['४८ घंटे', '48 घंटे'],
    ['C.B.I.', 'cbi'],
    ['सी बी आई', 'सीबीआई'],
  ])('treats %s as %s', (variant, query) => {
    expect(findIds(query)).not.toEqual([]);
    expect(findIds(variant)).toEqual(findIds(query));
  });
});

describe('unusual input', () => {
  it.each([
    '',
    '  ',
    '???',
    '🙂🙂',
    'the',
    'asdfgh',
    'qwerty',
    'zzzzqq',
    'xyzzy plugh',
    'lorem ipsum dolor',
    'pizza recipe',
    'कखगघ',
    '987654',
  ])('finds nothing for "%s"', (query) => expect(findIds(query)).toEqual([]));

  it('reads only the start of a pasted document', () => {
    const text = 'The Commission may impose a penalty on the officer. '.repeat(20_000);
    expect(findIds(`${text} 8(1)(j)`)).toEqual(findIds(text.slice(0, MAX_QUERY_LENGTH)));
    expect(findIds(text).slice(0, 3)).toContain('penalty');
  });

  it('gives distinct, existing articles for any text', () => {
    const word = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('constructor', '__proto__', 'धारा', '8(1', 'fee', '#fee', '~no'),
    );
    fc.assert(
      fc.property(fc.array(word), (words) => {
        const ids = findIds(words.join(' '));
        expect([...new Set(ids)].filter((id) => sectionsById.has(id))).toEqual(ids);
      }),
    );
  });

  it.each(LANGUAGES)('suggests only searches that find something in %s', (language) => {
    for (const suggestion of guideSearch.getSuggestions(language))
      expect(findIds(suggestion), suggestion).not.toEqual([]);
  });
});

describe('highlights', () => {
  it.each([
    ['first apeal', 'How to file a First Appeal', ['First Appeal']],
    ['penalties', 'Asking for a penalty', ['penalty']],
    ['jurmana', 'अधिकारी पर जुर्माना', ['जुर्माना']],
    ['जुर्माना', 'Asking for a penalty', ['penalty']],
    ['फीस', 'आवेदन की फ़ीस', ['फ़ीस']],
    ['8 1 j', 'Section 8(1)(j), not 8(1)(h)', ['Section 8(1)(j)']],
    ['what is the fee', 'What is the deadline?', []],
  ])('for "%s" in "%s"', (query, text, expected) => {
    const ranges = guideSearch.searchArticles(query).findHighlights(text);
    expect(ranges.map(({ start, end }) => text.slice(start, end))).toEqual(expected);
  });
});
