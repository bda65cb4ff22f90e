import { z } from 'zod';

import { ASSESSMENT_QUESTION_COUNT, type Course, permanentIdSchema } from './course';

export const answerSchema = z.object({
  questionId: permanentIdSchema,
  /** Index into `Question.options`, not the position on screen. */
  optionIndex: z.int().nonnegative(),
});

export type Answer = z.infer<typeof answerSchema>;

type GradingFault = 'wrongAnswerCount' | 'repeatedQuestion' | 'unknownQuestion' | 'unknownOption';

export type GradingResult =
  { isValid: true; score: number; passed: boolean } | { isValid: false; fault: GradingFault };

export function isPassingScore(course: Pick<Course, 'passMark'>, score: number): boolean {
  return score >= course.passMark;
}

/** `score` is a whole percentage, rounded down. The app and the server both grade with this. */
export function gradeAnswers(course: Course, answers: readonly Answer[]): GradingResult {
  if (answers.length !== ASSESSMENT_QUESTION_COUNT) {
    return { isValid: false, fault: 'wrongAnswerCount' };
  }
  if (new Set(answers.map(({ questionId }) => questionId)).size < answers.length) {
    return { isValid: false, fault: 'repeatedQuestion' };
  }
  let correctCount = 0;
  for (const { questionId, optionIndex } of answers) {
    const question = course.questions.find(({ id }) => id === questionId);
    if (!question) return { isValid: false, fault: 'unknownQuestion' };
    if (!(optionIndex in question.options)) return { isValid: false, fault: 'unknownOption' };
    if (optionIndex === question.answerIndex) correctCount += 1;
  }
  const score = Math.floor((correctCount * 100) / answers.length);
  return { isValid: true, score, passed: isPassingScore(course, score) };
}
