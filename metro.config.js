const { readFileSync } = require('node:fs');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Evaluates a module when it is first used instead of at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Metro's cache key covers neither the inlined address nor the Babel settings.
config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? '';
config.cacheVersion += readFileSync(require.resolve('./babel.config'), 'utf8');

module.exports = config;
