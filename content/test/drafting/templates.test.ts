import { MAX_QUESTION_LENGTH } from '@arzi/core/cases/limits';
import { preparePortalText } from '@arzi/core/drafting/portalText';
import {
  fillTemplate,
  findUnfilledBlanks,
  replaceUnfilledBlank,
} from '@arzi/core/drafting/template';
import { countWords } from '@arzi/core/jurisdictions/wordLimit';
import { LANGUAGES } from '@arzi/core/language';
import { checkWording } from '@arzi/core/wording/checkWording';
import { expect, it } from 'vitest';

import { compileDrafting } from '../../build/drafting/buildDrafting';
import { context, createEditedContext } from '../support';

const { templates, jurisdictions } = compileDrafting(context);

const REPEATED_WORD_PATTERN = /(?<![\p{L}\p{M}])([\p{L}\p{M}]+) \1(?![\p{L}\p{M}])/iu;

function fillWithExamples(template, language, blanks = template.blanks) {
  return fillTemplate(
    template,
    language,
    Object.fromEntries(blanks.map(({ id, example }) => [id, example[language]])),
  );
}

it.each(templates)('$subjectId fills cleanly and fits every limit', (template) => {
  const requiredBlanks = template.blanks.filter(({ isOptional }) => !isOptional);
  expect(requiredBlanks.length).toBeGreaterThan(0);
  for (const language of LANGUAGES) {
    const unfilledBlanks = findUnfilledBlanks(fillTemplate(template, language).join('\n'));
    expect(new Set(unfilledBlanks.map(({ label }) => label))).toEqual(
      new Set(requiredBlanks.map(({ label }) => label[language])),
    );
    const questions = fillWithExamples(template, language);
    expect(countWords(questions.join(' '))).toBeLessThanOrEqual(150);
    for (const question of [
      ...questions,
      ...fillWithExamples(template, language, requiredBlanks),
    ]) {
      expect(question).not.toMatch(/[{}[\]]|\(\)|\) \(| {2}| [,.।]|\bwhy\b|क्यों/i);
      expect(question).not.toMatch(REPEATED_WORD_PATTERN);
      expect(question.length).toBeLessThanOrEqual(MAX_QUESTION_LENGTH / 2);
    }
  }
  const englishText = fillWithExamples(template, 'en').join('\n');
  expect(preparePortalText(englishText, jurisdictions[0].portalLimits).problems).toEqual([]);
});

it.each([
  ['policeStation', 'Sadar', true],
  ['policeStation', 'Thanagazi', true],
  ['policeStation', 'Sadar Police Station, Gaya', false],
  ['policeStation', 'P.S. Sadar', false],
  ['policeStation', 'सदर पुलिस थाना', false],
  ['branchName', 'Canara Bank, Bareilly', true],
  ['branchName', 'SBI main branch, Gaya', false],
  ['postOfficeName', 'Head Post Office, Gaya', false],
  ['postOfficeName', 'पोस्ट ऑफ़िस रामपुर', false],
  ['panchayatName', 'रामपुर पंचायत', false],
  ['className', '5th class', false],
])('fills %s with "%s" unchanged (adjacent noun kept: %s)', (blankId, value, isNounKept) => {
  const matchingTemplates = templates.filter(({ blanks }) =>
    blanks.some(({ id }) => id === blankId),
  );
  expect(matchingTemplates.length).toBeGreaterThan(0);
  for (const template of matchingTemplates) {
    const blank = template.blanks.find(({ id }) => id === blankId);
    for (const language of LANGUAGES) {
      const noun = blank.adjacentNoun[language];
      const text = fillTemplate(template, language, { [blankId]: value }).join('\n');
      expect(text).toContain(value);
      expect(text.includes(`${noun} ${value}`) || text.includes(`${value} ${noun}`)).toBe(
        isNounKept,
      );
      const unfilledText = fillTemplate(template, language).join('\n');
      expect(replaceUnfilledBlank(unfilledText, blank.label[language], blank, value)).toBe(text);
    }
  }
});

it.each(LANGUAGES)('has no %s question that draws a wording hint, filled or not', (language) => {
  const questions = templates.flatMap((template) => [
    ...fillTemplate(template, language),
    ...fillWithExamples(template, language),
  ]);
  expect(questions.filter((question) => checkWording(question).length > 0)).toEqual([]);
});

it.each([
  ['{claimDate}', '{applicationDate}', /blanks of question 1 differ/],
  ['[epfo]', '[epf]', /unknown id "epf"/],
  ['$pf', '$providence', /unknown concept "\$providence"/],
  ['[officer, timeLimit]', '[officer, timeLimit, movement, officer]', /more than 6 questions/],
])('rejects a subject with "%s" changed to "%s"', (original, replacement, expected) => {
  const editedContext = createEditedContext(
    'subjects/templates/work/epf-withdrawal.yaml',
    original,
    replacement,
  );
  expect(() => compileDrafting(editedContext)).toThrow(expected);
});
