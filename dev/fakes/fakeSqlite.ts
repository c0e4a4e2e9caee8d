import type { Database, SqlJsStatic } from 'sql.js';
import type { SqlConnection, Sqlite, SqlValue } from '@/src/shared/services/Sqlite';
import type { FakeDisk } from './FakeDisk';

const WRITE_STATEMENT_PATTERN = /^\s*(INSERT|UPDATE|DELETE|CREATE|ALTER|DROP|COMMIT)/i;

export interface FakeSqlite extends Sqlite {
  /** Returns the file content of the database `name`. Call it only while no operation is running. */
  exportDatabase(name: string): Uint8Array;
  /** Replaces the file content of the closed database `name`. */
  importDatabase(name: string, bytes: Uint8Array): void;
  /** Drops every connection and its uncommitted changes, as killing the process does. */
  simulateProcessKill(): void;
}

interface FakeSqliteOptions {
  initialDatabases?: Record<string, Uint8Array>;
  /** Runs when the database `name` is renamed or deleted, and after a write that leaves it idle. */
  onChange?: (name: string) => void;
}

/** iOS binds text as a C string, which ends at the first NUL. */
function truncateAtNul(value: SqlValue): SqlValue {
  return typeof value === 'string' ? (value.split('\0', 1)[0] ?? '') : value;
}

function queryRows<Row>(database: Database, source: string, parameters: SqlValue[] = []): Row[] {
  const statement = database.prepare(source, parameters.map(truncateAtNul));
  try {
    const rows: Row[] = [];
    // `getAsObject` would decode the column names again for each row.
    const columnNames = statement.getColumnNames();
    while (statement.step()) {
      const row: Record<string, unknown> = {};
      statement.get().forEach((value, index) => (row[columnNames[index]!] = value));
      rows.push(row as Row);
    }
    return rows;
  } finally {
    statement.free();
  }
}

function getDatabasePaths(database: Database): string[] {
  return queryRows<{ file: string }>(database, 'PRAGMA database_list')
    .map((row) => row.file)
    .filter(Boolean);
}

/** sql.js does not expose `sqlite3_get_autocommit`, but BEGIN fails exactly inside a transaction. */
function isInTransaction(database: Database): boolean {
  try {
    database.exec('BEGIN; ROLLBACK');
    return false;
  } catch {
    return true;
  }
}

/** Rolls back, detaches and resets the pragmas, as closing the last connection does. */
function resetConnectionState(database: Database): void {
  if (isInTransaction(database)) database.exec('ROLLBACK');
  for (const { name } of queryRows<{ name: string }>(database, 'PRAGMA database_list')) {
    if (name !== 'main' && name !== 'temp') database.exec(`DETACH DATABASE ${name}`);
  }
  database.exec('PRAGMA foreign_keys = OFF; PRAGMA writable_schema = RESET');
}

/** `export` reopens the database, which resets its pragmas. */
function exportKeepingPragmas(database: Database): Uint8Array {
  const [pragma] = queryRows<{ foreign_keys: number }>(database, 'PRAGMA foreign_keys');
  const bytes = database.export();
  database.exec(`PRAGMA foreign_keys = ${pragma?.foreign_keys}`);
  return bytes;
}

/** Real SQLite, compiled by sql.js. Its databases share one in-memory file system, so `ATTACH` works. */
export function createFakeSqlite(
  sqlJs: SqlJsStatic,
  disk: FakeDisk,
  options: FakeSqliteOptions = {},
): FakeSqlite {
  const databases = new Map<string, Database>();
  /** sql.js refuses to export a damaged database, whose file nothing can have changed. */
  const importedBytes = new WeakMap<Database, Uint8Array>();
  const openConnections = new Map<SqlConnection, string>();

  function importDatabase(name: string, bytes: Uint8Array): void {
    databases.get(name)?.close();
    const database = new sqlJs.Database(bytes.slice());
    databases.set(name, database);
    importedBytes.set(database, bytes);
  }

  function getDatabase(name: string): Database {
    const database = databases.get(name);
    if (!database) throw new Error(`Database ${name} not found`);
    return database;
  }

  function createConnection(name: string, database: Database): SqlConnection {
    function runOperation<Result>(source: string, operation: () => Result): Result {
      if (!openConnections.has(connection)) throw new Error(`Connection to ${name} is closed`);
      const isWrite = WRITE_STATEMENT_PATTERN.test(source);
      disk.beforeOperation({ description: `sql ${source}`, isWrite });
      if (isWrite && disk.availableByteCount <= 0) throw new Error('Error code 13: database or disk is full');
      const result = operation();
      const mayHaveCommitted = isWrite || source.startsWith('DETACH');
      if (options.onChange && mayHaveCommitted && isIdle(database)) options.onChange(name);
      return result;
    }

    const connection: SqlConnection = {
      path: getDatabasePaths(database)[0] ?? '',
      executeScript: async (source) => runOperation(source, () => void database.exec(source)),
      runStatement: async (source, parameters) =>
        runOperation(source, () => void queryRows(database, source, parameters)),
      selectRows: async (source, parameters) =>
        runOperation(source, () => queryRows(database, source, parameters)),
      async close() {
        openConnections.delete(connection);
        if (!isOpen(name)) resetConnectionState(database);
      },
    };
    return connection;
  }

  function isOpen(name: string): boolean {
    return [...openConnections.values()].includes(name);
  }

  function isIdle(database: Database): boolean {
    return !isInTransaction(database) && getDatabasePaths(database).length === 1;
  }

  for (const [name, bytes] of Object.entries(options.initialDatabases ?? {})) importDatabase(name, bytes);

  return {
    async openDatabase(name) {
      disk.beforeOperation({ description: `openDatabase ${name}`, isWrite: !databases.has(name) });
      if (!databases.has(name)) databases.set(name, new sqlJs.Database());
      const connection = createConnection(name, getDatabase(name));
      openConnections.set(connection, name);
      return connection;
    },
    listDatabases: () => [...databases.keys()],
    async renameDatabase(name, newName) {
      disk.beforeOperation({ description: `renameDatabase ${name}`, isWrite: false });
      if (isOpen(name)) throw new Error(`Database ${name} is open`);
      if (databases.has(newName)) throw new Error(`Database ${newName} exists`);
      databases.set(newName, getDatabase(name));
      databases.delete(name);
      options.onChange?.(newName);
      options.onChange?.(name);
    },
    async deleteDatabase(name) {
      disk.beforeOperation({ description: `deleteDatabase ${name}`, isWrite: false });
      if (isOpen(name)) throw new Error(`Database ${name} is open`);
      databases.get(name)?.close();
      if (databases.delete(name)) options.onChange?.(name);
    },
    importDatabase,
    exportDatabase(name) {
      const database = getDatabase(name);
      try {
        return exportKeepingPragmas(database);
      } catch (error) {
        const bytes = importedBytes.get(database);
        if (!bytes) throw error;
        return bytes;
      }
    },
    simulateProcessKill() {
      openConnections.clear();
      databases.forEach(resetConnectionState);
    },
  };
}
