const { builtinModules } = require('node:module');

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/test/**', 'e2e/**'];

/** App layers, outermost first. A layer imports only from the layers after it. */
const LAYERS = ['screens', 'components', 'hooks', 'stores', 'services'];

/** The features that use the server. No other app file may import the network modules. */
const ONLINE_FILES = [
  'src/*/{account,ai,api,learning,packs}/**',
  'src/config/queryClient.ts',
  'src/hooks/{useApi,guide/useLiveSearch}.ts',
  'src/stores/{accountDeletion,learningSync,learningSyncStore,packStore,sessionApiClient}.ts',
];

const DEVELOPMENT_CODE = {
  regex: '^(\\.\\.?/)+(dev|test|e2e|bench)/|^@arzi/dev',
  message: 'Shipped code must not import development or test code.',
};
const NODE_MODULES = {
  regex: `^node:|^(${builtinModules.join('|')})$`,
  message: 'This code runs on Hermes, without Node modules.',
};
const PARENT_DIRECTORIES = {
  regex: '^\\.\\./(?!(\\.\\./)*assets/)',
  message: 'Import other app directories through the @/ alias, so that the layer rules apply.',
};
const NETWORK_MODULES = {
  regex:
    '^(@/services|\\.)/api/|^(axios|expo/fetch|@tanstack/react-query)$|/(useApi|sessionApiClient|accountDeletion|learningSync(Store)?|packStore)$',
  message: 'Case data stays on the device: only ONLINE_FILES may reach the network.',
};
const CLOCK_READS = {
  selector:
    "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
  message: 'Core reads no clock; take the time as a parameter.',
};

/** `no-restricted-imports` ignores `import()` and `require()`, so each pattern is also a selector. */
function restrictImports(files, patterns, otherSelectors = []) {
  const selectors = patterns.map(({ regex, message }) => ({
    selector: `:matches(ImportExpression, CallExpression[callee.name='require']) > Literal[value=/${regex.replaceAll('/', '\\x2F')}/]`,
    message,
  }));
  return {
    files,
    rules: {
      'no-restricted-imports': ['error', { patterns }],
      'no-restricted-syntax': ['error', ...selectors, ...otherSelectors],
    },
  };
}

/** `files` cannot import from `outerDirectories` or, except for `ONLINE_FILES`, the network modules. */
function restrictAppImports(files, outerDirectories) {
  const patterns = [
    DEVELOPMENT_CODE,
    NODE_MODULES,
    PARENT_DIRECTORIES,
    ...outerDirectories.map((directory) => ({
      regex: `^@/${directory}(/|$)`,
      message: `Imports run one way: ${LAYERS.join(' → ')} → core.`,
    })),
  ];
  return [
    restrictImports(files, patterns),
    { ...restrictImports(files, [...patterns, NETWORK_MODULES]), ignores: ONLINE_FILES },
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
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'localStorage',
        'crypto',
        'Buffer',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
      ],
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
  ...restrictAppImports(['index.ts', 'src/**'], []),
  ...restrictAppImports(['src/{config,constants,i18n}/**'], LAYERS),
  ...LAYERS.flatMap((layer, index) =>
    restrictAppImports([`src/${layer}/**`], LAYERS.slice(0, index)),
  ),
  restrictImports(
    ['packages/core/src/**'],
    [
      DEVELOPMENT_CODE,
      NODE_MODULES,
      {
        regex: '^(@/|(\\.\\./)+src/|@arzi/|@?react|@?expo|axios)',
        message: 'Core is pure TypeScript.',
      },
    ],
    [CLOCK_READS],
  ),
  restrictImports(['server/src/**'], [DEVELOPMENT_CODE]),
]);
