import { addCalendarDays, getUtcMidnight, type IsoDate } from '@/src/shared/dates/calendarDate';
import { DUE_GEST_DAY, getDateOfGestDay, getWeekStartDate } from '@/src/shared/pregnancy/gestation';
import type { Pregnancy } from '@/src/shared/pregnancy/pregnancyRecord';
import type { Region } from '@/src/shared/settings/settings';
import { listJapanDates, type JapanDateName } from './japanDates';

const FLIGHT_LETTER_WEEK = 28;
/** Days before the Sunday that starts the expected week of childbirth. */
const UK_NOTICE_OFFSET_DAYS = 99;
const UK_LEAVE_OFFSET_DAYS = 77;

/** A calculated date that is no stage of the pregnancy and no test window. */
export interface PlanningDate {
  name: 'halfway' | 'flightLetter' | 'ukLeaveNotice' | 'ukLeaveStart' | JapanDateName;
  date: IsoDate;
}

function listUkDates({ dueDate }: Pregnancy): PlanningDate[] {
  const dueWeekStart = addCalendarDays(dueDate, -new Date(getUtcMidnight(dueDate)).getUTCDay());
  return [
    { name: 'ukLeaveNotice', date: addCalendarDays(dueWeekStart, -UK_NOTICE_OFFSET_DAYS) },
    { name: 'ukLeaveStart', date: addCalendarDays(dueWeekStart, -UK_LEAVE_OFFSET_DAYS) },
  ];
}

function listRegionalDates(pregnancy: Pregnancy, region: Region): PlanningDate[] {
  const flightLetter: PlanningDate = {
    name: 'flightLetter',
    date: getWeekStartDate(pregnancy.dueDate, FLIGHT_LETTER_WEEK),
  };
  switch (region) {
    case 'JP':
      return listJapanDates(pregnancy);
    case 'GB':
      return [flightLetter, ...listUkDates(pregnancy)];
    case 'other':
      return [flightLetter];
  }
}

/** docs/sources.md names the source of each figure. */
export function listPlanningDates(pregnancy: Pregnancy, region: Region): PlanningDate[] {
  return [
    { name: 'halfway', date: getDateOfGestDay(pregnancy.dueDate, DUE_GEST_DAY / 2) },
    ...listRegionalDates(pregnancy, region),
  ];
}
