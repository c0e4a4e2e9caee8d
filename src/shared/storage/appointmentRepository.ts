import type { ClinicAppointment } from '@/src/shared/domain/records';
import type { SqlConnection } from '@/src/shared/services/Sqlite';
import { upsertRows } from './sql';
import { APPOINTMENT_TABLE } from './tables';

/** Returns every appointment, earliest first. One without a time comes last on its date. */
export function selectAppointments(database: SqlConnection): Promise<ClinicAppointment[]> {
  return database.selectRows('SELECT * FROM clinic_appointment ORDER BY date, time NULLS LAST, createdAt');
}

export function upsertAppointment(database: SqlConnection, appointment: ClinicAppointment): Promise<void> {
  return upsertRows(database, APPOINTMENT_TABLE, [appointment]);
}

export function deleteAppointment(database: SqlConnection, id: string): Promise<void> {
  return database.runStatement('DELETE FROM clinic_appointment WHERE id = ?', [id]);
}
