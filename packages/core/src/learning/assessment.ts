import { z } from 'zod';

import { ASSESSMENT_QUESTION_COUNT, type Course, permanentIdSchema } from './course';

/** Returns a number in [0, 1), as `Math.random` does. */
export type RandomSource = () => number;

export const drawnQuestionSchema = z.object({
  questionId: permanentIdSchema,
  /** Indexes into `Question.options`, in display order. */
  optionOrder: z.array(z.int().nonnegative()),
});

export type DrawnQuestion = z.infer<typeof drawnQuestionSchema>;

function shuffleItems<Item>(items: readonly Item[], getRandomNumber: RandomSource): Item[] {
  const shuffledItems: Item[] = [];
  for (const item of items) {
    shuffledItems.splice(Math.floor(getRandomNumber() * (shuffledItems.length + 1)), 0, item);
  }
  return shuffledItems;
}

/** The draw holds no text, so a stored one survives a restart and a change of language. */
export function drawAssessment(course: Course, getRandomNumber: RandomSource): DrawnQuestion[] {
  return shuffleItems(course.questions, getRandomNumber)
    .slice(0, ASSESSMENT_QUESTION_COUNT)
    .map(({ id, options }) => ({
      questionId: id,
      optionOrder: shuffleItems([...options.keys()], getRandomNumber),
    }));
}
