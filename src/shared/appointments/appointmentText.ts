import { t } from '@lingui/core/macro';
import { formatTime } from '@/src/shared/dates/dateText';
import type { ClinicAppointment } from './appointmentRecord';

export function getDefaultAppointmentTitle(): string {
  return t`Clinic visit`;
}

/** "Midwife, 10:30 AM" */
export function formatAppointmentWithTime(appointment: ClinicAppointment, uses24HourClock: boolean): string {
  const title = appointment.title || getDefaultAppointmentTitle();
  if (!appointment.time) return title;
  const time = formatTime(appointment.time, uses24HourClock);
  return t`${title}, ${time}`;
}
