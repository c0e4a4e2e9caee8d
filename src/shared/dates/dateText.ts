import { plural, t } from '@lingui/core/macro';
import { convertToAsciiDigits } from '@/src/shared/i18n/digits';
import { getActiveLanguage, type Language } from '@/src/shared/i18n/language';
import { isolateText } from '@/src/shared/i18n/textDirection';
import {
  countDaysBetween,
  getUtcMidnight,
  type ClockTime,
  type DateRange,
  type IsoDate,
} from './calendarDate';

const IS_SYSTEM_LOCALE_JAPANESE = new Intl.DateTimeFormat().resolvedOptions().locale.startsWith('ja');

/** Returns undefined, which selects the phone's locale, unless only one of the phone and the messages is Japanese. */
function getDateLocale(language: Language): string | undefined {
  if (language === 'ja') return 'ja-JP';
  return IS_SYSTEM_LOCALE_JAPANESE ? 'en-US' : undefined;
}

/**
 * Formats in UTC, so that the result does not depend on the phone's time zone. The result has the digits 0–9, and is
 * isolated if the phone's locale is right-to-left.
 */
function createTimestampFormatter(options: Intl.DateTimeFormatOptions): (timestamp: number) => string {
  const dateFormats: Partial<Record<Language, Intl.DateTimeFormat>> = {};
  return (timestamp) => {
    const language = getActiveLanguage();
    dateFormats[language] ??= new Intl.DateTimeFormat(getDateLocale(language), {
      ...options,
      calendar: 'gregory',
      timeZone: 'UTC',
    });
    return isolateText(convertToAsciiDigits(dateFormats[language].format(timestamp)));
  };
}

/** Keeps its results: a pregnancy has only a few hundred dates, and on Android each `format` is a call into Java. */
function createDateFormatter(options: Intl.DateTimeFormatOptions): (date: IsoDate) => string {
  const formatTimestamp = createTimestampFormatter(options);
  const texts = new Map<string, string>();
  return (date) => {
    const key = getActiveLanguage() + date;
    const text = texts.get(key) ?? formatTimestamp(getUtcMidnight(date));
    texts.set(key, text);
    return text;
  };
}

/** "Wed" */
export const formatWeekday = createDateFormatter({ weekday: 'short' });

/** "June" */
export const formatMonthName = createDateFormatter({ month: 'long' });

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

const formatTwelveHourTime = createTimestampFormatter({
  hour: 'numeric',
  minute: '2-digit',
  hourCycle: 'h12',
});

/** "3:30 PM" or "15:30". The second is not left to `Intl`, which on Android prints 00:30 as 24:30. */
export function formatTime(time: ClockTime, uses24HourClock: boolean): string {
  return uses24HourClock ? time : formatTwelveHourTime(Date.parse(`2000-01-01T${time}:00Z`));
}

export function formatDayCount(dayCount: number): string {
  return plural(dayCount, { one: '# day', other: '# days' });
}

export function formatWeekCount(weekCount: number): string {
  return plural(weekCount, { one: '# week', other: '# weeks' });
}

/** "Jun 20 – Jun 26" */
export function formatDateRange(range: DateRange): string {
  const firstDate = formatMonthDay(range.firstDate);
  const lastDate = formatMonthDay(range.lastDate);
  return t`${firstDate} – ${lastDate}`;
}

export function formatRangeRequest(range: DateRange): string {
  const firstDate = formatMediumDate(range.firstDate);
  const lastDate = formatMediumDate(range.lastDate);
  return t`Choose a date between ${firstDate} and ${lastDate}.`;
}

/** "today", "tomorrow", "in 9 days", "yesterday" or "12 days ago" */
export function formatRelativeDate(date: IsoDate, today: IsoDate): string {
  if (date === today) return t`today`;
  const dayCount = Math.abs(countDaysBetween(today, date));
  return date > today
    ? plural(dayCount, { 1: 'tomorrow', one: 'in # day', other: 'in # days' })
    : plural(dayCount, { 1: 'yesterday', one: '# day ago', other: '# days ago' });
}
