import {
  addCalendarDays,
  addCalendarMonths,
  getEarliestDate,
  getLatestDate,
  type DateRange,
  type IsoDate,
} from '@/src/shared/dates/calendarDate';
import { DAYS_PER_WEEK } from './gestation';
import { getPregnancyPolicy } from './pregnancyPolicy';
import { findCurrentPregnancy, type Pregnancy } from './pregnancyRecord';

const MAX_DAYS_PAST_DUE = 30;
const MAX_DAYS_TO_DUE = 300;
const MAX_CORRECTION_DAYS = 8 * DAYS_PER_WEEK;

/**
 * Returns the ranges of due dates that `editedId` may get, or a new pregnancy if it is null. None changes which
 * pregnancy is the current one.
 */
export function getDueDateRanges(
  pregnancies: readonly Pregnancy[],
  editedId: string | null,
  today: IsoDate,
): DateRange[] {
  const edited = pregnancies.find(({ id }) => id === editedId);
  const otherDueDate = findCurrentPregnancy(pregnancies.filter((pregnancy) => pregnancy !== edited))?.dueDate;
  const isEarlier = edited !== undefined && edited !== findCurrentPregnancy(pregnancies);
  const createRange = (date: IsoDate, daysBefore: number, daysAfter: number): DateRange => ({
    firstDate: addCalendarDays(date, -daysBefore),
    lastDate: addCalendarDays(date, daysAfter),
  });

  const ranges = edited ? [createRange(edited.dueDate, MAX_CORRECTION_DAYS, MAX_CORRECTION_DAYS)] : [];
  if (!edited || getPregnancyPolicy({ ...edited, isEarlier }).isCountdownVisible) {
    ranges.push(createRange(today, MAX_DAYS_PAST_DUE, MAX_DAYS_TO_DUE));
  }
  if (!otherDueDate) return ranges;
  return ranges.map((range) =>
    isEarlier
      ? { ...range, lastDate: getEarliestDate([range.lastDate, addCalendarDays(otherDueDate, -1)]) }
      : { ...range, firstDate: getLatestDate([range.firstDate, addCalendarDays(otherDueDate, 1)]) },
  );
}

/** Returns the dates that a last period may have when it is not the basis of `dueDate`. */
export function getLastPeriodRange(dueDate: IsoDate, today: IsoDate): DateRange {
  const lastDate = getEarliestDate([today, addCalendarMonths(dueDate, -6)]);
  return { firstDate: addCalendarMonths(lastDate, -12), lastDate };
}
