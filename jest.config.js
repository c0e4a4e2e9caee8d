const BABEL_TRANSFORM_PATTERN = '\\.[jt]sx?$';

function createProject(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, { caller }] = preset.transform[BABEL_TRANSFORM_PATTERN];
  return {
    ...preset,
    roots: ['<rootDir>/src', '<rootDir>/tests', '<rootDir>/dev'],
    testEnvironment: '<rootDir>/tests/support/TimeZoneEnvironment.js',
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
    transform: {
      ...preset.transform,
      [BABEL_TRANSFORM_PATTERN]: [transformer, { caller: { ...caller, supportsReactCompiler: true } }],
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|uuid|@formatjs|fluentui-emoji))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 240_000 };
