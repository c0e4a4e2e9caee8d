import { MINUTE_MS } from '@/src/shared/dates/calendarDate';
import { getLocalDate, getLocalDateTime } from '@/src/shared/dates/timeZone';
import type { ClinicAppointment } from './appointmentRecord';

const APPOINTMENT_DURATION_MS = 60 * MINUTE_MS;

/** An appointment is upcoming until an hour after its time, or without a time until its date ends. */
export function filterUpcomingAppointments(
  appointments: readonly ClinicAppointment[],
  nowMs: number,
  timeZone: string,
): ClinicAppointment[] {
  const today = getLocalDate(new Date(nowMs), timeZone);
  const cutoffDateTime = getLocalDateTime(new Date(nowMs - APPOINTMENT_DURATION_MS), timeZone);
  return appointments.filter(({ date, time }) =>
    time ? `${date}T${time}:00` > cutoffDateTime : date >= today,
  );
}
