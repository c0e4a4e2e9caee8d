const { readdirSync } = require('node:fs');
const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const lingui = require('eslint-plugin-lingui');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**', 'benchmarks/**', 'playwright.config.ts'];
const DEV_IMPORTS = ['@/dev/*', '**/dev/*', '@/tests/*'];
const DEVICE_IMPORTS = ['@/src/device/*'];
const UPPER_LAYER_IMPORTS = ['@/src/app/*', '@/src/screens/*'];
const UI_IMPORTS = [
  'react',
  'react-native*',
  'expo',
  'expo-*',
  '@expo/*',
  '@react-navigation/*',
  '**/use[A-Z]*',
];

function listDirectories(path) {
  return readdirSync(path, { withFileTypes: true }).flatMap((entry) =>
    entry.isDirectory() ? entry.name : [],
  );
}

/** These know no feature and no record. */
const GENERIC_COMPONENTS =
  'articles,buttons,cards,charts,fields,forms,headers,layout,lists,modals,status,text';
const GENERIC_SHARED_DIRECTORIES =
  'charts database dates errors forms hooks i18n measures navigation services stores tasks theme'.split(' ');
const FEATURE_IMPORTS = listDirectories('src/shared')
  .filter((name) => !GENERIC_SHARED_DIRECTORIES.includes(name))
  .flatMap((name) => [`@/src/shared/${name}/*`, `@/src/components/${name}/*`]);

function restrictImports(files, ...groups) {
  const patterns = [{ group: [...DEV_IMPORTS, ...groups.flat()], caseSensitive: true }];
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const HERMES_RESTRICTIONS = [
  ...['PluralRules', 'RelativeTimeFormat', 'Segmenter', 'ListFormat', 'Locale'].map((property) => ({
    object: 'Intl',
    property,
    message: 'Hermes does not implement it.',
  })),
  { property: 'toSorted', message: 'Hermes does not implement it.' },
  ...['getFullYear', 'getMonth', 'getDate', 'getDay', 'getHours', 'getTimezoneOffset'].map((property) => ({
    property,
    message: 'Hermes caches the time zone. Use src/shared/dates/timeZone.ts.',
  })),
];

/** What `no-unlocalized-strings` accepts outside the catalog. */
const UNLOCALIZED_STRING_OPTIONS = {
  useTsTypes: true,
  ignore: [
    // An identifier, a path, a CSS value or other text without a space that starts with no capital word.
    '^(?![A-Z][a-z]+[.…]?$)\\S*$',
    // SQL.
    '^\\s*\\(?(SELECT|INSERT|UPDATE|DELETE|CREATE|ALTER|PRAGMA|BEGIN|ATTACH|DETACH|UNION|rowid) ',
    // An SVG path or transform, or a shadow.
    '^(M|translate\\(|rotate\\(|0 \\d+px )[^a-y]',
  ],
  ignoreNames: [
    'd',
    'transform',
    'boxShadow',
    'orderBy',
    'name',
    'screen',
    'STYLESHEET',
    { regex: { pattern: '_(NAMES?|PATH)$' } },
  ],
  ignoreFunctions: ['*Error', 'super', 'xml', 'navigation.*', 'reloadAppAsync'],
};

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/', 'src/generated/'] },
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
      'no-restricted-properties': ['error', ...HERMES_RESTRICTIONS],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    // These build SQL, XML, stored values and error text, and show nothing.
    ignores: [...TEST_FILES, '**/{sql,markup,crashReport,failureCause,upgradeVersion1}.ts'],
    plugins: { lingui },
    rules: {
      'lingui/no-unlocalized-strings': ['error', UNLOCALIZED_STRING_OPTIONS],
      'lingui/t-call-in-function': 'error',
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
  restrictImports(['src/device/**'], UPPER_LAYER_IMPORTS),
  restrictImports(['src/app/**'], DEVICE_IMPORTS),
  restrictImports(['src/screens/**', 'src/components/**'], DEVICE_IMPORTS, UPPER_LAYER_IMPORTS),
  restrictImports(
    [`src/components/{${GENERIC_COMPONENTS}}/**`],
    DEVICE_IMPORTS,
    UPPER_LAYER_IMPORTS,
    FEATURE_IMPORTS,
  ),
  restrictImports(['src/shared/**'], DEVICE_IMPORTS, UPPER_LAYER_IMPORTS, ['@/src/components/*']),
  {
    // In `shared`, only hooks and stores use React. These two directories hold types that name it.
    ...restrictImports(
      ['src/shared/**'],
      DEVICE_IMPORTS,
      UPPER_LAYER_IMPORTS,
      ['@/src/components/*'],
      UI_IMPORTS,
    ),
    ignores: [...TEST_FILES, '**/use[A-Z]*', 'src/shared/{navigation,services}/**'],
  },
  {
    files: ['tests/**/*.js'],
    languageOptions: { globals: { jest: 'readonly', afterEach: 'readonly', afterAll: 'readonly' } },
  },
]);
