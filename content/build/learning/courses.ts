import path from 'node:path';

import { LANGUAGES, type Localized, mapLanguages } from '@arzi/core/language';
import {
  ASSESSMENT_QUESTION_COUNT,
  type Course,
  courseSchema,
  type Lesson,
  lessonSchema,
  permanentIdSchema,
} from '@arzi/core/learning/course';
import { z } from 'zod';

import { type BuildContext, ContentError, listSources, readYamlSource } from '../files';
import { readMarkdownSource, validateMarkdown } from '../guide/markdown';
import { localizedTextSchema } from '../schemas';
import { findAnswerBias } from './answerBias';
import { readQuestions } from './questions';

/** Twice the size of one draw, so that a retake differs from the previous attempt. */
const MIN_QUESTION_COUNT = 2 * ASSESSMENT_QUESTION_COUNT;
const LESSON_FILE_SUFFIXES = [...LANGUAGES.map((language) => `.${language}.md`), '.questions.yaml'];

const courseSourceSchema = z.strictObject({
  sortOrder: z.int(),
  title: localizedTextSchema,
  summary: localizedTextSchema,
  passMark: courseSchema.shape.passMark,
  lessonIds: z.array(permanentIdSchema).min(1),
});

function validateLessonFiles(context: BuildContext, directory: string, lessonIds: string[]): void {
  for (const suffix of LESSON_FILE_SUFFIXES) {
    const actualPaths = listSources(context, directory, suffix);
    const expectedPaths = lessonIds.map((lessonId) => `${directory}/${lessonId}${suffix}`);
    const missingPath = expectedPaths.find((sourcePath) => !actualPaths.includes(sourcePath));
    if (missingPath) throw new ContentError(missingPath, 'Missing file of a lesson in lessonIds');
    const unlistedPath = actualPaths.find((sourcePath) => !expectedPaths.includes(sourcePath));
    if (unlistedPath) throw new ContentError(unlistedPath, 'The lesson is not in lessonIds');
  }
}

function readLesson(
  context: BuildContext,
  directory: string,
  id: string,
  articleIds: ReadonlySet<string>,
): Localized<Lesson> {
  return mapLanguages((language) => {
    const sourcePath = `${directory}/${id}.${language}.md`;
    const frontMatterSchema = lessonSchema.pick({ title: true }).strict();
    const { frontMatter, body } = readMarkdownSource(context, sourcePath, frontMatterSchema);
    validateMarkdown(sourcePath, body, articleIds);
    return { id, title: frontMatter.title, body };
  });
}

function findCourseFaults(course: Course): string[] {
  const { error } = courseSchema.safeParse(course);
  if (error) return [z.prettifyError(error)];
  if (course.questions.length < MIN_QUESTION_COUNT) {
    return [`Expected at least ${MIN_QUESTION_COUNT} questions, found ${course.questions.length}`];
  }
  return findAnswerBias(course.questions);
}

function readCourse(
  context: BuildContext,
  sourcePath: string,
  articleIds: ReadonlySet<string>,
): { sortOrder: number; translations: Localized<Course> } {
  const directory = path.posix.dirname(sourcePath);
  const source = readYamlSource(context, sourcePath, courseSourceSchema);
  validateLessonFiles(context, directory, source.lessonIds);
  const lessons = source.lessonIds.map((id) => readLesson(context, directory, id, articleIds));
  const questions = source.lessonIds.flatMap((id) => readQuestions(context, directory, id));

  const translations = mapLanguages((language): Course => {
    const course = {
      id: path.posix.basename(directory),
      title: source.title[language],
      summary: source.summary[language],
      passMark: source.passMark,
      lessons: lessons.map((lesson) => lesson[language]),
      questions: questions.map((question) => question[language]),
    };
    const faults = findCourseFaults(course);
    if (faults.length > 0) {
      throw new ContentError(sourcePath, [`In language "${language}":`, ...faults].join('\n'));
    }
    return course;
  });
  return { sortOrder: source.sortOrder, translations };
}

/** Every course, validated, by ascending `sortOrder`. */
export function readCourses(
  context: BuildContext,
  articleIds: ReadonlySet<string>,
): Localized<Course>[] {
  return listSources(context, 'courses', 'course.yaml')
    .map((sourcePath) => readCourse(context, sourcePath, articleIds))
    .sort((first, second) => first.sortOrder - second.sortOrder)
    .map(({ translations }) => translations);
}
