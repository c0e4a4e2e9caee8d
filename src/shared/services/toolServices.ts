export interface Dialer {
  /** Hands `phoneNumber` to the phone app. Rejects on a device that cannot call. */
  dialNumber(phoneNumber: string): Promise<void>;
}

export interface ToolServices {
  dialer: Dialer;
}
