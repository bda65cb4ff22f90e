import { createHash } from 'node:crypto';

import { expect, it } from 'vitest';

import { CANNED_DOCUMENT_TEXT } from '../../dev/backend/cannedText';
import { selectReferenceArticles } from '../src/ai/referenceArticles';
import { loadContent } from '../src/content/loadContent';

const content = loadContent();

it('loads each pack with the bytes that its checksum describes', () => {
  expect(content.packs).not.toEqual([]);
  for (const { manifestEntry, fileBytes } of content.packs) {
    expect(createHash('sha256').update(fileBytes).digest('hex')).toBe(manifestEntry.sha256);
  }
});

it.each([
  ['draft', 'en', 'The road in my colony has been broken for two years and nobody repairs it'],
  ['voice', 'hi', 'मेरे गाँव की सड़क दो साल से टूटी है'],
])('gives %s only drafting guides, each once', (tool, language, input) => {
  const articles = selectReferenceArticles(content, tool, input, language);
  expect(articles.slice(0, 2).map(({ id }) => id)).toEqual(['ask-for-records', 'keep-it-specific']);
  expect([...new Set(articles)].filter(({ topic }) => topic === 'drafting')).toEqual(articles);
});

it('gives photo the article on the exemption that the reply cites', () => {
  const articles = selectReferenceArticles(content, 'photo', CANNED_DOCUMENT_TEXT, 'hi');
  expect(articles).toContain(content.findArticle('exemption-personal-information', 'hi'));
});
