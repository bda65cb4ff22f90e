import type { Localized } from '@arzi/core/language';
import type { Course } from '@arzi/core/learning/course';
import type { CourseSummary } from '@arzi/core/learning/courseSummary';

export const COURSE_SUMMARY_LOADERS: Localized<() => Promise<CourseSummary[]>> = {
  en: async () => (await import('@arzi/content/course-summaries.en.json')).default,
  hi: async () => (await import('@arzi/content/course-summaries.hi.json')).default,
};

export const COURSE_LOADERS: Localized<() => Promise<Course[]>> = {
  en: async () => (await import('@arzi/content/courses.en.json')).default,
  hi: async () => (await import('@arzi/content/courses.hi.json')).default,
};
