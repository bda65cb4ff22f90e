import { createHash } from 'node:crypto';
import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { TOPICS } from '@arzi/core/guide/article';
import { articleSchema } from '@arzi/core/guide/articleSchema';
import { packFileSchema, packManifestSchema } from '@arzi/core/guide/pack';
import { LANGUAGES } from '@arzi/core/language';
import { describe, expect, it } from 'vitest';

import { buildGuide } from '../../build/guide/buildGuide';
import { context, createEditedContext, createTemporaryContext, readOutput } from '../support';

const ENGLISH_ARTICLE = 'articles/act/section-1.en.md';
const HINDI_ARTICLE = 'articles/act/section-1.hi.md';
const DECISION = 'articles/decisions/bhagat-singh-v-cic';

const getIds = (articles) => articles.map(({ id }) => id);
const readDecisionsEntry = (buildContext) =>
  packManifestSchema
    .parse(readOutput('packs/manifest.json', buildContext))
    .find(({ id }) => id === 'decisions');

describe('a faulty source', () => {
  it.each([
    ['Unknown source "gazette"', ENGLISH_ARTICLE, /^sources:.*/m, 'sources: [gazette]'],
    ['Unknown section', ENGLISH_ARTICLE, /^sections:.*/m, 'sections: ["32"]'],
    ['sections', ENGLISH_ARTICLE, /^sections:.*/m, 'sections: ["1", "2", "3"]'],
    ['Unknown article "absent"', ENGLISH_ARTICLE, /^related:.*/m, 'related: [absent]'],
    ['Expected front matter', HINDI_ARTICLE, '---', ''],
    ['Broken link "article:absent"', HINDI_ARTICLE, /$/, '\n[x](article:absent)'],
    ['Broken link "https:', HINDI_ARTICLE, /$/, '\n[x](https://example.org)'],
    ['Images', HINDI_ARTICLE, /$/, '\n![x](x.png)'],
    ['Raw HTML', HINDI_ARTICLE, /$/, '\nx <b>y</b>'],
    ['Raw HTML', HINDI_ARTICLE, /$/, '\n<div>y</div>'],
    ['`court`', `${DECISION}.hi.md`, /^court:.*/m, ''],
    ['Unknown article "absent"', 'daily-cards/act.yaml', /articleId:.*/, 'articleId: absent'],
    ['Unknown section', 'daily-cards/act.yaml', /section:.*/, 'section: "40(1)"'],
    ['text.hi', 'daily-cards/act.yaml', /^\s+hi:.*/m, ''],
    ['label.hi', 'sources.yaml', /^\s+hi:.*/m, ''],
    ['Unknown article "absent"', 'reading-order.yaml', 'section-1', 'absent'],
    ['Unknown concept "absent"', 'search/rules/act.yaml', 'strong: ', 'strong: absent + '],
  ])('fails with %s in %s', (reason, sourcePath, original, replacement) => {
    const editedContext = createEditedContext(sourcePath, original, replacement);
    expect(() => buildGuide(editedContext)).toThrow(
      new RegExp(`^content/${sourcePath}: .*${reason}`, 's'),
    );
  });

  it.each([ENGLISH_ARTICLE, HINDI_ARTICLE])('fails when %s is missing', (sourcePath) => {
    const editedContext = createTemporaryContext();
    rmSync(path.join(editedContext.sourceDirectory, sourcePath));
    expect(() => buildGuide(editedContext)).toThrow(`content/${sourcePath}: Missing translation`);
  });
});

describe.each(LANGUAGES)('the built guide in %s', (language) => {
  const catalogue = readOutput(`guide/catalogue.${language}.json`);

  it('has each body once: decisions in their pack, the others bundled', () => {
    const bundledArticles = TOPICS.flatMap((topic) =>
      articleSchema.array().parse(readOutput(`guide/articles/${topic}.${language}.json`)),
    );
    const packArticles = packFileSchema.parse(readOutput('packs/decisions.json')).articles[
      language
    ];
    expect(getIds(bundledArticles)).toEqual(getIds(catalogue.filter(({ packId }) => !packId)));
    expect(getIds(packArticles)).toEqual(
      getIds(catalogue.filter(({ packId }) => packId === 'decisions')),
    );
    expect(getIds(packArticles)).toEqual(
      getIds(catalogue.filter(({ topic }) => topic === 'decisions')),
    );
    expect(catalogue.filter((entry) => 'body' in entry)).toEqual([]);
  });

  it('lists the sections in the order of the Act', () => {
    const sectionIds = getIds(catalogue).filter((id) => /^section-\d+$/.test(id));
    expect(sectionIds).toEqual(Array.from({ length: 31 }, (_, index) => `section-${index + 1}`));
  });

  it('rotates at least 120 daily cards, never three of one topic in a row', () => {
    const topics = readOutput(`guide/daily-cards.${language}.json`).map(
      ({ articleId }) => catalogue.find(({ id }) => id === articleId).topic,
    );
    expect(topics.length).toBeGreaterThanOrEqual(120);
    expect(topics.join(' ')).not.toMatch(/\b(\w+) \1 \1\b/);
  });
});

describe('the pack manifest', () => {
  it('gives the size and checksum of the file', () => {
    const bytes = readFileSync(path.join(context.outputDirectory, 'packs/decisions.json'));
    expect(readDecisionsEntry(context)).toMatchObject({
      sizeBytes: bytes.length,
      sha256: createHash('sha256').update(bytes).digest('hex'),
    });
  });

  it('takes the version from the newest article', () => {
    const editedContext = createEditedContext(
      `${DECISION}.en.md`,
      /^updatedAt:.*/m,
      'updatedAt: "2099-02-03"',
    );
    buildGuide(editedContext);
    expect(readDecisionsEntry(editedContext).version).toBe(20990203);
    expect(readDecisionsEntry(editedContext).sha256).not.toBe(readDecisionsEntry(context).sha256);
  });
});
