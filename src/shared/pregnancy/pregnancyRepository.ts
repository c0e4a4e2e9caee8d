import { selectFirstRow } from '@/src/shared/database/sql';
import { saveVersionedRow, type RowFields } from '@/src/shared/database/versionedRows';
import type { SqlConnection } from '@/src/shared/services/Sqlite';
import { PREGNANCY_TYPE, type Pregnancy } from './pregnancyRecord';

/** Returns every pregnancy, by due date. */
export function selectPregnancies(database: SqlConnection): Promise<Pregnancy[]> {
  return database.selectRows('SELECT * FROM pregnancy ORDER BY dueDate, id');
}

export async function updatePregnancy(
  database: SqlConnection,
  id: string,
  changes: Partial<RowFields<Pregnancy>>,
  now: Date,
): Promise<void> {
  const storedRow = await selectFirstRow<Pregnancy>(database, 'SELECT * FROM pregnancy WHERE id = ?', [id]);
  if (!storedRow) throw new Error(`Pregnancy ${id} does not exist`);
  await saveVersionedRow(database, PREGNANCY_TYPE, { ...storedRow, ...changes }, now);
}
