import type { RecordRow } from '@/src/shared/database/RecordType';
import { runTransaction, selectFirstRow, upsertRows } from '@/src/shared/database/sql';
import type { SqlConnection } from '@/src/shared/services/Sqlite';
import { selectSettings, SETTINGS_TABLE, upsertSettings } from '@/src/shared/settings/settingsRepository';
import type { RecordCounts } from './recordCounts';
import { readRecordLists, RECORD_KEYS, RECORD_TYPES, type RecordSet } from './recordTypes';

/** The tables of a `RecordSet`, each after the table that it references. */
export const RECORD_SET_TABLE_NAMES = [...Object.values(RECORD_TYPES), SETTINGS_TABLE].map(
  ({ name }) => name,
);

export async function selectRecordSet(database: SqlConnection): Promise<RecordSet> {
  const lists = await readRecordLists((key) =>
    database.selectRows(`SELECT * FROM ${RECORD_TYPES[key].name} ORDER BY ${RECORD_TYPES[key].orderBy}`),
  );
  return { ...lists, settings: await selectSettings(database) };
}

export function upsertRecordSet(database: SqlConnection, records: RecordSet): Promise<void> {
  return runTransaction(database, async () => {
    for (const key of RECORD_KEYS) await upsertRows<RecordRow>(database, RECORD_TYPES[key], records[key]);
    await upsertSettings(database, records.settings);
  });
}

/** Counts the rows of every pregnancy. */
export async function selectRecordCounts(database: SqlConnection): Promise<RecordCounts> {
  const columns = RECORD_KEYS.map((key) => `(SELECT count(*) FROM ${RECORD_TYPES[key].name}) AS ${key}`);
  const counts = await selectFirstRow<RecordCounts>(database, `SELECT ${columns.join(', ')}`);
  if (!counts) throw new Error('The count query returned no row');
  return counts;
}
