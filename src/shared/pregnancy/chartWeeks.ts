import { isDateInRange, type IsoDate } from '@/src/shared/dates/calendarDate';
import { DAYS_PER_WEEK, getGestationalAge, getRecordDateRange } from './gestation';
import type { PregnancyTimeline } from './pregnancyPeriod';
import { getPregnancyPolicy } from './pregnancyPolicy';

export function getFractionalWeek(dueDate: IsoDate, date: IsoDate): number {
  return getGestationalAge(dueDate, date).gestDay / DAYS_PER_WEEK;
}

/** Returns the position of a chart's today line, or null if the pregnancy does not count weeks on `today`. */
export function getTodayWeek(timeline: PregnancyTimeline, today: IsoDate): number | null {
  const { dueDate } = timeline;
  const hasTodayLine =
    getPregnancyPolicy(timeline).isCountdownVisible && isDateInRange(today, getRecordDateRange(dueDate));
  return hasTodayLine ? getFractionalWeek(dueDate, today) : null;
}
