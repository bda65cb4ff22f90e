import { LANGUAGES } from '@arzi/core/language';
import type { Course } from '@arzi/core/learning/course';
import type { CourseSummary } from '@arzi/core/learning/courseSummary';

import { type BuildContext, writeOutput } from '../files';
import { getArticleIds, readArticles } from '../guide/articles';
import { estimateReadingMinutes } from '../guide/markdown';
import { readCourses } from './courses';

function toCourseSummary({ id, title, summary, passMark, lessons }: Course): CourseSummary {
  return {
    id,
    title,
    summary,
    passMark,
    lessons: lessons.map(({ body, ...lesson }) => ({
      ...lesson,
      readingMinutes: estimateReadingMinutes(body),
    })),
  };
}

export function buildCourses(context: BuildContext): void {
  const localizedCourses = readCourses(context, getArticleIds(readArticles(context)));
  for (const language of LANGUAGES) {
    const courses = localizedCourses.map((course) => course[language]);
    writeOutput(context, `courses.${language}.json`, courses);
    writeOutput(context, `course-summaries.${language}.json`, courses.map(toCourseSummary));
  }
}
