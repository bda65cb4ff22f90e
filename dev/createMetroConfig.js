const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { cacheVersion, transformer } = require('../metro.config');

/** The release's transform settings, for an Expo project in a subdirectory of the repository. */
module.exports = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.watchFolders = [path.resolve(__dirname, '..')];
  config.transformer.getTransformOptions = transformer.getTransformOptions;
  config.cacheVersion = cacheVersion;
  return config;
};
