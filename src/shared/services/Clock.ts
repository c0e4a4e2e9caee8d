/** Hermes caches the time zone and ignores the 24-hour switch, so both are read from the system each time. */
export interface Clock {
  getNow(): Date;
  /** An IANA name that `Intl.DateTimeFormat` accepts. */
  getTimeZone(): string;
  uses24HourClock(): boolean;
}
