import { MINUTE_MS, type ClockTime, type IsoDate } from './calendarDate';

/** Conversions between instants and wall clocks. `Date`'s local methods are wrong on Hermes after a zone change. */

/** No zone is this far from UTC. */
const OFFSET_BOUND_MINUTES = 15 * 60;

const wallClockFormats = new Map<string, Intl.DateTimeFormat>();

/** Throws a RangeError if `timeZone` is unknown. */
function getWallClockFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    wallClockFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
  wallClockFormats.set(timeZone, format);
  return format;
}

export function isSupportedTimeZone(timeZone: string): boolean {
  try {
    getWallClockFormat(timeZone);
    return true;
  } catch {
    return false;
  }
}

/** Returns `YYYY-MM-DDTHH:mm:ss`. */
export function getLocalDateTime(instant: Date, timeZone: string): string {
  const text = getWallClockFormat(timeZone).format(instant);
  const [month = NaN, day, year = NaN, hour = NaN, minute, second] = text.match(/\d+/g)?.map(Number) ?? [];
  // On Android Hermes prints the hour after midnight as 24, and on iOS the 12-hour switch can add AM or PM.
  const hourOfDay = /[AP]M/.test(text) ? (hour % 12) + (text.includes('PM') ? 12 : 0) : hour % 24;
  return new Date(Date.UTC(year, month - 1, day, hourOfDay, minute, second)).toISOString().slice(0, 19);
}

export function getLocalDate(instant: Date, timeZone: string): IsoDate {
  return getLocalDateTime(instant, timeZone).slice(0, 10);
}

/** Returns the instant at which a clock in `timeZone` reaches `time` on `date`, also if a clock change skips it. */
export function getLocalInstant(date: IsoDate, time: ClockTime, timeZone: string): Date {
  const dateTime = `${date}T${time}:00`;
  let lowMinute = Date.parse(`${dateTime}Z`) / MINUTE_MS - OFFSET_BOUND_MINUTES;
  let highMinute = lowMinute + 2 * OFFSET_BOUND_MINUTES;
  while (lowMinute < highMinute) {
    const middleMinute = Math.floor((lowMinute + highMinute) / 2);
    if (getLocalDateTime(new Date(middleMinute * MINUTE_MS), timeZone) < dateTime)
      lowMinute = middleMinute + 1;
    else highMinute = middleMinute;
  }
  return new Date(lowMinute * MINUTE_MS);
}

/** The system clock's state, which is read again at each full minute and on resume. */
export interface LocalClock {
  today: IsoDate;
  timeZone: string;
  uses24HourClock: boolean;
}
