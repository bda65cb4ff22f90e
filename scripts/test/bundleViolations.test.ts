import { expect, test } from 'vitest';

import { FONT_FILE_NAMES, listBundleViolations } from '../bundleViolations';

const DEVELOPMENT_PACKAGES = new Set(['node_modules/@testing-library/react-native']);

function listViolations(contentByPath) {
  const fontPaths = FONT_FILE_NAMES.map((name) => `/node_modules/fonts/${name}`);
  return listBundleViolations(
    {
      sources: [...Object.keys(contentByPath), ...fontPaths],
      sourcesContent: Object.values(contentByPath),
    },
    DEVELOPMENT_PACKAGES,
  );
}

test('accepts app code, core, content, polyfills and production packages', () => {
  expect(
    listViolations({
      '\0polyfill:assets-registry': null,
      '/index.ts': '',
      '/src/i18n/locales/en/index.ts': "export { default as common } from './common.json';",
      '/src/services/content/courses.ts': "import('@arzi/content/courses.en.json');",
      '/packages/core/src/language.ts': '',
      '/node_modules/expo/node_modules/@expo/cli/index.js': '',
    }),
  ).toEqual([]);
});

test.each([
  '/dev/index.ts',
  '/test/fakes/fakeApi.ts',
  '/e2e/support/app.ts',
  '/bench/main.ts',
  '/server/src/main.ts',
  '/packages/core/test/fixtures/cases.ts',
  '/node_modules/@testing-library/react-native/build/index.js',
])('rejects %s', (modulePath) => {
  expect(listViolations({ [modulePath]: '' })).toEqual([`Unexpected module: ${modulePath}`]);
});

test.each([
  "import cases from '../dev/cases.json';",
  "import('../dev/cases.json');",
  "require('../dev/cases.json');",
])('rejects the JSON module of %s', (statement) => {
  expect(listViolations({ '/src/App.tsx': statement })).toEqual([
    'Unexpected module: /dev/cases.json',
  ]);
});

test('rejects a second icon set', () => {
  expect(listViolations({ '/node_modules/@expo/vector-icons/Fonts/Feather.ttf': '' })).toEqual([
    'Font is not in FONT_FILE_NAMES: Feather.ttf',
  ]);
});

test('rejects an empty source map', () => {
  expect(listBundleViolations({ sources: [], sourcesContent: [] }, DEVELOPMENT_PACKAGES)).toContain(
    'Missing font: Ionicons.ttf',
  );
});
