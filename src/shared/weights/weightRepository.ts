import { selectFirstRow } from '@/src/shared/database/sql';
import type { SqlConnection } from '@/src/shared/services/Sqlite';
import type { WeightRecord, WeightSubject } from './weightRecord';

/** Returns the weights of `subject`, earliest date first, and in order of creation within a date. */
export function selectWeights(database: SqlConnection, subject: WeightSubject): Promise<WeightRecord[]> {
  return database.selectRows('SELECT * FROM weight_record WHERE subject = ? ORDER BY date, createdAt, id', [
    subject,
  ]);
}

/** Returns the last row of `selectWeights` through the date index. */
export function selectLatestWeight(
  database: SqlConnection,
  subject: WeightSubject,
): Promise<WeightRecord | null> {
  return selectFirstRow(
    database,
    'SELECT * FROM weight_record WHERE subject = ? ORDER BY date DESC, createdAt DESC, id DESC LIMIT 1',
    [subject],
  );
}
