import type { Article } from '@arzi/core/guide/article';
import type { PackManifestEntry } from '@arzi/core/guide/pack';
import { DEFAULT_LANGUAGE, type Language, type Localized } from '@arzi/core/language';
import type { Course } from '@arzi/core/learning/course';

import { ApiError } from '../http/apiError';

export interface Pack {
  manifestEntry: PackManifestEntry;
  /** The exact bytes that the manifest's size and checksum describe. */
  fileBytes: Buffer;
  articles: Localized<Article[]>;
}

/** What the server uses of the content build. */
export interface Content {
  courses: Localized<Course[]>;
  packs: Pack[];
  findArticle: (articleId: string, language: Language) => Article | undefined;
  /** The curated articles that match `text`, best first. */
  searchArticles: (text: string, language: Language) => Article[];
}

export function findCourse(
  content: Content,
  courseId: string,
  language: Language = DEFAULT_LANGUAGE,
): Course | undefined {
  return content.courses[language].find(({ id }) => id === courseId);
}

/** Ids, answers and pass marks are the same in every language. */
export function requireCourse(content: Content, courseId: string): Course {
  const course = findCourse(content, courseId);
  if (!course) throw new ApiError('notFound', 'Unknown courseId');
  return course;
}

export function requirePack(content: Content, packId: string): Pack {
  const pack = content.packs.find(({ manifestEntry }) => manifestEntry.id === packId);
  if (!pack) throw new ApiError('notFound', 'Unknown packId');
  return pack;
}
