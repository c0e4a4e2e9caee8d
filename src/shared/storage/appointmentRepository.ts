import type { ClinicAppointment } from '@/src/shared/appointments/appointmentRecord';
import type { SqlConnection } from '@/src/shared/services/Sqlite';

/** Returns every appointment, earliest first. One without a time comes last on its date. */
export function selectAppointments(database: SqlConnection): Promise<ClinicAppointment[]> {
  return database.selectRows('SELECT * FROM clinic_appointment ORDER BY date, time NULLS LAST, createdAt');
}
