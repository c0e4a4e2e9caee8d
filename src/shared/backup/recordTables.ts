import type { SqlConnection } from '@/src/shared/services/Sqlite';
import {
  APPOINTMENT_TABLE,
  ENTRY_TABLE,
  PHOTO_TABLE,
  PREGNANCY_TABLE,
  SETTINGS_TABLE,
  WEIGHT_TABLE,
} from '@/src/shared/storage/tables';

/** The tables of a `RecordSet`, each after the table that it references. */
export const RECORD_TABLE_NAMES = [
  PREGNANCY_TABLE,
  ENTRY_TABLE,
  PHOTO_TABLE,
  WEIGHT_TABLE,
  APPOINTMENT_TABLE,
  SETTINGS_TABLE,
].map((table) => table.name);

export async function deleteAllRows(database: SqlConnection, tableNames: string[]): Promise<void> {
  for (const table of tableNames) await database.executeScript(`DELETE FROM main.${table}`);
}
