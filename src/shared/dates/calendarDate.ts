/** A calendar date as `YYYY-MM-DD`. It has no time zone, and its text order is its date order. */
export type IsoDate = string;

/** An instant as UTC ISO 8601 with milliseconds. Its text order is its time order. */
export type IsoDateTime = string;

/** A wall-clock time as `HH:mm`. */
export type ClockTime = string;

/** An inclusive range of calendar dates. */
export interface DateRange {
  firstDate: IsoDate;
  lastDate: IsoDate;
}

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export function floorToMinute(timestamp: number): number {
  return timestamp - (timestamp % MINUTE_MS);
}

/** Returns UTC midnight of `date`. UTC has no clock changes, so every day is equally long. */
export function getUtcMidnight(date: IsoDate): number {
  return Date.parse(`${date}T00:00:00Z`);
}

function formatUtcDate(timestamp: number): IsoDate {
  return new Date(timestamp).toISOString().slice(0, 10);
}

export function addCalendarDays(date: IsoDate, dayCount: number): IsoDate {
  return formatUtcDate(getUtcMidnight(date) + dayCount * DAY_MS);
}

/** Returns `toDate − fromDate` in whole days. */
export function countDaysBetween(fromDate: IsoDate, toDate: IsoDate): number {
  return (getUtcMidnight(toDate) - getUtcMidnight(fromDate)) / DAY_MS;
}

export function isDateInRange(date: IsoDate, range: DateRange): boolean {
  return date >= range.firstDate && date <= range.lastDate;
}

export function clampDate(date: IsoDate, range: DateRange): IsoDate {
  if (date < range.firstDate) return range.firstDate;
  return date > range.lastDate ? range.lastDate : date;
}

/** A day that the target month lacks becomes that month's last day. */
export function addCalendarMonths(date: IsoDate, monthCount: number): IsoDate {
  const start = new Date(getUtcMidnight(date));
  const [year, month] = [start.getUTCFullYear(), start.getUTCMonth() + monthCount];
  return formatUtcDate(Math.min(Date.UTC(year, month, start.getUTCDate()), Date.UTC(year, month + 1, 0)));
}

/** A form starts with no date when `date` is outside `range`, so that nothing is stored under a date nobody chose. */
export function getDefaultDate(date: IsoDate, range: DateRange): IsoDate | null {
  return isDateInRange(date, range) ? date : null;
}

export function getEarliestDate(dates: readonly IsoDate[]): IsoDate {
  return dates.reduce((earliest, date) => (date < earliest ? date : earliest));
}

export function getLatestDate(dates: readonly IsoDate[]): IsoDate {
  return dates.reduce((latest, date) => (date > latest ? date : latest));
}

export function getEnclosingRange(ranges: readonly DateRange[]): DateRange {
  return {
    firstDate: getEarliestDate(ranges.map(({ firstDate }) => firstDate)),
    lastDate: getLatestDate(ranges.map(({ lastDate }) => lastDate)),
  };
}
