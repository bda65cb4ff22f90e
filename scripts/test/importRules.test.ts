import { ESLint } from 'eslint';
import typescriptEslint from 'typescript-eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint({
  overrideConfig: typescriptEslint.configs.disableTypeChecked,
  ruleFilter: ({ ruleId }) => ruleId.startsWith('no-restricted-'),
});

async function lintSource(filePath, source) {
  const [result] = await eslint.lintText(source, { filePath });
  return result.messages.map(({ message }) => message);
}

function buildImports(specifier) {
  return `import '${specifier}'; import('${specifier}'); require('${specifier}');`;
}

test.each([
  ['src/components/cases/Example.tsx', '@/screens/home/HomeScreen', 'one way'],
  ['src/hooks/ai/example.ts', '@/components/ui/Button', 'one way'],
  ['src/stores/packStore.ts', '@/hooks/useNow', 'one way'],
  ['src/services/api/example.ts', '@/stores/caseStore', 'one way'],
  ['src/constants/example.ts', '@/hooks/useNow', 'one way'],
  ['src/stores/backup/example.ts', '../../hooks/useNow', '@/ alias'],
  ['src/stores/caseStore.ts', '@/services/api/client', 'network'],
  ['src/stores/caseStore.ts', './sessionApiClient', 'network'],
  ['src/stores/backup/example.ts', 'axios', 'network'],
  ['src/services/storage/caseRepository.ts', '@/services/api/client', 'network'],
  ['src/hooks/cases/example.ts', '@/hooks/useApi', 'network'],
  ['src/stores/example.ts', 'fs/promises', 'Hermes'],
  ['index.ts', './dev/sampleData', 'development or test'],
  ['server/src/example.ts', '../../dev/config', 'development or test'],
  ['packages/core/src/example.ts', 'react-native', 'pure TypeScript'],
  ['packages/core/src/example.ts', '../../../src/App', 'pure TypeScript'],
  ['packages/core/src/example.ts', 'node:crypto', 'Hermes'],
])('%s cannot import %s in any form', async (filePath, specifier, expectedText) => {
  expect(await lintSource(filePath, buildImports(specifier))).toEqual(
    Array(3).fill(expect.stringContaining(expectedText)),
  );
});

test.each([
  ['src/hooks/cases/example.ts', '@/stores/caseStore'],
  ['src/hooks/ai/example.ts', '@/hooks/useApi'],
  ['src/stores/packStore.ts', '@/services/api/client'],
])('%s can import %s', async (filePath, specifier) => {
  expect(await lintSource(filePath, buildImports(specifier))).toEqual([]);
});

test.each([
  ['src/stores/caseStore.ts', "fetch('/')", 'fetch'],
  ['packages/core/src/example.ts', 'new Date()', 'no clock'],
  ['packages/core/src/example.ts', 'Date.now()', 'no clock'],
])('%s cannot call %s', async (filePath, source, expectedText) => {
  expect(await lintSource(filePath, source)).toEqual([expect.stringContaining(expectedText)]);
});
