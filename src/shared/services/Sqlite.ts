export type SqlValue = string | number | null;

export interface SqlConnection {
  /** The database file's path, as `ATTACH` takes it. */
  readonly path: string;
  /** Runs one or more statements that have no parameters. */
  executeScript(source: string): Promise<void>;
  runStatement(source: string, parameters?: SqlValue[]): Promise<void>;
  selectRows<Row>(source: string, parameters?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface Sqlite {
  /** Opens the database `name`, creating it if it is missing. */
  openDatabase(name: string): Promise<SqlConnection>;
  /** Returns the name of every database that has a file, if only a journal. */
  listDatabases(): string[];
  /** Renames a closed database with its journal files. Rejects if `newName` exists. */
  renameDatabase(name: string, newName: string): Promise<void>;
  /** Deletes a closed database with its journal files, and accepts a missing one. */
  deleteDatabase(name: string): Promise<void>;
}
