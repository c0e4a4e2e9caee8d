const { configure } = require('@testing-library/react-native');
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 20_000 });

// React captures a stack for each element that it creates, and Jest's depth of 100 makes that slow.
Error.stackTraceLimit = 10;

// React Native's preset makes this a mock, which records each of React's many calls.
performance.now = Date.now;
