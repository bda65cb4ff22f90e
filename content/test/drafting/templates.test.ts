import { MAX_QUESTION_LENGTH } from '@arzi/core/cases/limits';
import { preparePortalText } from '@arzi/core/drafting/portalText';
import { fillTemplate, findUnfilledBlanks } from '@arzi/core/drafting/template';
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

it.each(LANGUAGES)('prints an adjacent noun once in %s, whether or not it is typed', (language) => {
  const uses = templates.flatMap((template) =>
    template.blanks
      .filter(({ adjacentNoun }) => adjacentNoun)
      .map((blank) => ({ template, blank })),
  );
  expect(uses.length).toBeGreaterThan(0);
  for (const { template, blank } of uses) {
    const noun = blank.adjacentNoun[language];
    const fillBlank = (value) => fillTemplate(template, language, { [blank.id]: value }).join('\n');
    const expected = fillBlank('Sadar');
    expect(expected).toMatch(new RegExp(`${noun} Sadar|Sadar ${noun}`));
    expect(fillBlank(`Sadar ${noun.toUpperCase()}`)).toBe(expected);
    expect(fillBlank(`${noun} Sadar`)).toBe(expected);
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
