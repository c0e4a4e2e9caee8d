import type { z } from 'zod';
import type { SqlConnection, SqlValue } from '@/src/shared/services/Sqlite';

const UPSERT_BATCH_ROW_COUNT = 100;

export type SqlRow = Record<string, SqlValue>;

export interface Table<Row> {
  name: string;
  /** Its fields are the columns, and the first is the primary key. */
  schema: z.ZodType<Row> & Pick<z.ZodObject, 'shape'>;
}

export function getColumnNames(table: Table<unknown>): string[] {
  return Object.keys(table.schema.shape);
}

export async function runTransaction<Result>(
  database: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await database.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await database.executeScript('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite may already have rolled back, and the ROLLBACK error would hide the cause.
    await database.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Inserts or updates `rows` by primary key. `INSERT OR REPLACE` would cascade-delete an entry's photos. */
export async function upsertRows<Row extends SqlRow>(
  database: SqlConnection,
  table: Table<Row>,
  rows: readonly Row[],
): Promise<void> {
  const columnNames = getColumnNames(table);
  const columns = columnNames.map((column) => `"${column}"`);
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  const assignments = columns.slice(1).map((column) => `${column} = excluded.${column}`);
  for (let offset = 0; offset < rows.length; offset += UPSERT_BATCH_ROW_COUNT) {
    const batch = rows.slice(offset, offset + UPSERT_BATCH_ROW_COUNT);
    await database.runStatement(
      `INSERT INTO ${table.name} (${columns.join(', ')}) VALUES ${batch.map(() => placeholders).join(', ')}
       ON CONFLICT (${columns[0]}) DO UPDATE SET ${assignments.join(', ')}`,
      batch.flatMap((row) => columnNames.map((column) => row[column] ?? null)),
    );
  }
}

export async function selectFirstRow<Row>(
  database: SqlConnection,
  source: string,
  parameters?: SqlValue[],
): Promise<Row | null> {
  const [row] = await database.selectRows<Row>(source, parameters);
  return row ?? null;
}

export function deleteRow(database: SqlConnection, table: Table<unknown>, id: string): Promise<void> {
  return database.runStatement(`DELETE FROM ${table.name} WHERE id = ?`, [id]);
}
