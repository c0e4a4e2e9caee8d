import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { deviceSqlite } from './deviceSqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

async function openConnection() {
  const native = {
    databasePath: '/data/SQLite/a.db',
    execAsync: jest.fn(),
    runAsync: jest.fn(),
    getAllAsync: jest.fn(async () => [{ id: 'x' }]),
    closeAsync: jest.fn(),
  };
  openDatabaseAsync.mockResolvedValue(native);
  return { native, connection: await deviceSqlite.openDatabase('a.db') };
}

it('exposes the file path for ATTACH', async () => {
  expect((await openConnection()).connection.path).toBe('/data/SQLite/a.db');
});

it('binds the parameters of a statement', async () => {
  const { native, connection } = await openConnection();

  await connection.runStatement('DELETE FROM t WHERE id = ?', ['x']);

  expect(native.runAsync).toHaveBeenCalledWith('DELETE FROM t WHERE id = ?', ['x']);
});

it('returns the selected rows', async () => {
  const { connection } = await openConnection();

  expect(await connection.selectRows('SELECT id FROM t')).toEqual([{ id: 'x' }]);
});

it('passes a native failure on', async () => {
  const { native, connection } = await openConnection();
  native.execAsync.mockRejectedValue(new Error('database or disk is full'));

  await expect(connection.executeScript('COMMIT')).rejects.toThrow('disk is full');
});

it('deletes a database by name', async () => {
  await deviceSqlite.deleteDatabase('a.db');

  expect(deleteDatabaseAsync).toHaveBeenCalledWith('a.db');
});
