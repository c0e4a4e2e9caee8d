import { formatTime } from '@/src/shared/dates/dateText';
import type { ClinicAppointment } from './appointmentRecord';

export const DEFAULT_APPOINTMENT_TITLE = 'Clinic visit';

function formatAppointmentTitle({ title }: ClinicAppointment): string {
  return title || DEFAULT_APPOINTMENT_TITLE;
}

/** "Midwife, 10:30 AM" */
export function formatAppointmentWithTime(appointment: ClinicAppointment, uses24HourClock: boolean): string {
  const title = formatAppointmentTitle(appointment);
  return appointment.time ? `${title}, ${formatTime(appointment.time, uses24HourClock)}` : title;
}
