import { v4 as createUuid } from 'uuid';
import { UNKNOWN_TIMESTAMP } from '@/src/shared/database/columnSchemas';
import { selectFirstRow, type Table } from '@/src/shared/database/sql';
import { getLatestDate, type IsoDate } from '@/src/shared/dates/calendarDate';
import {
  createPregnancy,
  findCurrentPregnancy,
  type Pregnancy,
} from '@/src/shared/pregnancy/pregnancyRecord';
import { dropOrphanRows, listRows } from '@/src/shared/records/recordReferences';
import {
  buildRecordLists,
  RECORD_KEYS,
  RECORD_TYPES,
  type RecordLists,
  type RecordSet,
} from '@/src/shared/records/recordTypes';
import { upgradeVersion1 } from '@/src/shared/records/upgradeVersion1';
import type { SqlConnection } from '@/src/shared/services/Sqlite';
import { preferencesSchema } from '@/src/shared/settings/settings';
import { parseSettingRows, SETTINGS_TABLE } from '@/src/shared/settings/settingsRepository';

export interface SalvagedData {
  records: RecordSet;
  /** The current pregnancy's own row was lost, so its due date is a guess. */
  isDueDateLost: boolean;
}

type RawRow = Record<string, unknown>;

const SCAN_DIRECTIONS = [
  { firstRowId: Number.MIN_SAFE_INTEGER, clause: 'rowid > ? ORDER BY rowid ASC' },
  { firstRowId: Number.MAX_SAFE_INTEGER, clause: 'rowid < ? ORDER BY rowid DESC' },
];

/** Reads one row at a time from each end of `table`, up to the first unreadable one. */
async function readRawRows(database: SqlConnection, table: Table<unknown>): Promise<RawRow[]> {
  const rowsByRowId = new Map<number, RawRow>();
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
  return [...rowsByRowId.values()];
}

function keepValidRows<Row>(table: Table<Row>, rows: unknown): Row[] {
  return Array.isArray(rows) ? rows.flatMap((row) => table.schema.safeParse(row).data ?? []) : [];
}

/** Returns each list by its key, and the settings, in the shape of the current version. */
async function readRawData(database: SqlConnection): Promise<RawRow> {
  const data: Record<string, RawRow[]> = {};
  for (const key of RECORD_KEYS) data[key] = await readRawRows(database, RECORD_TYPES[key]);
  const settings = parseSettingRows(
    keepValidRows(SETTINGS_TABLE, await readRawRows(database, SETTINGS_TABLE)),
  );
  const isMigrated = Object.values(data)
    .flat()
    .some((row) => 'pregnancyId' in row || 'activeBabies' in row);
  const [pregnancy = { id: createUuid() }] = data.pregnancies ?? [];
  return isMigrated ? { ...data, settings } : upgradeVersion1({ ...data, pregnancy, settings });
}

/** Returns a pregnancy for each group of records that has lost its own. It is due on their last date, and loses any merge. */
function createPlaceholderPregnancies(lists: RecordLists): Pregnancy[] {
  const lastDates = new Map<string, IsoDate>();
  for (const { pregnancyId, date } of listRows(lists)) {
    if (typeof pregnancyId !== 'string' || typeof date !== 'string') continue;
    lastDates.set(pregnancyId, getLatestDate([date, lastDates.get(pregnancyId) ?? date]));
  }
  for (const { id } of lists.pregnancies) lastDates.delete(id);
  return Array.from(lastDates, ([id, dueDate]) =>
    createPregnancy({ id, dueDate, createdAt: UNKNOWN_TIMESTAMP, updatedAt: UNKNOWN_TIMESTAMP }),
  );
}

/** Returns what can still be read from a damaged `database`. */
export async function salvageData(database: SqlConnection): Promise<SalvagedData> {
  // This makes SQLite read a truncated file, and skip a damaged schema row.
  await database.executeScript('PRAGMA writable_schema = ON');
  const data = await readRawData(database);
  const lists = buildRecordLists((key) => keepValidRows(RECORD_TYPES[key], data[key]));
  const placeholders = createPlaceholderPregnancies(lists);
  const pregnancies = [...lists.pregnancies, ...placeholders];
  const settings = preferencesSchema.partial().safeParse(data.settings).data ?? {};
  return {
    records: { ...dropOrphanRows({ ...lists, pregnancies }), settings },
    isDueDateLost: placeholders.some((pregnancy) => pregnancy === findCurrentPregnancy(pregnancies)),
  };
}
