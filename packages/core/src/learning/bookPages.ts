import type { Article } from '../guide/article';
import type { Chapter, PackFile } from '../guide/pack';
import type { Language } from '../language';

export interface BookPage {
  /** Equal in all languages and editions, so that a stored position survives both. */
  id: string;
  title: string;
  chapter: Chapter;
  chapterNumber: number;
  /** Undefined on the page that introduces the chapter. */
  article?: Article;
}

/** The pages in reading order. Empty for a pack that is not a book. */
export function listBookPages({ book, articles }: PackFile, language: Language): BookPage[] {
  const articlesById = new Map(articles[language].map((article) => [article.id, article]));
  return (book?.chapters ?? []).flatMap((chapter, index) => {
    const location = { chapter, chapterNumber: index + 1 };
    return [
      // An article id cannot contain an underscore.
      { ...location, id: `chapter_${chapter.id}`, title: chapter.title[language] },
      ...chapter.articleIds.flatMap((id) => {
        const article = articlesById.get(id);
        return article ? [{ ...location, id, title: article.title, article }] : [];
      }),
    ];
  });
}
