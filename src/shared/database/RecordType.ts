import type { SqlRow, Table } from './sql';

export type RecordRow = SqlRow & { id: string };

/** The declaration from which backup, restore, merge, recovery and the counts handle one table of records. */
export interface RecordType<Row = RecordRow> extends Table<Row> {
  /** Such rows describe a pregnancy and are no collection, so the counts and the backup reminder leave them out. */
  isDetail?: boolean;
  /** The column that holds the id of a row of another type, which `pregnancyId` need not declare. */
  parent?: { column: string; type: Pick<RecordType, 'name'> };
  /** The `ORDER BY` clause of a whole list. */
  orderBy: string;
  /** Returns the row that a merge keeps when both sides have its id. */
  mergeRows(localRow: Row, incomingRow: Row): Row;
  /** "3 entries" */
  formatCount(count: number): string;
}
