import { addNetworkStateListener } from 'expo-network';
import { createDeviceCrashServices } from './deviceCrashServices';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })) }));

afterEach(() => {
  delete process.env.EXPO_PUBLIC_CRASH_REPORT_URL;
  delete globalThis.HermesInternal;
  globalThis.__DEV__ = true;
});

it.each(['', 'http://127.0.0.1/reports'])('has no transport for the URL "%s"', (url) => {
  process.env.EXPO_PUBLIC_CRASH_REPORT_URL = url;

  expect(createDeviceCrashServices().crashTransport).toBeNull();
});

it('has a transport for an HTTPS URL', () => {
  process.env.EXPO_PUBLIC_CRASH_REPORT_URL = 'https://127.0.0.1/reports';

  expect(createDeviceCrashServices().crashTransport).not.toBeNull();
});

it('reports a gained connection but not a lost one', () => {
  const listener = jest.fn();
  createDeviceCrashServices().connectivity.subscribeToReconnect(listener);
  const [emitState] = addNetworkStateListener.mock.lastCall;

  emitState({ isConnected: false });
  emitState({ isConnected: true });

  expect(listener).toHaveBeenCalledTimes(1);
});

it('reports an uncaught error before the previous handler can end the process', () => {
  const calls = [];
  ErrorUtils.setGlobalHandler((_error, isFatal) => calls.push(`previous handler, fatal: ${isFatal}`));
  createDeviceCrashServices().uncaughtErrors.subscribe(() => calls.push('listener'));

  ErrorUtils.getGlobalHandler()(new Error(), true);

  expect(calls).toEqual(['listener', 'previous handler, fatal: true']);
});

it('reports an unhandled rejection in a release build', () => {
  const enablePromiseRejectionTracker = jest.fn();
  Object.assign(globalThis, { __DEV__: false, HermesInternal: { enablePromiseRejectionTracker } });
  const listener = jest.fn();
  const error = new Error();
  createDeviceCrashServices().uncaughtErrors.subscribe(listener);

  enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, error);

  expect(listener).toHaveBeenCalledWith(error);
});
