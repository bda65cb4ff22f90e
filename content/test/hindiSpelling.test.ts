import path from 'node:path';

import { normalizeText } from '@arzi/core/search/text';
import { expect, test } from 'vitest';
import { parse as parseYaml } from 'yaml';

import { listSources, readSource } from '../build/files';
import { context } from './support';

const repositoryContext = { ...context, sourceDirectory: path.dirname(context.sourceDirectory) };

// Official names that spell a common word differently.
const OFFICIAL_NAME_PATTERN = /(?:बैंक|अथॉरिटी) ऑफ /g;
const NONSTANDARD_PATTERNS = [
  ['an anusvara for a nasal vowel', /(?:िया|ए|ू)ं(?:ग[ाीे])?$|हां$|^(?:मांग|जांच|पांच|पहुंच)/],
  ['a nasal conjunct', /^(?!हिन्दी$).*(?:ङ्[क-घ]|ञ्[च-झ]|ण्[ट-ढ]|न्[त-ध]|म्[प-भ])/],
  ['य in a verb ending', /^(?:ग|न|आ|कि|दि|लि|जा|चाहि|कीजि|दीजि)य[ेी]$|यें(?:ग[ेी])?$/],
  ['a nukta on क, ख or ग, or a precomposed one', /[कखग]\u093c|[\u0958-\u095f]/],
];

function readFiles(directory, suffix) {
  return listSources(repositoryContext, directory, suffix)
    .filter((filePath) => !/^content\/(?:test|node_modules|search\/\w+)\//.test(filePath))
    .map((filePath) => readSource(repositoryContext, filePath));
}

function listHindiValues(value) {
  if (typeof value !== 'object' || value === null) return [];
  return 'hi' in value ? [JSON.stringify(value.hi)] : Object.values(value).flatMap(listHindiValues);
}

// Excludes keywords and vocabularies, which list the spellings that users type.
const displayedText = [
  ...readFiles('content', '.hi.md').map((text) => text.replace(/^keywords:.*$/m, '')),
  ...readFiles('content', '.yaml').flatMap((text) => listHindiValues(parseYaml(text))),
  ...readFiles('src/i18n/locales', '.json'),
  ...readFiles('packages/core/src/letters', '.hi.ts'),
  ...readFiles('packages/core/src/register', 'wording.ts'),
  ...readFiles('server/src', '.ts'),
]
  .join('\n')
  .replace(OFFICIAL_NAME_PATTERN, '');
const words = [...new Set(displayedText.match(/[\u0900-\u0963]+/g))];

test('each displayed Hindi word has one spelling', () => {
  const spellingsByKey = new Map();
  for (const word of words) {
    const key = normalizeText(word)
      .replace(/(?<=.)ये/, 'ए')
      .replace(/(?<=.)यी/, 'ई');
    spellingsByKey.set(key, [...(spellingsByKey.get(key) ?? []), word]);
  }

  expect(words.length).toBeGreaterThan(4000);
  expect([...spellingsByKey.values()].filter((spellings) => spellings.length > 1)).toEqual([]);
});

test.each(NONSTANDARD_PATTERNS)('no displayed Hindi word has %s', (_description, pattern) => {
  expect(words.filter((word) => pattern.test(word))).toEqual([]);
});
