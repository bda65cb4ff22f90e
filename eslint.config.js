const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/test/**', 'e2e/**'];

/** App layers, outermost first. A layer imports only from the layers after it. */
const LAYERS = ['screens', 'components', 'hooks', 'stores', 'services'];

const DEVELOPMENT_CODE = {
  regex: '^(\\.\\.?/)+(dev|test|e2e|bench)/|^@arzi/dev',
  message: 'Shipped code must not import development or test code.',
};
const NODE_MODULES = {
  regex: '^node:',
  message: 'This code runs on Hermes, without Node modules.',
};
const PARENT_DIRECTORIES = {
  regex: '^\\.\\./(?!(\\.\\./)*assets/)',
  message: 'Import other app directories through the @/ alias, so that the layer rules apply.',
};
const APP_PATTERNS = [DEVELOPMENT_CODE, NODE_MODULES, PARENT_DIRECTORIES];

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

function getLayerPatterns(layer) {
  const outerLayers = LAYERS.slice(0, LAYERS.indexOf(layer));
  return [
    ...APP_PATTERNS,
    ...outerLayers.map((outerLayer) => ({
      regex: `^@/${outerLayer}/`,
      message: `Imports run one way: ${LAYERS.join(' → ')} → core.`,
    })),
  ];
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/']),
  expoConfig,
  {
    // The type checker and the test runners resolve every import; these rules repeat that work.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}', 'dev/*.mts'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}', 'dev/*.mts'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: 'tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['src/**', 'packages/core/src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'crypto', 'Buffer'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks toSorted.' },
        { property: 'groupBy', message: 'Hermes lacks Object.groupBy and Map.groupBy.' },
        { property: 'throwIfAborted', message: "React Native's AbortSignal lacks throwIfAborted." },
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
          message: 'Hermes lacks the rest of Intl.',
        },
      ],
    },
  },
  {
    files: ['packages/core/src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Core reads no clock; take the time as a parameter.',
        },
      ],
    },
  },
  {
    files: ['src/**/*.tsx'],
    rules: {
      'react/forbid-component-props': [
        'error',
        {
          forbid: [
            {
              propName: 'aria-live',
              message: 'iOS ignores aria-live; use LiveText or useAnnouncement.',
            },
          ],
        },
      ],
    },
  },
  restrictImports(['index.ts', 'src/**'], APP_PATTERNS),
  ...LAYERS.map((layer) => restrictImports([`src/${layer}/**`], getLayerPatterns(layer))),
  restrictImports(
    ['src/services/storage/**'],
    [
      ...getLayerPatterns('services'),
      { regex: '^@/services/api/|^axios$', message: 'Device storage must not reach the network.' },
    ],
  ),
  restrictImports(
    ['packages/core/src/**'],
    [
      DEVELOPMENT_CODE,
      NODE_MODULES,
      { regex: '^(@/|@arzi/|@?react|@?expo)', message: 'Core is pure TypeScript.' },
    ],
  ),
  restrictImports(['server/src/**'], [DEVELOPMENT_CODE]),
]);
