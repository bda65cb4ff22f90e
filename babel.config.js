module.exports = {
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, in which `import()` is unavailable.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
