const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Babel converts the modules, as in plain React Native and in Jest. Expo's own conversion defines a
// getter for every export, which adds about 150 KB of bytecode.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
