import type { SqlConnection } from '@/src/shared/services/Sqlite';
import type { ClinicAppointment } from './appointmentRecord';

/** Returns every appointment, earliest first. One without a time comes last on its date. */
export function selectAppointments(database: SqlConnection): Promise<ClinicAppointment[]> {
  return database.selectRows('SELECT * FROM clinic_appointment ORDER BY date, time NULLS LAST, createdAt');
}
