import Constants from 'expo-constants';
import { addNetworkStateListener } from 'expo-network';
import { Platform } from 'react-native';
import type { Connectivity, CrashServices, UncaughtErrorSource } from '@/src/shared/services/crashServices';
import { createHttpCrashTransport } from './httpCrashTransport';

const SEND_TIMEOUT_MS = 10_000;

interface HermesGlobals {
  HermesInternal?: {
    enablePromiseRejectionTracker?(options: {
      allRejections: boolean;
      onUnhandled: (id: number, error: unknown) => void;
    }): void;
  };
}

const connectivity: Connectivity = {
  subscribeToReconnect(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) listener();
    });
    return () => subscription.remove();
  },
};

const uncaughtErrors: UncaughtErrorSource = {
  subscribe(listener) {
    const previousHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
      listener(error);
      previousHandler(error, isFatal);
    });
    // Hermes has one rejection tracker, and in development React Native uses it to show the error.
    if (!__DEV__) {
      (globalThis as HermesGlobals).HermesInternal?.enablePromiseRejectionTracker?.({
        allRejections: true,
        onUnhandled: (_id, error) => listener(error),
      });
    }
    return () => ErrorUtils.setGlobalHandler(previousHandler);
  },
};

export function createDeviceCrashServices(): CrashServices {
  const url = process.env.EXPO_PUBLIC_CRASH_REPORT_URL;
  return {
    appInfo: {
      appVersion: Constants.expoConfig?.version ?? 'unknown',
      osVersion: `${Platform.OS} ${Platform.Version}`,
    },
    connectivity,
    crashTransport: url?.startsWith('https://') ? createHttpCrashTransport(url, SEND_TIMEOUT_MS) : null,
    uncaughtErrors,
  };
}
