const SCRIPT_PATTERN = '\\.[jt]sx?$';

const SHARED_OPTIONS = {
  testEnvironment: '<rootDir>/tests/support/TestEnvironment.js',
  resolver: '<rootDir>/tests/support/resolveModule.js',
  // Drops the preset's mappings, which would take the alias before the resolver sees it.
  moduleNameMapper: {},
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|uuid|@formatjs))',
  ],
};

/** Dependencies go through SWC, since Babel needs over a minute for them on an empty cache. */
function createSwcTransform(parser, platform) {
  const globals = { envs: { EXPO_OS: `'${platform}'` } };
  const transform = {
    react: { runtime: 'automatic' },
    optimizer: { globals, simplify: false },
    useDefineForClassFields: false,
  };
  // Each test file loads its modules anew, so a dependency's module loads on first use.
  const module = { type: 'commonjs', lazy: { patterns: ['.'] } };
  return ['@swc/jest', { swcrc: false, jsc: { parser, transform }, module }];
}

const FLOW_PARSER = { syntax: 'flow', jsx: true, components: true, enums: true, patternMatching: true };

/** For code that neither the React Compiler nor the worklets plugin changes. */
const PLAIN_BABEL_TRANSFORM = [
  'babel-jest',
  {
    configFile: false,
    presets: ['@babel/preset-typescript'],
    plugins: ['@lingui/babel-plugin-lingui-macro', '@babel/plugin-transform-modules-commonjs'],
  },
];

/** These reach code that differs by platform, so they run on both presets. Every other flow runs on one. */
const PLATFORM_TESTS = [
  '<rootDir>/{src,tests}/device/*.test.{ts,tsx}',
  '<rootDir>/tests/app/{accessibility,launch}.test.tsx',
];

function createPlatformProject(platform, testMatch, setupFiles = []) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, { caller }] = preset.transform[SCRIPT_PATTERN];
  return {
    ...preset,
    ...SHARED_OPTIONS,
    testMatch,
    setupFilesAfterEnv: [
      '<rootDir>/tests/support/setupLanguage.js',
      '<rootDir>/tests/support/setupRendering.js',
      ...setupFiles,
    ],
    // The first matching pattern applies.
    transform: {
      '/node_modules/.*\\.jsx?$': createSwcTransform(FLOW_PARSER, platform),
      '/node_modules/.*\\.ts$': createSwcTransform({ syntax: 'typescript' }, platform),
      '/node_modules/.*\\.tsx$': createSwcTransform({ syntax: 'typescript', tsx: true }, platform),
      '/src/shared/(?!.*/(use[A-Z]|photoZoom)).*\\.ts$': PLAIN_BABEL_TRANSFORM,
      ...preset.transform,
      [SCRIPT_PATTERN]: [transformer, { caller: { ...caller, supportsReactCompiler: true } }],
    },
  };
}

/** Logic runs once, without React Native. */
const LOGIC_PROJECT = {
  ...SHARED_OPTIONS,
  displayName: 'Logic',
  testMatch: ['<rootDir>/{src,tests}/**/*.test.ts', '!**/src/device/*'],
  setupFiles: ['<rootDir>/tests/support/collectGarbage.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setupLanguage.js'],
  transform: { [SCRIPT_PATTERN]: PLAIN_BABEL_TRANSFORM },
};

module.exports = {
  projects: [
    LOGIC_PROJECT,
    createPlatformProject(
      'ios',
      [...PLATFORM_TESTS, '<rootDir>/{src,tests}/**/*.test.tsx'],
      ['<rootDir>/tests/support/setupHostElements.js'],
    ),
    createPlatformProject('android', PLATFORM_TESTS),
  ],
  maxWorkers: '100%',
  testTimeout: 240_000,
};
