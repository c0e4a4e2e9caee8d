const BABEL_TRANSFORM_PATTERN = '\\.[jt]sx?$';

const SHARED_OPTIONS = {
  testEnvironment: '<rootDir>/tests/support/TimeZoneEnvironment.js',
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|uuid|@formatjs|fluentui-emoji))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

/** Tests that render or call an adapter run on each platform's preset. */
function createPlatformProject(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, { caller }] = preset.transform[BABEL_TRANSFORM_PATTERN];
  return {
    ...preset,
    ...SHARED_OPTIONS,
    testMatch: ['<rootDir>/{src,tests}/**/*.test.tsx', '<rootDir>/src/device/*.test.ts'],
    setupFilesAfterEnv: [
      '<rootDir>/tests/support/setupLanguage.js',
      '<rootDir>/tests/support/setupRendering.js',
    ],
    transform: {
      ...preset.transform,
      [BABEL_TRANSFORM_PATTERN]: [transformer, { caller: { ...caller, supportsReactCompiler: true } }],
    },
  };
}

/** Logic runs once, without React Native. */
const LOGIC_PROJECT = {
  ...SHARED_OPTIONS,
  displayName: 'Logic',
  testMatch: ['<rootDir>/{src,tests}/**/*.test.ts', '!**/src/device/*'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setupLanguage.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: {
    [BABEL_TRANSFORM_PATTERN]: [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@lingui/babel-plugin-lingui-macro', '@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
};

module.exports = {
  projects: [LOGIC_PROJECT, ...['ios', 'android'].map(createPlatformProject)],
  testTimeout: 240_000,
};
