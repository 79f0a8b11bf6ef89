const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

// A layer imports only from itself and from the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'stores',
  'services',
  'charting',
  'domain',
];
const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `src/${upperLayer}`),
  message: `Imports go one way: ${LAYERS.join(' → ')}.`,
}));
const TEST_FILES = ['**/*.test.{ts,tsx}'];

module.exports = defineConfig([
  globalIgnores(['server', 'android', 'ios', '**/dist', '**/.expo', '**/public', '**/generated']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // The compiler checks these, and the rules parse every imported package to do so.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['index.ts', 'src'], from: ['dev', 'test', 'e2e'] }] },
      ],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  {
    files: ['src/{domain,charting}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-native*', 'expo*', 'axios', '@shopify/*', 'zustand'] },
      ],
    },
  },
  {
    files: ['src/{navigation,screens,components}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', 'axios'],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colours from the theme.',
        },
      ],
    },
  },
  { files: ['test/jest/**'], languageOptions: { globals: { jest: 'readonly' } } },
  // Playwright's fixtures destructure their first argument, and call a `use` that is not React's.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' } },
]);
