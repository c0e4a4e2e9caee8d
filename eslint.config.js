const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**', 'benchmarks/**', 'playwright.config.ts'];
const DEV_IMPORTS = ['@/dev/*', '**/dev/*', '@/tests/*'];
const DEVICE_IMPORTS = ['@/src/device/*'];
const UI_IMPORTS = ['react', 'react-native*', 'expo', 'expo-*', '@expo/*', '@react-navigation/*'];

function restrictImports(files, ...groups) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [...DEV_IMPORTS, ...groups.flat()] }] },
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // An async function turns a synchronous native exception into a rejection.
      '@typescript-eslint/require-await': 'off',
      'no-restricted-properties': [
        'error',
        ...['PluralRules', 'RelativeTimeFormat', 'Segmenter', 'ListFormat'].map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement it.',
        })),
        { property: 'toSorted', message: 'Hermes does not implement it.' },
      ],
    },
  },
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'never',
        },
      ],
    },
  },
  restrictImports(['index.ts']),
  restrictImports(['src/device/**'], ['@/src/app/*', '@/src/screens/*']),
  restrictImports(['src/app/**'], DEVICE_IMPORTS),
  restrictImports(['src/screens/**'], DEVICE_IMPORTS, ['@/src/app/*']),
  restrictImports(['src/components/**'], DEVICE_IMPORTS, ['@/src/app/*', '@/src/screens/*']),
  restrictImports(['src/shared/**'], DEVICE_IMPORTS, [
    '@/src/app/*',
    '@/src/screens/*',
    '@/src/components/*',
  ]),
  restrictImports(
    ['src/shared/{domain,formatting,storage,backup,crashReporting}/**'],
    DEVICE_IMPORTS,
    UI_IMPORTS,
    ['@/src/app/*', '@/src/screens/*', '@/src/components/*', '@/src/shared/hooks/*'],
  ),
  { files: ['tests/**/*.js'], languageOptions: { globals: { jest: 'readonly', afterEach: 'readonly' } } },
]);
