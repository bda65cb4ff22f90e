import { createHash } from 'node:crypto';

import { createAnswers, createCourse } from '../../../packages/core/test/learning/courseFixture';

const course = createCourse();

function createArticle(id, title) {
  return {
    id,
    topic: 'drafting',
    title,
    summary: title,
    sections: ['19'],
    readingMinutes: 1,
    packId: 'decisions',
    body: `${title}. `.repeat(200),
    sources: [{ label: 'Source', url: 'https://source.test/', kind: 'law' }],
    relatedIds: [],
    action: 'draftAppeal',
    updatedAt: '2026-01-01T00:00:00.000Z',
    origin: 'curated',
  };
}

const articles = {
  en: [1, 2, 3, 4].map((number) => createArticle(`decision-${number}`, `Decision ${number}`)),
  hi: [1, 2, 3, 4].map((number) => createArticle(`decision-${number}`, `निर्णय ${number}`)),
};
const title = { en: 'Decisions', hi: 'निर्णय' };
const packHeader = { id: 'decisions', version: 20260101, title, description: title };
const fileBytes = Buffer.from(JSON.stringify({ ...packHeader, articles }));
const manifestEntry = {
  ...packHeader,
  kind: 'articles',
  articleCount: 4,
  sizeBytes: fileBytes.length,
  sha256: createHash('sha256').update(fileBytes).digest('hex'),
};
const strictCourse = createCourse({ id: 'strict', passMark: 90 });

export const content = {
  courses: {
    en: [course, strictCourse],
    hi: [{ ...course, title: 'आरटीआई की बुनियाद' }, strictCourse],
  },
  packs: [{ manifestEntry, fileBytes, articles }],
  findArticle: (articleId, language) => articles[language].find(({ id }) => id === articleId),
  searchArticles: (text, language) => (/appeal|ration|अपील/.test(text) ? articles[language] : []),
};

export function createAttempt(id, correctCount, at = '2026-03-01T10:00:00.000Z') {
  return { id, at, answers: createAnswers(course, correctCount) };
}
