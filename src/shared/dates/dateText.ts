import { formatCount } from '@/src/shared/i18n/numbers';
import {
  countDaysBetween,
  getUtcMidnight,
  type ClockTime,
  type DateRange,
  type IsoDate,
} from './calendarDate';

/** Formats in UTC, so that the result does not depend on the phone's time zone. */
function createDateFormatter(options: Intl.DateTimeFormatOptions): (date: IsoDate) => string {
  const dateFormat = new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
  return (date) => dateFormat.format(getUtcMidnight(date));
}

/** "Wed" */
export const formatWeekday = createDateFormatter({ weekday: 'short' });

/** "Jun 25" */
export const formatMonthDay = createDateFormatter({ month: 'short', day: 'numeric' });

/** "Jun 25, 2025" */
export const formatMediumDate = createDateFormatter({ month: 'short', day: 'numeric', year: 'numeric' });

/** "Wed, Jun 25" */
export const formatShortDate = createDateFormatter({ weekday: 'short', month: 'short', day: 'numeric' });

/** "Wed, Jun 25, 2025" */
export const formatFullDate = createDateFormatter({
  weekday: 'short',
  month: 'short',
  day: 'numeric',
  year: 'numeric',
});

/** "Wednesday, June 25" */
export const formatLongDate = createDateFormatter({ weekday: 'long', month: 'long', day: 'numeric' });

const twelveHourFormat = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
  minute: '2-digit',
  hourCycle: 'h12',
  timeZone: 'UTC',
});

/** "3:30 PM" or "15:30". The second is not left to `Intl`, which on Android prints 00:30 as 24:30. */
export function formatTime(time: ClockTime, uses24HourClock: boolean): string {
  return uses24HourClock ? time : twelveHourFormat.format(Date.parse(`2000-01-01T${time}:00Z`));
}

/** "between Apr 1, 2025 and Feb 25, 2026" */
export function formatDateRange(range: DateRange): string {
  return `between ${formatMediumDate(range.firstDate)} and ${formatMediumDate(range.lastDate)}`;
}

/** "today", "tomorrow", "in 9 days", "yesterday" or "12 days ago" */
export function formatRelativeDate(date: IsoDate, today: IsoDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'tomorrow';
  if (dayCount === -1) return 'yesterday';
  return dayCount > 0 ? `in ${formatCount(dayCount, 'day')}` : `${formatCount(-dayCount, 'day')} ago`;
}
