import { addCalendarDays, clampDate, type IsoDate } from '@/src/shared/dates/calendarDate';
import {
  DAYS_PER_WEEK,
  getCalendarRange,
  getGestationalAge,
  getMonthStartDate,
  getWeekStartDate,
  LAST_CALENDAR_GEST_DAY,
  WEEKS_PER_MONTH,
} from '@/src/shared/pregnancy/gestation';

export const LAST_JUMP_WEEK = Math.floor(LAST_CALENDAR_GEST_DAY / DAYS_PER_WEEK);

export type CalendarJump =
  | { type: 'date'; date: IsoDate }
  | { type: 'week'; week: number }
  | { type: 'month'; month: number }
  | { type: 'fromDue'; weekCount: number; direction: 'before' | 'after' };

/** Returns the date that answers `jump`. It can lie outside the Calendar's range. */
export function getJumpDate(dueDate: IsoDate, jump: CalendarJump): IsoDate {
  switch (jump.type) {
    case 'date':
      return jump.date;
    case 'week':
      return getWeekStartDate(dueDate, jump.week);
    case 'month':
      return getMonthStartDate(dueDate, jump.month);
    case 'fromDue':
      return addCalendarDays(
        dueDate,
        (jump.direction === 'before' ? -1 : 1) * jump.weekCount * DAYS_PER_WEEK,
      );
  }
}

/** Returns the value with which a jump of `type` opens: this week, this month, or one month before the due date. */
export function getDefaultJump(
  type: 'week' | 'month' | 'fromDue',
  dueDate: IsoDate,
  today: IsoDate,
): CalendarJump {
  const { week, month } = getGestationalAge(dueDate, clampDate(today, getCalendarRange(dueDate)));
  if (type === 'week') return { type, week };
  if (type === 'month') return { type, month };
  return { type, weekCount: WEEKS_PER_MONTH, direction: 'before' };
}
