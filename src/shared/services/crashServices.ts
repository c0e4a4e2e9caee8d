export interface AppInfo {
  appVersion: string;
  /** The system's name and version, such as "ios 18.2". */
  osVersion: string;
}

export interface Connectivity {
  /** Calls `listener` whenever the phone gains a connection. Returns the unsubscribe function. */
  subscribeToReconnect(listener: () => void): () => void;
}

export interface CrashTransport {
  /** Rejects unless the endpoint accepted the JSON text `body`. */
  sendReport(body: string): Promise<void>;
}

export interface UncaughtErrorSource {
  /** Calls `listener` for each uncaught error and unhandled rejection. Returns the unsubscribe function. */
  subscribe(listener: (error: unknown) => void): () => void;
}

export interface CrashServices {
  appInfo: AppInfo;
  connectivity: Connectivity;
  /** Null when no endpoint is configured. */
  crashTransport: CrashTransport | null;
  uncaughtErrors: UncaughtErrorSource;
}
