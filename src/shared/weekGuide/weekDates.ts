import { plural, t } from '@lingui/core/macro';
import type { DateRange, IsoDate } from '@/src/shared/dates/calendarDate';
import { DAYS_PER_WEEK, getDateOfGestDay, getWeekStartDate } from '@/src/shared/pregnancy/gestation';

/** Returns the dates from day 0 of `firstWeek` through day 6 of `lastWeek`. */
export function getWeekRange(dueDate: IsoDate, firstWeek: number, lastWeek = firstWeek): DateRange {
  return {
    firstDate: getWeekStartDate(dueDate, firstWeek),
    lastDate: getDateOfGestDay(dueDate, (lastWeek + 1) * DAYS_PER_WEEK - 1),
  };
}

/** "this week", "next week", "in 3 weeks", "last week" or "3 weeks ago" */
export function formatRelativeWeek(week: number, currentWeek: number): string {
  if (week === currentWeek) return t`this week`;
  const weekCount = Math.abs(week - currentWeek);
  return week > currentWeek
    ? plural(weekCount, { 1: 'next week', one: 'in # week', other: 'in # weeks' })
    : plural(weekCount, { 1: 'last week', one: '# week ago', other: '# weeks ago' });
}
