const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier/flat');
const {defineConfig} = require('eslint/config');
const globals = require('globals');

const TESTS = ['**/*.test.*', '**/testing/**', 'jest.setup.js'];

const forbid = (files, group, message) => ({
  files,
  rules: {'no-restricted-imports': ['error', {patterns: [{group, message}]}]},
});

module.exports = defineConfig([
  {ignores: ['dist', 'build', 'android', 'ios', '.expo', 'test-results']},
  expo,
  prettier,
  {
    linterOptions: {reportUnusedDisableDirectives: 'error'},
    // TypeScript and the bundlers check imports already, and far sooner.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  forbid(
    ['src/core/**', 'src/cli/**'],
    ['**/ui/**', '**/device/**', 'react', 'react-*', 'expo', 'expo-*'],
    'The core and the command line are plain TypeScript.',
  ),
  forbid(['src/device/**'], ['**/ui/**'], 'Imports run ui → device → core.'),
  {
    files: TESTS,
    languageOptions: {globals: {...globals.jest, ...globals.node}},
  },
  {
    files: ['*.js', '{bench,bin,e2e,plugins,scripts}/**'],
    languageOptions: {globals: globals.node},
    // Playwright reads a fixture's needs from its destructured argument.
    rules: {'no-empty-pattern': 'off'},
  },
]);
