import type { WeightRecord, WeightSubject } from '@/src/shared/domain/records';
import type { SqlConnection } from '@/src/shared/services/Sqlite';
import { selectFirstRow, upsertRows } from './sql';
import { WEIGHT_TABLE } from './tables';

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

export function upsertWeight(database: SqlConnection, weight: WeightRecord): Promise<void> {
  return upsertRows(database, WEIGHT_TABLE, [weight]);
}

export async function deleteWeight(database: SqlConnection, weightId: string): Promise<void> {
  await database.runStatement('DELETE FROM weight_record WHERE id = ?', [weightId]);
}
