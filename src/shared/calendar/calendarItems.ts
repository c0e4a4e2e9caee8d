import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { getDateOfGestDay, LAST_CALENDAR_GEST_DAY } from '@/src/shared/pregnancy/gestation';
import {
  groupByPeriod,
  type PregnancyPeriod,
  type PregnancyTimeline,
} from '@/src/shared/pregnancy/pregnancyPeriod';

/** A day's `key` is its date. */
export type CalendarItem =
  { type: 'header'; key: string; period: PregnancyPeriod } | { type: 'day'; key: IsoDate };

/** Returns days 0–300, with a header before each period. */
export function buildCalendarItems(timeline: PregnancyTimeline): CalendarItem[] {
  const days = Array.from({ length: LAST_CALENDAR_GEST_DAY + 1 }, (_value, gestDay) => ({
    date: getDateOfGestDay(timeline.dueDate, gestDay),
  }));
  return groupByPeriod(timeline, days).flatMap(({ key, period, items }): CalendarItem[] => [
    { type: 'header', key, period },
    ...items.map(({ date }) => ({ type: 'day' as const, key: date })),
  ]);
}
