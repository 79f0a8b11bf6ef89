const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  'trading-signals',
  'uuid',
];
const transformIgnorePatterns = [
  `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
  '/node_modules/@react-native/babel-preset/',
];

const PURE_TESTS = '/src/(domain|charting|utils|theme)/.*\\.test\\.ts$';
const REFERENCE_TESTS = '\\.reference\\.test\\.ts$';
const roots = ['<rootDir>/src'];

function createPlatformProject(displayName, { watchPlugins, ...preset }, testFiles) {
  return {
    ...preset,
    displayName,
    roots,
    testMatch: [testFiles],
    testPathIgnorePatterns: [PURE_TESTS, REFERENCE_TESTS],
    transformIgnorePatterns,
    testEnvironment: '<rootDir>/test/jest/environment.js',
    resolver: '<rootDir>/test/jest/resolver.js',
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // Node has no XMLHttpRequest, which the React Native build of axios needs.
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '@shopify/react-native-skia/jestSetup',
      '<rootDir>/test/jest/nativeModules.js',
    ],
  };
}

const nodeProject = {
  roots,
  transformIgnorePatterns,
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'pure',
      testRegex: PURE_TESTS,
      testPathIgnorePatterns: [REFERENCE_TESTS],
    },
    { ...nodeProject, displayName: 'reference', testRegex: REFERENCE_TESTS },
    createPlatformProject('ios', iosPreset, '**/*.test.ts?(x)'),
    createPlatformProject('android', androidPreset, '**/*.test.tsx'),
  ],
};
