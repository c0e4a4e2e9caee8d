import { addCalendarDays, countDaysBetween, type IsoDate } from '@/src/shared/dates/calendarDate';
import { DAYS_PER_WEEK } from '@/src/shared/pregnancy/gestation';
import type { ClinicAppointment } from './appointmentRecord';

const RETURN_WEEK_COUNTS = [1, 2, 4];

/** A clinic often books the nearest free day instead of the exact one. */
const MAX_BOOKING_OFFSET_DAYS = 3;

export interface ReturnVisit {
  weekCount: number;
  date: IsoDate;
  /** The appointments on `date` or near it. */
  appointments: ClinicAppointment[];
}

export function listReturnVisits(appointments: readonly ClinicAppointment[], today: IsoDate): ReturnVisit[] {
  return RETURN_WEEK_COUNTS.map((weekCount) => {
    const date = addCalendarDays(today, weekCount * DAYS_PER_WEEK);
    return {
      weekCount,
      date,
      appointments: appointments.filter(
        (appointment) => Math.abs(countDaysBetween(date, appointment.date)) <= MAX_BOOKING_OFFSET_DAYS,
      ),
    };
  });
}
