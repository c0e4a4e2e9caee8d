import { selectFirstRow } from '@/src/shared/database/sql';
import type { SqlConnection } from '@/src/shared/services/Sqlite';
import type { Pregnancy } from './pregnancyRecord';

export function selectPregnancy(database: SqlConnection): Promise<Pregnancy | null> {
  return selectFirstRow(database, 'SELECT * FROM pregnancy');
}
