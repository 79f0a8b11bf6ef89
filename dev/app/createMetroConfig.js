const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const releaseConfig = require('../../metro.config');

const SHARED_DIRECTORIES = ['src', 'assets', 'node_modules', 'dev/app'];

/** Lets the Expo project in `projectRoot` import the app from the repository's root. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;
  return {
    ...config,
    watchFolders: SHARED_DIRECTORIES.map((name) => path.resolve(projectRoot, '../../..', name)),
  };
};
