import { rmSync } from 'node:fs';
import path from 'node:path';

import { addCalendarDays } from '@arzi/core/dates/calendarDate';
import { formatDate } from '@arzi/core/dates/formatDate';
import { PERIODS } from '@arzi/core/deadlines/periods';
import { LANGUAGES } from '@arzi/core/language';
import { courseSchema } from '@arzi/core/learning/course';
import { describe, expect, it } from 'vitest';

import { readCourses } from '../../build/learning/courses';
import publishedCourses from '../fixtures/published-courses.json';
import { createEditedContext, createTemporaryContext, readOutput } from '../support';

/** Question id, start date, statutory periods and days paused for a fee. */
const DATE_QUESTIONS = [
  ['posted-and-delivered', '2027-06-07', ['reply'], 0],
  ['handed-to-assistant', '2027-08-02', ['reply', 'apio'], 0],
  ['fee-pause-date', '2027-03-01', ['reply'], 10],
  ['appeal-after-silence', '2027-07-31', ['firstAppeal'], 0],
  ['dated-and-received', '2027-07-20', ['firstAppeal'], 0],
  ['silence-and-reminder', '2027-09-01', ['reply', 'firstAppeal'], 0],
  ['extended-decision-date', '2027-08-10', ['extendedFirstAppealDecision'], 0],
  ['second-appeal-date', '2027-04-12', ['secondAppeal'], 0],
  ['mail-room-delay', '2027-11-01', ['reply'], 0],
  ['transfer-date', '2027-02-01', ['transfer'], 0],
  ['representation-date', '2027-07-12', ['representation'], 0],
  ['third-party-decision-date', '2027-07-05', ['thirdPartyReply'], 0],
] as const;

describe.each(LANGUAGES)('built courses in %s', (language) => {
  const courses = courseSchema.array().parse(readOutput(`courses.${language}.json`));
  const questions = courses.flatMap((course) => course.questions);

  it('lists the courses in teaching order, each with a pass mark of 70', () => {
    expect(courses).toMatchObject(publishedCourses.map(({ id }) => ({ id, passMark: 70 })));
  });

  it('keeps the ids and answer indexes that stored progress refers to', () => {
    const actual = courses.map((course) => ({
      lessonIds: course.lessons.map(({ id }) => id),
      answerIndexes: Object.fromEntries(
        course.questions.map(({ id, answerIndex }) => [id, answerIndex]),
      ),
    }));
    expect(actual).toEqual(
      publishedCourses.map(({ lessonIds, answerIndexes }) => ({ lessonIds, answerIndexes })),
    );
  });

  it('links every lesson to an article', () => {
    for (const { id, body } of courses.flatMap(({ lessons }) => lessons)) {
      expect(body, id).toContain('](article:');
    }
  });

  it('writes summaries without lesson bodies or questions', () => {
    expect(readOutput(`course-summaries.${language}.json`)).toEqual(
      courses.map((course) => ({
        ...course,
        questions: undefined,
        lessons: course.lessons.map(({ id, title }) => ({
          id,
          title,
          readingMinutes: expect.any(Number),
        })),
      })),
    );
  });

  it.each(DATE_QUESTIONS)(
    'answers %s with the periods that the deadline calculator uses',
    (questionId, startDate, periodKinds, pausedDayCount) => {
      const question = questions.find(({ id }) => id === questionId);
      let expectedDate = addCalendarDays(startDate, pausedDayCount);
      for (const kind of periodKinds) {
        expectedDate = addCalendarDays(expectedDate, PERIODS[kind].dayCount);
      }
      expect(question?.prompt).toContain(formatDate(startDate, language, 'dayMonth'));
      expect(question?.options[question.answerIndex]).toBe(
        formatDate(expectedDate, language, 'dayMonth'),
      );
    },
  );
});

describe('readCourses', () => {
  const articleIds = new Set<string>(readOutput('guide/catalogue.en.json').map(({ id }) => id));

  it.each([
    {
      fault: 'a broken link',
      fileName: 'your-right.hi.md',
      edit: ['article:what-is-information', 'article:unknown'],
      expected: /your-right\.hi\.md: Broken link "article:unknown"/,
    },
    {
      fault: 'a lesson that is not in lessonIds',
      fileName: 'course.yaml',
      edit: ['  - your-right\n', ''],
      expected: /your-right\.en\.md: The lesson is not in lessonIds/,
    },
    {
      fault: 'a question without a translation',
      fileName: 'your-right.questions.yaml',
      edit: [/ {4}hi:\n( {6}.*\n)+/, ''],
      expected: /your-right\.questions\.yaml: .*text\.hi/s,
    },
    {
      fault: 'a question id used in two lessons',
      fileName: 'your-right.questions.yaml',
      edit: ['id: who-has-the-right', 'id: interim-letter'],
      expected: /Duplicate id "interim-letter"/,
    },
    {
      fault: 'an answerIndex past the last option',
      fileName: 'your-right.questions.yaml',
      edit: [/answerIndex: \d/, 'answerIndex: 4'],
      expected: /your-right\.questions\.yaml: .*answerIndex/s,
    },
    {
      fault: 'a question with three options',
      fileName: 'reply-period.questions.yaml',
      edit: [/ +- 3 July\n/, ''],
      expected: /reply-period\.questions\.yaml: .*text\.en\.options/s,
    },
    {
      fault: 'a repeated option',
      fileName: 'reply-period.questions.yaml',
      edit: ['- 3 July', '- 7 July'],
      expected: /Duplicate option/,
    },
    {
      fault: 'an option that refers to the others',
      fileName: 'reply-period.questions.yaml',
      edit: ['- 3 July', '- None of the above'],
      expected: /must not refer to another/,
    },
    {
      fault: 'an option whose numbers differ between languages',
      fileName: 'reply-period.questions.yaml',
      edit: ['- 7 जुलाई', '- 9 जुलाई'],
      expected: /same numbers in every language/,
    },
    {
      fault: 'an answer revealed by its length in Hindi only',
      fileName: 'reply-period.questions.yaml',
      edit: ['- 7 जुलाई', '- 7 जुलाई, क्योंकि गिनती प्राप्ति से होती है'],
      expected: /In language "hi":\nThe correct option of "posted-and-delivered"/,
    },
  ])('rejects $fault', ({ fileName, edit: [original, replacement], expected }) => {
    const context = createEditedContext(`courses/rti-basics/${fileName}`, original, replacement);
    expect(() => readCourses(context, articleIds)).toThrow(expected);
  });

  it('rejects a lesson without a translation', () => {
    const context = createTemporaryContext();
    rmSync(path.join(context.sourceDirectory, 'courses/rti-basics/your-right.hi.md'));
    expect(() => readCourses(context, articleIds)).toThrow('your-right.hi.md: Missing file');
  });
});
