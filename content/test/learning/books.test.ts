import { SECTIONS } from '@arzi/core/guide/article';
import { packFileSchema } from '@arzi/core/guide/pack';
import { LANGUAGES } from '@arzi/core/language';
import { describe, expect, it } from 'vitest';

import { readArticles } from '../../build/guide/articles';
import { readBooks } from '../../build/learning/books';
import { context, createEditedContext, readOutput } from '../support';

const BOOK_IDS = ['rti-act', 'citizens-handbook', 'pio-desk-guide'];

function getChapterArticleIds(pack) {
  return pack.book.chapters.flatMap(({ articleIds }) => articleIds);
}

describe('built books', () => {
  it('lists the books in the pack manifest by sortOrder', () => {
    const entries = readOutput('packs/manifest.json').filter(({ kind }) => kind === 'book');
    expect(entries.map(({ id }) => id)).toEqual(BOOK_IDS);
  });

  it.each(BOOK_IDS)('packs exactly the articles of %s, in every language', (bookId) => {
    const pack = packFileSchema.parse(readOutput(`packs/${bookId}.json`));
    const expectedIds = getChapterArticleIds(pack).sort();
    for (const language of LANGUAGES) {
      expect(pack.articles[language].map(({ id }) => id).sort()).toEqual(expectedIds);
    }
  });

  it('covers every section of the Act in order, then the schedules', () => {
    const articleIds = getChapterArticleIds(readOutput('packs/rti-act.json'));
    expect(articleIds.filter((id) => /^section-|-schedule$/.test(id))).toEqual([
      ...SECTIONS.map((section) => `section-${section}`),
      'first-schedule',
      'second-schedule',
    ]);
  });
});

describe('readBooks', () => {
  const articles = readArticles(context);

  it.each([
    ['Unknown article "section-32"', '- section-31', '- section-32'],
    ['Duplicate article "section-1"', '- section-31', '- section-1'],
    ['Duplicate chapter "limits"', 'id: schedules', 'id: limits'],
    ['Broken link "article:unknown"', '**लोक प्राधिकरण**', '[लोक प्राधिकरण](article:unknown)'],
    ['Unrecognized key', '      hi: अनुसूचियाँ\n', '$&      xx: Schedules\n'],
    ['title.hi', '      hi: अनुसूचियाँ\n', ''],
  ])('reports %s', (expectedMessage, original, replacement) => {
    const editedContext = createEditedContext('books/rti-act.yaml', original, replacement);
    expect(() => readBooks(editedContext, articles)).toThrow(expectedMessage);
  });
});
