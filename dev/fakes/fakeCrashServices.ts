import appConfig from '@/app.json';
import type { CrashServices } from '@/src/shared/services/crashServices';

export interface FakeCrashServices extends CrashServices {
  crashEndpoint: { isReachable: boolean; receivedBodies: string[] };
  emitReconnect: () => void;
  emitUncaughtError: (error: unknown) => void;
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Records the sent reports in memory. */
export function createFakeCrashServices(): FakeCrashServices {
  const crashEndpoint: FakeCrashServices['crashEndpoint'] = { isReachable: true, receivedBodies: [] };
  const reconnectListeners = new Set<() => void>();
  const errorListeners = new Set<(error: unknown) => void>();
  return {
    crashEndpoint,
    appInfo: { appVersion: appConfig.expo.version, osVersion: 'preview' },
    connectivity: { subscribeToReconnect: (listener) => addListener(reconnectListeners, listener) },
    uncaughtErrors: { subscribe: (listener) => addListener(errorListeners, listener) },
    crashTransport: {
      async sendReport(body) {
        if (!crashEndpoint.isReachable) throw new TypeError('Network request failed');
        crashEndpoint.receivedBodies.push(body);
      },
    },
    emitReconnect: () => reconnectListeners.forEach((listener) => listener()),
    emitUncaughtError: (error) => errorListeners.forEach((listener) => listener(error)),
  };
}
