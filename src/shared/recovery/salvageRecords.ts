import { selectFirstRow, type SqlRow, type Table } from '@/src/shared/database/sql';
import { DRAFT_TABLE } from '@/src/shared/diary/diaryDraftRepository';
import { PREGNANCY_TABLE } from '@/src/shared/pregnancy/pregnancyRecord';
import { readRecordLists, RECORD_TYPES, type RecordSet } from '@/src/shared/records/recordTypes';
import type { SqlConnection } from '@/src/shared/services/Sqlite';
import { preferencesSchema } from '@/src/shared/settings/settings';
import { parseSettingRows, SETTINGS_TABLE } from '@/src/shared/settings/settingsRepository';

export interface SalvagedData {
  records: RecordSet;
  drafts: SqlRow[];
}

const SCAN_DIRECTIONS = [
  { firstRowId: Number.MIN_SAFE_INTEGER, clause: 'rowid > ? ORDER BY rowid ASC' },
  { firstRowId: Number.MAX_SAFE_INTEGER, clause: 'rowid < ? ORDER BY rowid DESC' },
];

/** Reads one row at a time from each end of `table`, up to the first unreadable one, and returns the valid rows. */
async function salvageRows<Row>(database: SqlConnection, table: Table<Row>): Promise<Row[]> {
  const rowsByRowId = new Map<number, unknown>();
  for (const { firstRowId, clause } of SCAN_DIRECTIONS) {
    const source = `SELECT rowid AS rowId, * FROM ${table.name} WHERE ${clause} LIMIT 1`;
    let rowId = firstRowId;
    for (;;) {
      const row = await selectFirstRow<{ rowId: number }>(database, source, [rowId]).catch(() => null);
      if (!row || rowsByRowId.has(row.rowId)) break;
      rowsByRowId.set(row.rowId, row);
      rowId = row.rowId;
    }
  }
  return [...rowsByRowId.values()].flatMap((row) => table.schema.safeParse(row).data ?? []);
}

/** Returns what can still be read from a damaged `database`. */
export async function salvageData(database: SqlConnection): Promise<SalvagedData> {
  // This makes SQLite read a truncated file, and skip a damaged schema row.
  await database.executeScript('PRAGMA writable_schema = ON');
  const [pregnancy = null] = await salvageRows(database, PREGNANCY_TABLE);
  const lists = await readRecordLists((key) => salvageRows(database, RECORD_TYPES[key]));
  const entryIds = new Set(lists.entries.map(({ id }) => id));
  const photos = lists.photos.filter(({ entryId }) => entryIds.has(entryId));
  const settings = preferencesSchema
    .partial()
    .safeParse(parseSettingRows(await salvageRows(database, SETTINGS_TABLE)));
  return {
    records: { ...lists, pregnancy, photos, settings: settings.data ?? {} },
    drafts: await salvageRows(database, DRAFT_TABLE),
  };
}
