import type { IsoDateTime } from './calendarDate';

interface VersionedRecord {
  id: string;
  updatedAt: IsoDateTime;
}

/** A tie returns `phoneRow`. */
export function selectNewerRow<Row extends VersionedRecord>(phoneRow: Row, incomingRow: Row): Row {
  return incomingRow.updatedAt > phoneRow.updatedAt ? incomingRow : phoneRow;
}

/** Returns every row of both lists, and the newer one where both have an id. */
export function mergeById<Row extends VersionedRecord>(phoneRows: Row[], incomingRows: Row[]): Row[] {
  const rows = new Map(phoneRows.map((row) => [row.id, row]));
  for (const incomingRow of incomingRows) {
    const phoneRow = rows.get(incomingRow.id);
    rows.set(incomingRow.id, phoneRow ? selectNewerRow(phoneRow, incomingRow) : incomingRow);
  }
  return [...rows.values()];
}
