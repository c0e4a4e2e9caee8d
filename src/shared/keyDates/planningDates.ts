import { addCalendarDays, getUtcMidnight, type IsoDate } from '@/src/shared/dates/calendarDate';
import { DAYS_PER_WEEK, DUE_GEST_DAY, getDateOfGestDay } from '@/src/shared/pregnancy/gestation';
import type { Pregnancy } from '@/src/shared/pregnancy/pregnancyRecord';

const FLIGHT_LETTER_WEEK = 28;

/** Days before the Sunday that starts the expected week of childbirth. */
const UK_NOTICE_OFFSET_DAYS = 99;
const UK_LEAVE_OFFSET_DAYS = 77;

/** A calculated date that is not clinical. */
export interface PlanningDate {
  name: 'halfway' | 'flightLetter' | 'ukLeaveNotice' | 'ukLeaveStart';
  date: IsoDate;
}

function listUkDates({ dueDate }: Pregnancy): PlanningDate[] {
  const dueWeekStart = addCalendarDays(dueDate, -new Date(getUtcMidnight(dueDate)).getUTCDay());
  return [
    { name: 'ukLeaveNotice', date: addCalendarDays(dueWeekStart, -UK_NOTICE_OFFSET_DAYS) },
    { name: 'ukLeaveStart', date: addCalendarDays(dueWeekStart, -UK_LEAVE_OFFSET_DAYS) },
  ];
}

/** Keyed by ISO 3166-1 code. */
const REGIONAL_DATE_BUILDERS: Record<string, (pregnancy: Pregnancy) => PlanningDate[]> = {
  GB: listUkDates,
};

/** docs/sources.md names the source of each figure. */
export function listPlanningDates(pregnancy: Pregnancy, regionCode: string | null): PlanningDate[] {
  return [
    { name: 'halfway', date: getDateOfGestDay(pregnancy.dueDate, DUE_GEST_DAY / 2) },
    { name: 'flightLetter', date: getDateOfGestDay(pregnancy.dueDate, FLIGHT_LETTER_WEEK * DAYS_PER_WEEK) },
    ...(REGIONAL_DATE_BUILDERS[regionCode ?? '']?.(pregnancy) ?? []),
  ];
}
