import type { Database, SqlJsStatic } from 'sql.js';
import type { SqlConnection, Sqlite, SqlValue } from '@/src/shared/services/Sqlite';
import type { FakeDisk } from './FakeDisk';

const WRITE_STATEMENT_PATTERN = /^\s*(INSERT|UPDATE|DELETE|CREATE|COMMIT|VACUUM)/i;

export interface FakeSqlite extends Sqlite {
  /** Returns the file content of the database `name`. Call it only while no operation is running. */
  exportDatabase(name: string): Uint8Array;
  /** Drops every connection and its uncommitted changes, as killing the process does. */
  simulateProcessKill(): void;
}

interface FakeSqliteOptions {
  initialDatabases?: Record<string, Uint8Array>;
  /** Runs after each statement that leaves the database `name` with no transaction and no attachment. */
  onCommit?: (name: string) => void;
}

/** iOS binds text as a C string, which ends at the first NUL. */
function truncateAtNul(value: SqlValue): SqlValue {
  return typeof value === 'string' ? (value.split('\0', 1)[0] ?? '') : value;
}

function queryRows<Row>(database: Database, source: string, parameters: SqlValue[] = []): Row[] {
  const statement = database.prepare(source, parameters.map(truncateAtNul));
  try {
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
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

/** Real SQLite, compiled by sql.js. Its databases share one in-memory file system, so `ATTACH` works. */
export function createFakeSqlite(
  sqlJs: SqlJsStatic,
  disk: FakeDisk,
  options: FakeSqliteOptions = {},
): FakeSqlite {
  const databases = new Map(
    Object.entries(options.initialDatabases ?? {}).map(([name, bytes]) => [name, new sqlJs.Database(bytes)]),
  );
  const openConnections = new Map<SqlConnection, string>();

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
      const result = operation();
      const mayHaveCommitted = isWrite || source.startsWith('DETACH');
      if (options.onCommit && mayHaveCommitted && isIdle(database)) options.onCommit(name);
      return result;
    }

    const connection: SqlConnection = {
      path: getDatabasePaths(database)[0] ?? '',
      executeScript: async (source) => runOperation(source, () => void database.exec(source)),
      runStatement: async (source, parameters) =>
        runOperation(source, () => void queryRows(database, source, parameters)),
      selectRows: async (source, parameters) =>
        runOperation(source, () => queryRows(database, source, parameters)),
      close: async () => void openConnections.delete(connection),
    };
    return connection;
  }

  function isIdle(database: Database): boolean {
    return !isInTransaction(database) && getDatabasePaths(database).length === 1;
  }

  return {
    async openDatabase(name) {
      disk.beforeOperation({ description: `openDatabase ${name}`, isWrite: !databases.has(name) });
      if (!databases.has(name)) databases.set(name, new sqlJs.Database());
      const connection = createConnection(name, getDatabase(name));
      openConnections.set(connection, name);
      return connection;
    },
    async deleteDatabase(name) {
      disk.beforeOperation({ description: `deleteDatabase ${name}`, isWrite: false });
      if ([...openConnections.values()].includes(name)) throw new Error(`Database ${name} is open`);
      getDatabase(name).close();
      databases.delete(name);
    },
    exportDatabase(name) {
      const database = getDatabase(name);
      const [pragma] = queryRows<{ foreign_keys: number }>(database, 'PRAGMA foreign_keys');
      // `export` reopens the database, which resets its pragmas.
      const bytes = database.export();
      database.exec(`PRAGMA foreign_keys = ${pragma?.foreign_keys}`);
      return bytes;
    },
    simulateProcessKill() {
      openConnections.clear();
      for (const database of databases.values()) {
        if (isInTransaction(database)) database.exec('ROLLBACK');
        // `export` closes and reopens the database, which detaches every other one.
        database.export();
      }
    },
  };
}
