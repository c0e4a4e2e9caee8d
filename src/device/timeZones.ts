/** Date's local-time methods are not used: Hermes caches the offset, and applies today's to every date. */
import { getUtcMidnight, type IsoDate } from '@/src/shared/domain/calendarDate';

const MINUTE_MS = 60_000;

/** No zone is this far from UTC. */
const OFFSET_BOUND_MINUTES = 15 * 60;

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Throws a RangeError if `timeZone` is unknown. */
function getDateFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

export function isSupportedTimeZone(timeZone: string): boolean {
  try {
    getDateFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

export function getDateInTimeZone(timestamp: number, timeZone: string): IsoDate {
  const [month, day, year] = getDateFormatter(timeZone).format(timestamp).match(/\d+/g) ?? [];
  return `${year}-${month}-${day}`;
}

/** Returns the first timestamp of `date` by binary search, because a clock change can skip or repeat 00:00. */
export function findStartOfDate(date: IsoDate, timeZone: string): number {
  const utcMidnightMinute = getUtcMidnight(date) / MINUTE_MS;
  let lowMinute = utcMidnightMinute - OFFSET_BOUND_MINUTES;
  let highMinute = utcMidnightMinute + OFFSET_BOUND_MINUTES;
  while (lowMinute < highMinute) {
    const middleMinute = Math.floor((lowMinute + highMinute) / 2);
    if (getDateInTimeZone(middleMinute * MINUTE_MS, timeZone) < date) lowMinute = middleMinute + 1;
    else highMinute = middleMinute;
  }
  return lowMinute * MINUTE_MS;
}
