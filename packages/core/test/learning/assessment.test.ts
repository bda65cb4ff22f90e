import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { drawAssessment } from '../../src/learning/assessment';
import { gradeAnswers } from '../../src/learning/grading';
import { createAnswers, createCourse } from './courseFixture';

const course = createCourse();
const randomSources = fc
  .infiniteStream(fc.noBias(fc.integer({ min: 0, max: 2 ** 24 - 1 })))
  .map((integers) => () => integers.next().value / 2 ** 24);

describe('courseSchema', () => {
  const [question, ...otherQuestions] = course.questions;

  it.each([
    [{ id: 'question-1' }, 'Duplicate id'],
    [{ lessonId: 'missing' }, 'Unknown lessonId'],
    [{ answerIndex: 4 }, 'answerIndex must be less'],
  ])('refuses a question with %o', (change, message) => {
    const questions = [{ ...question, ...change }, ...otherQuestions];
    expect(() => createCourse({ questions })).toThrow(message);
  });
});

describe('drawAssessment', () => {
  it('draws ten distinct questions and keeps every option', () => {
    fc.assert(
      fc.property(randomSources, (getRandomNumber) => {
        const draw = drawAssessment(course, getRandomNumber);
        expect(new Set(draw.map(({ questionId }) => questionId)).size).toBe(10);
        for (const { optionOrder } of draw) expect([...optionOrder].sort()).toEqual([0, 1, 2, 3]);
      }),
    );
  });

  it('reaches every question and every option order', () => {
    const draws = fc.sample(randomSources, 100).flatMap((source) => drawAssessment(course, source));
    expect(new Set(draws.map(({ questionId }) => questionId)).size).toBe(20);
    expect(new Set(draws.map(({ optionOrder }) => optionOrder.join())).size).toBe(24);
  });
});

describe('gradeAnswers', () => {
  it.each([
    [0, 0, false],
    [6, 60, false],
    [7, 70, true],
    [10, 100, true],
  ])('grades %i correct answers as %i', (correctCount, score, passed) => {
    const result = gradeAnswers(course, createAnswers(course, correctCount));
    expect(result).toEqual({ isValid: true, score, passed });
  });

  const nineAnswers = createAnswers(course, 10).slice(1);
  const createAnswer = (questionId, optionIndex = 0) => ({ questionId, optionIndex });

  it.each([
    ['wrongAnswerCount', []],
    ['wrongAnswerCount', [createAnswer('question-0'), createAnswer('question-11')]],
    ['repeatedQuestion', [createAnswer('question-1')]],
    ['unknownQuestion', [createAnswer('missing')]],
    ['unknownOption', [createAnswer('question-0', 4)]],
  ])('reports %s', (fault, extraAnswers) => {
    const result = gradeAnswers(course, [...nineAnswers, ...extraAnswers]);
    expect(result).toEqual({ isValid: false, fault });
  });
});
