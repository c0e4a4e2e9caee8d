import { selectFirstRow } from '@/src/shared/database/sql';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import type { SqlConnection } from '@/src/shared/services/Sqlite';
import type { BloodPressure } from './bloodPressureRecord';

/** Returns the readings by date and time, and in order of creation within a minute. */
export function selectBloodPressures(database: SqlConnection, pregnancyId: string): Promise<BloodPressure[]> {
  return database.selectRows(
    'SELECT * FROM blood_pressure WHERE pregnancyId = ? ORDER BY date, time, createdAt, id',
    [pregnancyId],
  );
}

/** Returns the latest reading on or before `today`. */
export function selectLatestBloodPressure(
  database: SqlConnection,
  pregnancyId: string,
  today: IsoDate,
): Promise<BloodPressure | null> {
  return selectFirstRow(
    database,
    `SELECT * FROM blood_pressure WHERE pregnancyId = ? AND date <= ?
     ORDER BY date DESC, time DESC, createdAt DESC, id DESC LIMIT 1`,
    [pregnancyId, today],
  );
}
