import type { Pregnancy } from '@/src/shared/pregnancy/pregnancyRecord';
import type { SqlConnection } from '@/src/shared/services/Sqlite';
import { selectFirstRow } from './sql';

export function selectPregnancy(database: SqlConnection): Promise<Pregnancy | null> {
  return selectFirstRow(database, 'SELECT * FROM pregnancy');
}
