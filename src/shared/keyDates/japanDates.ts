import { hasTwins } from '@/src/shared/babies/babyRecord';
import { addCalendarDays, countDaysBetween, type IsoDate } from '@/src/shared/dates/calendarDate';
import { getMonthStartDate, getWeekStartDate } from '@/src/shared/pregnancy/gestation';
import type { Pregnancy } from '@/src/shared/pregnancy/pregnancyRecord';

const DOG_DAY_MONTH = 5;
const DOG_DAY_CYCLE_DAYS = 12;
const KNOWN_DOG_DAY = '1970-01-06';

const FORTNIGHTLY_CHECKUP_WEEK = 24;
const WEEKLY_CHECKUP_WEEK = 36;
const FLIGHT_CERTIFICATE_OFFSET_DAYS = 28;

/** Article 65 of the Labor Standards Act. The days before the birth include the due date. */
const PRENATAL_LEAVE_DAYS = { single: 42, twins: 98 };
const POSTNATAL_LEAVE_DAYS = 56;

export type JapanDateName =
  | 'dogDay'
  | 'fortnightlyCheckups'
  | 'weeklyCheckups'
  | 'flightCertificate'
  | 'prenatalLeaveStart'
  | 'postnatalLeaveEnd';

/** Returns the first Day of the Dog (戌の日) on or after `date`. */
export function getNextDogDay(date: IsoDate): IsoDate {
  const cycleCount = Math.ceil(countDaysBetween(KNOWN_DOG_DAY, date) / DOG_DAY_CYCLE_DAYS);
  return addCalendarDays(KNOWN_DOG_DAY, cycleCount * DOG_DAY_CYCLE_DAYS);
}

/** Until a birth is recorded, the leave after it counts from the due date. */
export function listJapanDates(pregnancy: Pregnancy): { name: JapanDateName; date: IsoDate }[] {
  const { dueDate, endDate } = pregnancy;
  const prenatalLeaveDays = PRENATAL_LEAVE_DAYS[hasTwins(pregnancy) ? 'twins' : 'single'];
  return [
    { name: 'dogDay', date: getNextDogDay(getMonthStartDate(dueDate, DOG_DAY_MONTH)) },
    { name: 'fortnightlyCheckups', date: getWeekStartDate(dueDate, FORTNIGHTLY_CHECKUP_WEEK) },
    { name: 'prenatalLeaveStart', date: addCalendarDays(dueDate, 1 - prenatalLeaveDays) },
    { name: 'weeklyCheckups', date: getWeekStartDate(dueDate, WEEKLY_CHECKUP_WEEK) },
    { name: 'flightCertificate', date: addCalendarDays(dueDate, -FLIGHT_CERTIFICATE_OFFSET_DAYS) },
    { name: 'postnatalLeaveEnd', date: addCalendarDays(endDate ?? dueDate, POSTNATAL_LEAVE_DAYS) },
  ];
}
