import { readFileSync } from 'node:fs';

import { expect, getVisibleText, press } from './app';

export function readContent(path) {
  return JSON.parse(readFileSync(`content/dist/${path}`, 'utf8'));
}

export const [COURSE] = readContent('courses.en.json');

/** Answers and submits the open assessment of `COURSE`, with `correctCount` correct answers. */
export async function answerAssessment(page, correctCount) {
  for (let questionNumber = 1; questionNumber <= 10; questionNumber += 1) {
    await expect(getVisibleText(page, `Question ${questionNumber} of 10`)).toBeVisible();
    const prompt = await page.getByRole('radiogroup').getAttribute('aria-label');
    const { options, answerIndex } = COURSE.questions.find(
      (question) => question.prompt === prompt,
    );
    const offset = questionNumber <= correctCount ? 0 : 1;
    await press(page, options[(answerIndex + offset) % options.length], 'radio');
    await press(page, questionNumber < 10 ? 'Next' : 'Submit answers');
  }
}
