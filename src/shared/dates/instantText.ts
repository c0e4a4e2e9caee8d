import { t } from '@lingui/core/macro';
import { formatInteger } from '@/src/shared/i18n/numbers';
import type { ClockTime, IsoDate, IsoDateTime } from './calendarDate';
import { formatMonthDay, formatTime } from './dateText';
import { getLocalDateTime, type LocalClock } from './timeZone';

const SECONDS_PER_MINUTE = 60;

export interface WallClock {
  date: IsoDate;
  time: ClockTime;
}

export function getWallClock(instant: Date, timeZone: string): WallClock {
  const dateTime = getLocalDateTime(instant, timeZone);
  return { date: dateTime.slice(0, 10), time: dateTime.slice(11, 16) };
}

/** "3:06 AM" today, and "Oct 2, 3:06 AM" on another day. */
export function formatInstant(
  instant: IsoDateTime,
  { today, timeZone, uses24HourClock }: LocalClock,
): string {
  const { date, time } = getWallClock(new Date(instant), timeZone);
  const timeText = formatTime(time, uses24HourClock);
  const dateText = formatMonthDay(date);
  return date === today ? timeText : t`${dateText}, ${timeText}`;
}

/** "5:30" */
export function formatStopwatch(secondCount: number): string {
  const minutes = formatInteger(Math.floor(secondCount / SECONDS_PER_MINUTE));
  const seconds = formatInteger(secondCount % SECONDS_PER_MINUTE).padStart(2, formatInteger(0));
  return `${minutes}:${seconds}`;
}

/** Returns the whole seconds from `startedAt` to `nowMs`. They are negative after the clock was set back. */
export function countElapsedSeconds(startedAt: IsoDateTime, nowMs: number): number {
  return Math.floor((nowMs - Date.parse(startedAt)) / 1000);
}
