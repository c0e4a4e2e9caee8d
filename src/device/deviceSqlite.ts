import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { Sqlite } from '@/src/shared/services/Sqlite';

export const deviceSqlite: Sqlite = {
  async openDatabase(name) {
    const database = await openDatabaseAsync(name);
    return {
      path: database.databasePath,
      executeScript: (source) => database.execAsync(source),
      async runStatement(source, parameters = []) {
        await database.runAsync(source, parameters);
      },
      selectRows: (source, parameters = []) => database.getAllAsync(source, parameters),
      close: () => database.closeAsync(),
    };
  },
  deleteDatabase: (name) => deleteDatabaseAsync(name),
};
