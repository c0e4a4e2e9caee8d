import { selectFirstRow } from '@/src/shared/database/sql';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import type { SqlConnection } from '@/src/shared/services/Sqlite';
import type { WeightRecord, WeightSubject } from './weightRecord';

/** Returns the weights of `subject`, earliest date first, and in order of creation within a date. */
export function selectWeights(
  database: SqlConnection,
  pregnancyId: string,
  subject: WeightSubject,
): Promise<WeightRecord[]> {
  return database.selectRows(
    'SELECT * FROM weight_record WHERE pregnancyId = ? AND subject = ? ORDER BY date, createdAt, id',
    [pregnancyId, subject],
  );
}

/** Returns the mother's latest weight on or before `today`, through the date index. */
export function selectLatestMotherWeight(
  database: SqlConnection,
  pregnancyId: string,
  today: IsoDate,
): Promise<WeightRecord | null> {
  return selectFirstRow(
    database,
    `SELECT * FROM weight_record WHERE pregnancyId = ? AND subject = 'mother' AND date <= ?
     ORDER BY date DESC, createdAt DESC, id DESC LIMIT 1`,
    [pregnancyId, today],
  );
}
