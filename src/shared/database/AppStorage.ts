import type { FileSystem } from '@/src/shared/services/FileSystem';
import type { SqlConnection, Sqlite } from '@/src/shared/services/Sqlite';

export interface StorageServices {
  sqlite: Sqlite;
  fileSystem: FileSystem;
}

/**
 * The single database connection, behind a queue. Each operation starts after every earlier one has settled, so
 * no query joins another operation's transaction. An operation that awaits a nested one deadlocks.
 */
export interface AppStorage {
  /** Opens the connection first if it is not open. */
  runOperation<Result>(operation: (database: SqlConnection) => Promise<Result>): Promise<Result>;
  /** Closes the connection first, so that `operation` can replace or delete the database file. */
  runWhileClosed<Result>(operation: () => Promise<Result>): Promise<Result>;
}

/** `onError` receives the error of every operation that rejects. */
export function createStorage(
  openConnection: () => Promise<SqlConnection>,
  onError: (error: unknown) => void,
): AppStorage {
  let connection: SqlConnection | null = null;
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    queueTail = result.catch(onError);
    return result;
  }

  return {
    runOperation: (operation) =>
      enqueueTask(async () => {
        connection ??= await openConnection();
        return operation(connection);
      }),
    runWhileClosed: (operation) =>
      enqueueTask(async () => {
        await connection?.close();
        connection = null;
        return operation();
      }),
  };
}
