import { describe, expect, it } from 'vitest';

import { findAnswerBias } from '../../build/learning/answerBias';

/** 20 questions with evenly spread answer positions. */
function createQuestions(correctOption, wrongOptions) {
  return Array.from({ length: 20 }, (_, index) => {
    const answerIndex = index % 4;
    const options = [...wrongOptions];
    options.splice(answerIndex, 0, correctOption);
    return { id: `question-${index}`, options, answerIndex };
  });
}

const unbiasedQuestions = createQuestions('₹10', ['₹20', '₹30', '₹40']);

describe('findAnswerBias', () => {
  it('accepts evenly spread answers of equal length', () => {
    expect(findAnswerBias(unbiasedQuestions)).toEqual([]);
  });

  it('accepts a position that scores 40% and reports one that scores 45%', () => {
    const setLeadingAnswers = (count) =>
      unbiasedQuestions.map((question, index) =>
        index < count ? { ...question, answerIndex: 2 } : question,
      );
    expect(findAnswerBias(setLeadingAnswers(4))).toEqual([]);
    expect(findAnswerBias(setLeadingAnswers(5))).toEqual([
      'Always choosing the option at index 2 scores 45%; the limit is 40%',
    ]);
  });

  it.each([
    [0, 'xxxxxxx'],
    [1, 'xxxxx'],
    [2, 'xxx'],
    [3, 'x'],
  ])('reports answers that always have length rank %i', (rank, correctOption) => {
    expect(findAnswerBias(createQuestions(correctOption, ['aa', 'bbbb', 'cccccc']))).toEqual([
      expect.stringContaining(`length rank ${rank} (0 is the longest) scores 100%`),
    ]);
  });

  it.each([
    ['longer', ['Within thirty days of receipt', 'Never', 'At once', 'In a week']],
    ['shorter', ['No', 'Yes, with a fee', 'Yes, on appeal', 'Yes, in writing']],
  ])('reports a single answer that is much %s than the wrong options', (_, options) => {
    const questions = [...unbiasedQuestions, { id: 'outlier', options, answerIndex: 0 }];
    expect(findAnswerBias(questions)).toEqual([expect.stringContaining('"outlier"')]);
  });

  it('does not count non-spacing marks as length', () => {
    expect(findAnswerBias(createQuestions('में', ['क', 'ख', 'ग']))).toEqual([]);
  });
});
