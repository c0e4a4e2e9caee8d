import type { IsoDateTime } from '@/src/shared/dates/calendarDate';
import type { SqlConnection } from '@/src/shared/services/Sqlite';
import type { RecordRow } from './RecordType';
import { selectFirstRow, upsertRows, type SqlRow, type Table } from './sql';

/** Rows whose `updatedAt` decides a merge. */

export type VersionedRow = RecordRow & { createdAt: IsoDateTime; updatedAt: IsoDateTime };

export type RowFields<Row> = Omit<Row, 'createdAt' | 'updatedAt'>;

/** Returns the timestamps of a changed row. `updatedAt` advances even if the clock was set back. */
export function getNextTimestamps(
  storedRow: Pick<VersionedRow, 'createdAt' | 'updatedAt'> | null,
  now: Date,
): Pick<VersionedRow, 'createdAt' | 'updatedAt'> {
  const earliestMs = storedRow ? Date.parse(storedRow.updatedAt) + 1 : 0;
  const updatedAt = new Date(Math.max(now.getTime(), earliestMs)).toISOString();
  return { createdAt: storedRow?.createdAt ?? updatedAt, updatedAt };
}

/** Creates or updates a row. An unchanged row is not written, since it would then win a merge against a real edit. */
export async function saveVersionedRow<Row extends VersionedRow>(
  database: SqlConnection,
  table: Table<Row>,
  fields: RowFields<Row> & RecordRow,
  now: Date,
): Promise<void> {
  const storedRow = await selectFirstRow<Row>(database, `SELECT * FROM ${table.name} WHERE id = ?`, [
    fields.id,
  ]);
  if (storedRow && Object.entries(fields).every(([column, value]) => storedRow[column] === value)) return;
  await upsertRows<SqlRow>(database, table, [{ ...fields, ...getNextTimestamps(storedRow, now) }]);
}

export function isNewerRow(row: VersionedRow, otherRow: VersionedRow): boolean {
  return row.updatedAt > otherRow.updatedAt;
}

/** Returns `values`, with each null or absent value taken from `otherValues`. */
export function fillMissingValues<Values extends object>(values: Values, otherValues: Values): Values {
  const presentEntries = Object.entries(values).filter(([, value]) => value !== null);
  return { ...values, ...otherValues, ...Object.fromEntries(presentEntries) };
}

/** Returns the newer row, or `localRow` on a tie, with its missing values filled from the other. */
export function mergeVersionedRows<Row extends VersionedRow>(localRow: Row, incomingRow: Row): Row {
  return isNewerRow(incomingRow, localRow)
    ? fillMissingValues(incomingRow, localRow)
    : fillMissingValues(localRow, incomingRow);
}
