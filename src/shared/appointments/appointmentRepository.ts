import type { SqlConnection } from '@/src/shared/services/Sqlite';
import type { ClinicAppointment } from './appointmentRecord';

/** Returns the pregnancy's appointments, earliest first. One without a time comes last on its date. */
export function selectAppointments(
  database: SqlConnection,
  pregnancyId: string,
): Promise<ClinicAppointment[]> {
  return database.selectRows(
    'SELECT * FROM clinic_appointment WHERE pregnancyId = ? ORDER BY date, time NULLS LAST, createdAt',
    [pregnancyId],
  );
}
