import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { MAX_QUESTION_LENGTH } from '../../src/cases/limits';
import { checkWording } from '../../src/wording/checkWording';
import { items } from '../fixtures/wording-questions.json';

const listFaults = (text: string) =>
  checkWording(text)
    .map((hint) => hint.fault)
    .sort();

const questionArbitrary = fc.constantFrom(...items.map((item) => item.text));
const wordArbitrary = fc.constantFrom(...new Set(items.flatMap((item) => item.text.split(' '))));
const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.array(wordArbitrary, { maxLength: 60, size: 'max' }).map((words) => words.join(' ')),
  fc.array(questionArbitrary, { maxLength: 5 }).map((questions) => questions.join(' ')),
);

describe('checkWording', () => {
  it.each([
    ['Why has my claim not been settled yet?', 'seeksOpinion', 'Why', 'ask-for-records'],
    ['🙏 मेरी फ़ाइल क्यों रुकी है?', 'seeksOpinion', 'क्यों', 'ask-for-records'],
    ['Suppose the bank fails.', 'hypothetical', 'Suppose', 'what-is-information'],
    ['mera bill maaf karo', 'demandsAction', 'maaf karo', 'request-not-grievance'],
    ['Send all records of the Board.', 'tooBroad', 'all records', 'keep-it-specific'],
    [
      'Give my tenant’s bank statement.',
      'thirdPartyPersonal',
      'bank statement',
      'asking-about-another-person',
    ],
    [
      'Please tabulate the fines of 2024.',
      'requiresCompilation',
      'tabulate',
      'what-is-information',
    ],
    ['Name the idiot who signed it.', 'abusiveLanguage', 'idiot', 'request-not-grievance'],
    ['Status of UID 2341 2341 2346.', 'containsAadhaar', '2341 2341 2346', 'protect-your-privacy'],
  ])('locates the fault of "%s"', (text, fault, excerpt, articleId) => {
    const start = text.indexOf(excerpt);
    expect(checkWording(text)).toMatchObject([
      { fault, articleId, span: { start, end: start + excerpt.length } },
    ]);
  });

  it.each(['kyu', 'kyun', 'kyon', 'KYO', 'kyoon', 'क्यूँ', 'क्यो'])('reads "%s" as why', (word) => {
    expect(listFaults(`mera claim ${word} reject hua`)).toEqual(['seeksOpinion']);
  });

  it.each([
    'Provide copies of the file notings that record the reasons for the delay in settling my claim.',
    'Please provide the names and designations of the officers who handled my claim, with dates.',
    'मेरी शिकायत पर की गई कार्रवाई की रिपोर्ट की प्रति उपलब्ध कराएं।',
  ])('gives no hint at any keystroke of "%s"', (text) => {
    const prefixes = [...text].map((_character, length) => text.slice(0, length));
    expect(prefixes.filter((prefix) => checkWording(prefix).length > 0)).toEqual([]);
  });

  it.each(['a', ' ', '1 ', 'if all my ', 'क्या ', '\u093e', '.'])(
    'finds an Aadhaar number after a page of "%s"',
    (unit) => {
      expect(listFaults(`${unit.repeat(20_000)} UID 234123412346`)).toContain('containsAadhaar');
    },
  );

  it('does not read the label of an unfilled blank', () => {
    expect(
      checkWording('All bills from [[Start of the period]] to [[End of the period]].'),
    ).toEqual([]);
  });

  it('returns spans inside any text, and only suggestions that fit and have no fault', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        for (const { span, suggestion } of checkWording(text)) {
          expect(text.slice(span.start, span.end).trim()).toHaveLength(span.end - span.start);
          expect(span.end).toBeGreaterThan(span.start);
          if (suggestion === null) continue;
          expect(suggestion.length).toBeLessThanOrEqual(MAX_QUESTION_LENGTH);
          expect(checkWording(suggestion)).toEqual([]);
        }
      }),
    );
  });

  it('ignores extra spaces and the Unicode normalization form', () => {
    fc.assert(
      fc.property(questionArbitrary, fc.constantFrom('  ', '\u00a0', '\t'), (text, space) => {
        expect(listFaults(` ${text.replaceAll(' ', space).normalize('NFD')} `)).toEqual(
          listFaults(text),
        );
      }),
    );
  });
});

describe.each(['en', 'hi', 'hi-Latn'])('the regression set in %s', (language) => {
  const languageItems = items.filter((item) => item.language === language);

  it('names the exact faults of at least 93% of faulty questions', () => {
    const faulty = languageItems.filter((item) => item.expectedFaults.length > 0);
    const exact = faulty.filter(
      (item) => listFaults(item.text).join() === [...item.expectedFaults].sort().join(),
    );
    expect(exact.length / faulty.length).toBeGreaterThanOrEqual(0.93);
  });

  it('flags at most 2% of sound questions', () => {
    const sound = languageItems.filter((item) => item.expectedFaults.length === 0);
    const flagged = sound.filter((item) => listFaults(item.text).length > 0);
    expect(flagged.length / sound.length).toBeLessThanOrEqual(0.02);
  });
});
