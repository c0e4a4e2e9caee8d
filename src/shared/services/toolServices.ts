export interface Dialer {
  /** Hands `phoneNumber` to the phone app. Rejects on a device that cannot call. */
  dialNumber(phoneNumber: string): Promise<void>;
}

export interface LocalNotification {
  /** Unique among the scheduled ones. */
  id: string;
  deliverAt: Date;
  title: string;
  body: string;
}

/** Local notifications only. Nothing here contacts a server. */
export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt, unless the user has already answered it. Resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  /** Removes the scheduled notifications and the delivered ones. */
  clearNotifications(): Promise<void>;
  /** iOS rejects a `deliverAt` that has passed. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Returns the id of the notification last tapped, which may have launched the app. */
  getTappedId(): string | null;
  clearTappedId(): void;
  /** Returns the unsubscribe function. */
  subscribeToTaps(listener: () => void): () => void;
}

export interface ToolServices {
  dialer: Dialer;
  notifications: Notifications;
}
