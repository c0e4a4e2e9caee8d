const { configure } = require('@testing-library/react-native');
require('react-native-gesture-handler/jestSetup');

const STACK_TRACE_LIMIT = 10;

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 20_000 });

/** React's development build captures a stack for each element, which takes a tenth of a flow's time. */
function disableElementStacks(module, functionName) {
  const createElement = module[functionName];
  module[functionName] = (...parameters) => {
    Error.stackTraceLimit = 0;
    const element = createElement(...parameters);
    Error.stackTraceLimit = STACK_TRACE_LIMIT;
    return element;
  };
}

disableElementStacks(require('react'), 'createElement');
disableElementStacks(require('react/jsx-runtime'), 'jsx');
disableElementStacks(require('react/jsx-runtime'), 'jsxs');
disableElementStacks(require('react/jsx-dev-runtime'), 'jsxDEV');

// React Native's preset makes this a mock, which records each of React's many calls.
performance.now = Date.now;
