import type { ClinicAppointment } from '@/src/shared/appointments/appointmentRecord';
import {
  addCalendarDays,
  countDaysBetween,
  MINUTE_MS,
  type ClockTime,
  type IsoDateTime,
} from '@/src/shared/dates/calendarDate';
import { getLocalDate, getLocalInstant } from '@/src/shared/dates/timeZone';
import { getGestationalAge, LAST_CALENDAR_GEST_DAY } from '@/src/shared/pregnancy/gestation';
import { getPregnancyPolicy } from '@/src/shared/pregnancy/pregnancyPolicy';
import type { Pregnancy } from '@/src/shared/pregnancy/pregnancyRecord';
import type { ReminderType } from '@/src/shared/settings/settings';

const EVENING_TIME = '19:00';
const NEW_WEEK_TIME = '09:00';
const APPOINTMENT_LEAD_MS = 120 * MINUTE_MS;
/** Weekly reminders stop when the app is no longer opened, as after a loss that was not recorded. */
const WEEKLY_HORIZON_DAYS = 14;
const BACKUP_INTERVAL_DAYS = 31;
/** iOS keeps 64 notifications. */
const MAX_REMINDER_COUNT = 60;
/** iOS rejects a time that has passed by the moment it is scheduled. */
const MIN_LEAD_MS = 10_000;

export type Reminder = { deliverAt: Date } & (
  { type: 'appointment'; isOnSameDay: boolean; time: ClockTime | null } | { type: 'newWeek' | 'backup' }
);

export interface ReminderInput {
  enabledTypes: readonly ReminderType[];
  /** The current pregnancy. An earlier one sends nothing. */
  pregnancy: Pregnancy;
  appointments: readonly Pick<ClinicAppointment, 'date' | 'time'>[];
  lastBackupAt: IsoDateTime | null;
  now: Date;
  timeZone: string;
}

function planAppointmentReminders({ appointments, timeZone }: ReminderInput): Reminder[] {
  return appointments.flatMap(({ date, time }): Reminder[] => {
    const type = 'appointment';
    const eveningBefore = getLocalInstant(addCalendarDays(date, -1), EVENING_TIME, timeZone);
    const reminder: Reminder = { type, time, isOnSameDay: false, deliverAt: eveningBefore };
    if (time === null) return [reminder];
    const deliverAt = new Date(getLocalInstant(date, time, timeZone).getTime() - APPOINTMENT_LEAD_MS);
    return [reminder, { type, time, isOnSameDay: getLocalDate(deliverAt, timeZone) === date, deliverAt }];
  });
}

function planWeeklyReminders({ pregnancy, now, timeZone }: ReminderInput): Reminder[] {
  if (!getPregnancyPolicy(pregnancy).isCountdownVisible) return [];
  const today = getLocalDate(now, timeZone);
  return Array.from({ length: WEEKLY_HORIZON_DAYS }, (_value, index) => addCalendarDays(today, index))
    .filter((date) => {
      const { gestDay, dayOfWeek } = getGestationalAge(pregnancy.dueDate, date);
      return dayOfWeek === 0 && gestDay > 0 && gestDay <= LAST_CALENDAR_GEST_DAY;
    })
    .map((date) => ({ type: 'newWeek', deliverAt: getLocalInstant(date, NEW_WEEK_TIME, timeZone) }));
}

/** Returns the next whole multiple of the interval since the last backup, or since Setup. */
function planBackupReminder({ pregnancy, lastBackupAt, now, timeZone }: ReminderInput): Reminder[] {
  const startDate = getLocalDate(new Date(lastBackupAt ?? pregnancy.createdAt), timeZone);
  const elapsedDays = countDaysBetween(startDate, getLocalDate(now, timeZone));
  const intervalCount = Math.max(1, Math.ceil(elapsedDays / BACKUP_INTERVAL_DAYS));
  const date = addCalendarDays(startDate, intervalCount * BACKUP_INTERVAL_DAYS);
  return [{ type: 'backup', deliverAt: getLocalInstant(date, EVENING_TIME, timeZone) }];
}

const PLANNERS: Record<ReminderType, (input: ReminderInput) => Reminder[]> = {
  appointment: planAppointmentReminders,
  newWeek: planWeeklyReminders,
  backup: planBackupReminder,
};

/** Returns the whole schedule, earliest first. */
export function planReminders(input: ReminderInput): Reminder[] {
  return input.enabledTypes
    .flatMap((type) => PLANNERS[type](input))
    .filter(({ deliverAt }) => deliverAt.getTime() - input.now.getTime() > MIN_LEAD_MS)
    .sort((first, second) => first.deliverAt.getTime() - second.deliverAt.getTime())
    .slice(0, MAX_REMINDER_COUNT);
}
