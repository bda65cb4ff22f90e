import fc from 'fast-check';
import { unescape } from 'html-escaper';
import { expect, test } from 'vitest';

import { removeEvent, updateDraft } from '../../src/cases/updateCase';
import { LANGUAGES } from '../../src/language';
import { buildFirstAppealLetter } from '../../src/letters/firstAppealLetter';
import { parseLetterText } from '../../src/letters/parseText';
import { renderLetterElement, renderLetterHtml } from '../../src/letters/renderHtml';
import { renderLetterText } from '../../src/letters/renderText';
import { buildRequestLetter } from '../../src/letters/requestLetter';
import {
  discardLetterEdit,
  findFiledLetter,
  keepLetterEdit,
  resolveLetter,
  saveFiledLetter,
  saveLetterEdit,
} from '../../src/letters/savedLetters';
import { buildCase, caseArbitrary } from '../cases/caseFixtures';
import { createContext } from './letterFixtures';

const RENDERER_TAG_PATTERN = /<\/?(article|div|p|span)( class="[a-z ]+")?( lang="[a-z]+")?>/g;

const textArbitrary = fc
  .array(
    fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.constantFrom(
        '<script>',
        '</p>',
        '<img src=x>',
        '&amp;',
        '"',
        '$&',
        '\n',
        '\r\n',
        '\n\n',
        '\n\n1. ',
        ':\n(२) ',
        '\n\nSubject: ',
        '\n\nYours faithfully,\n',
        '\n\nDate: ',
      ),
    ),
    { size: 'medium' },
  )
  .map((parts) => parts.join(''));

const removeWhiteSpace = (text) => text.replace(/\s/g, '');

function extractText(html) {
  const content = html.replace(RENDERER_TAG_PATTERN, '');
  expect(content).not.toMatch(/[<>]/);
  return removeWhiteSpace(unescape(content));
}

const generateRequest = (record, monthDay = '03-01') =>
  buildRequestLetter(record, createContext(monthDay));
const resolveRequest = (record, monthDay) =>
  resolveLetter(record, 'request', generateRequest(record, monthDay));

test('text in any field reaches the HTML as text', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const draft = { questions: [{ id: 'question', text }], applicantName: text, place: text };
      const letter = generateRequest(buildCase([], { authorityName: text, draft }));
      const printedText = extractText(renderLetterElement(letter));
      expect(printedText).toBe(removeWhiteSpace(renderLetterText(letter)));
      expect(printedText).toContain(removeWhiteSpace(text));
    }),
  );
});

test('edited text prints completely, in order and as text', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(extractText(renderLetterElement(parseLetterText(text, 'en')))).toBe(
        removeWhiteSpace(text),
      );
    }),
    { numRuns: 300 },
  );
});

test('the text of a generated letter parses back to its blocks', () => {
  const builders = fc.constantFrom(buildRequestLetter, buildFirstAppealLetter);
  const questions = [{ id: 'question', text: 'Provide:\n1. the order\n2. the notings' }];
  fc.assert(
    fc.property(
      caseArbitrary,
      builders,
      fc.constantFrom(...LANGUAGES),
      (record, buildLetter, language) => {
        const draft = { language, questions, officeAddress: '12. Gandhi Marg' };
        const letter = buildLetter(updateDraft(record, draft), createContext('06-01'));
        expect(parseLetterText(renderLetterText(letter), language)).toEqual(letter);
      },
    ),
  );
});

test('the signature shares an unbreakable group with the end of the body', () => {
  const html = renderLetterHtml(
    generateRequest(buildCase([], { draft: { feeMode: 'postalOrder' } })),
  );
  expect(html).toContain('size: A4');
  expect(html.split('<div class="group">').at(-1)).toMatch(
    /section 6\(3\).*Enclosures:.*Yours faithfully/s,
  );
});

test('an edit survives a change of inputs, and is outdated until the user decides', () => {
  const record = buildCase();
  const edited = saveLetterEdit(record, 'request', generateRequest(record), 'My own words');
  expect(resolveRequest(edited, '03-09')).toMatchObject({
    text: 'My own words',
    isEdited: true,
    isOutdated: false,
  });

  const changed = updateDraft(edited, { language: 'hi' });
  const regenerated = generateRequest(changed);
  expect(resolveRequest(changed)).toMatchObject({ text: 'My own words', isOutdated: true });
  expect(
    resolveRequest(saveLetterEdit(changed, 'request', regenerated, 'More words')).isOutdated,
  ).toBe(true);
  expect(resolveRequest(keepLetterEdit(changed, 'request', regenerated))).toMatchObject({
    text: 'My own words',
    isOutdated: false,
  });
  expect(resolveRequest(discardLetterEdit(changed, 'request'))).toMatchObject({
    letter: regenerated,
    isEdited: false,
  });
});

test('saving the generated text unchanged is no edit', () => {
  const record = buildCase();
  const letter = generateRequest(record);
  expect(saveLetterEdit(record, 'request', letter, renderLetterText(letter))).toEqual(record);
});

test('a filed letter keeps its text until its event is removed', () => {
  const record = buildCase([['filed', '03-01']]);
  const filed = saveFiledLetter(record, 'request', generateRequest(record), 'filed-03-01');
  const renamed = updateDraft(filed, { applicantName: 'Another Name' });
  expect(findFiledLetter(renamed, 'request').text).toContain('Asha Verma');
  expect(findFiledLetter(removeEvent(renamed, 'filed-03-01'), 'request')).toBeUndefined();
});
