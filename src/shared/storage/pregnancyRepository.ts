import type { Pregnancy } from '@/src/shared/domain/records';
import type { SqlConnection } from '@/src/shared/services/Sqlite';
import { selectFirstRow, upsertRows } from './sql';
import { PREGNANCY_TABLE } from './tables';

export function selectPregnancy(database: SqlConnection): Promise<Pregnancy | null> {
  return selectFirstRow(database, 'SELECT * FROM pregnancy');
}

export function upsertPregnancy(database: SqlConnection, pregnancy: Pregnancy): Promise<void> {
  return upsertRows(database, PREGNANCY_TABLE, [pregnancy]);
}
