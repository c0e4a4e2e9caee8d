import { addCalendarMonths, countDaysBetween, type IsoDate } from '@/src/shared/dates/calendarDate';
import { DAYS_PER_WEEK, getCalendarRange } from './gestation';
import type { PregnancyTimeline } from './pregnancyPeriod';
import { getPregnancyPolicy } from './pregnancyPolicy';

const MONTHS_UNTIL_OFFER = 6;

/** A due date that moves by more than this is more likely that of another pregnancy. */
const MAX_LIKELY_CORRECTION_DAYS = 20 * DAYS_PER_WEEK;

/** Returns where the app offers to start a new pregnancy. After a loss, Today never does. */
export function getNewPregnancyOffer(
  timeline: PregnancyTimeline,
  today: IsoDate,
): { isInSettings: boolean; isOnToday: boolean } {
  const { state } = getPregnancyPolicy(timeline);
  const isOver = timeline.endDate !== null || today > getCalendarRange(timeline.dueDate).lastDate;
  const isInSettings = isOver && !timeline.isEarlier;
  const firstDate = addCalendarMonths(timeline.endDate ?? timeline.dueDate, MONTHS_UNTIL_OFFER);
  return { isInSettings, isOnToday: isInSettings && state !== 'loss' && today >= firstDate };
}

export function isLikelyNewPregnancy(storedDueDate: IsoDate, dueDate: IsoDate): boolean {
  return countDaysBetween(storedDueDate, dueDate) > MAX_LIKELY_CORRECTION_DAYS;
}
