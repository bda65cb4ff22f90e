import { describe, expect, it } from 'vitest';

import { packFileSchema, packManifestSchema } from '../../src/guide/pack';
import { mapLanguages } from '../../src/language';

const knownText = mapLanguages(() => 'Text');

function createHeader(text) {
  return { id: 'rti-act', version: 20270101, title: text, description: text };
}

function createManifest(text) {
  return [
    { ...createHeader(text), kind: 'book', articleCount: 0, sizeBytes: 1, sha256: '0'.repeat(64) },
  ];
}

function createPack(text) {
  return {
    ...createHeader(text),
    articles: Object.fromEntries(Object.keys(text).map((language) => [language, []])),
    book: {
      chapters: [{ id: 'first', title: text, introduction: text, articleIds: ['section-1'] }],
    },
  };
}

describe.each([
  ['a manifest', packManifestSchema, createManifest],
  ['a pack', packFileSchema, createPack],
])('%s', (_, schema, createValue) => {
  it('is read without a language that the app lacks', () => {
    expect(schema.parse(createValue({ ...knownText, xx: 'Text' }))).toEqual(createValue(knownText));
  });

  it("is refused without one of the app's languages", () => {
    expect(schema.safeParse(createValue({ en: 'Text' })).success).toBe(false);
  });
});
