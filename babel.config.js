/** Modules that re-export far more than launch needs, and whose imports have no side effects. */
const LAZY_MODULES = [/\/node_modules\/zod\//, /\/src\/(screens|i18n\/locales\/\w+)\/index\.ts$/];

module.exports = {
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, in which `import()` is unavailable.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
  overrides: [
    {
      // Metro's inline requires do not defer a default or namespace re-export; this does.
      test: (filePath = '') =>
        LAZY_MODULES.some((pattern) => pattern.test(filePath.replaceAll('\\', '/'))),
      plugins: [['@babel/plugin-transform-modules-commonjs', { lazy: () => true }]],
    },
  ],
};
