import type { SqlRow, Table } from './sql';

export type RecordRow = SqlRow & { id: string };

/** The declaration from which backup, restore, merge, recovery and the counts handle one table of records. */
export interface RecordType<Row = RecordRow> extends Table<Row> {
  /** The `ORDER BY` clause of a whole list. */
  orderBy: string;
  /** Returns the row that a merge keeps when both sides have its id. */
  mergeRows(localRow: Row, incomingRow: Row): Row;
  /** Returns the noun that goes with `count`: "entry" or "entries". */
  formatNoun(count: number): string;
}
