import type { ClinicAppointment } from '@/src/shared/domain/records';
import { formatTime } from './dates';

export const DEFAULT_APPOINTMENT_TITLE = 'Clinic visit';

function formatAppointmentTitle({ title }: ClinicAppointment): string {
  return title || DEFAULT_APPOINTMENT_TITLE;
}

/** "Midwife, 10:30 AM" */
export function formatAppointmentWithTime(appointment: ClinicAppointment): string {
  const title = formatAppointmentTitle(appointment);
  return appointment.time ? `${title}, ${formatTime(appointment.time)}` : title;
}
