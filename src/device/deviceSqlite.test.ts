import { File } from 'expo-file-system';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import {
  createFile,
  failNextTransfer,
  readTextFiles,
  resetMockFileSystem,
} from '@/tests/device/support/mockFileSystem';
import { deviceSqlite } from './deviceSqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

const DIRECTORY_URI = 'file:///mock/document/SQLite';
const FILES = { 'a.db': 'pages', 'a.db-journal': 'journal', 'a.db-wal': 'log', 'a.db-shm': 'index' };
const RENAMED_FILES = { 'b.db': 'pages', 'b.db-journal': 'journal', 'b.db-wal': 'log', 'b.db-shm': 'index' };

function createFiles(textsByName) {
  for (const [name, text] of Object.entries(textsByName)) createFile(`${DIRECTORY_URI}/${name}`, text);
}

beforeEach(() => {
  resetMockFileSystem();
  // The native function deletes only the main file, and rejects if it is missing.
  deleteDatabaseAsync.mockImplementation(async (name) => new File(DIRECTORY_URI, name).delete());
});

it('opens a connection that no other JavaScript object shares', async () => {
  openDatabaseAsync.mockResolvedValue({});

  await deviceSqlite.openDatabase('a.db');

  expect(openDatabaseAsync).toHaveBeenCalledWith('a.db', { useNewConnection: true });
});

describe('listDatabases', () => {
  it('is empty before the directory exists', () => {
    expect(deviceSqlite.listDatabases()).toEqual([]);
  });

  it('names each database once, also one that has only a journal', () => {
    createFiles({ ...FILES, 'b.db-wal': 'log' });

    expect(deviceSqlite.listDatabases()).toEqual(['a.db', 'b.db']);
  });
});

describe('renameDatabase', () => {
  it('renames the journals too', async () => {
    createFiles(FILES);

    await deviceSqlite.renameDatabase('a.db', 'b.db');

    expect(readTextFiles(DIRECTORY_URI)).toEqual(RENAMED_FILES);
  });

  it('has the journals under both names when the main file moves', async () => {
    createFiles(FILES);
    let filesAtMove;
    jest.spyOn(File.prototype, 'move').mockImplementation(async () => {
      filesAtMove = readTextFiles(DIRECTORY_URI);
    });

    await deviceSqlite.renameDatabase('a.db', 'b.db');

    expect(filesAtMove).toEqual({ ...FILES, ...RENAMED_FILES, 'b.db': undefined });
  });

  it('deletes a journal that an earlier database left under the new name', async () => {
    createFiles({ 'a.db': 'pages', 'b.db-journal': 'stale' });

    await deviceSqlite.renameDatabase('a.db', 'b.db');

    expect(readTextFiles(DIRECTORY_URI)).toEqual({ 'b.db': 'pages' });
  });

  it('changes nothing if the new name exists', async () => {
    const expectedFiles = { ...FILES, 'b.db': 'other pages', 'b.db-wal': 'other log' };
    createFiles(expectedFiles);

    await expect(deviceSqlite.renameDatabase('a.db', 'b.db')).rejects.toThrow('already exists');

    expect(readTextFiles(DIRECTORY_URI)).toEqual(expectedFiles);
  });

  it('changes nothing if the disk has no space for a journal', async () => {
    createFiles(FILES);
    failNextTransfer('copy');

    await expect(deviceSqlite.renameDatabase('a.db', 'b.db')).rejects.toThrow('ENOSPC');

    expect(readTextFiles(DIRECTORY_URI)).toEqual(FILES);
  });
});

describe('deleteDatabase', () => {
  it('deletes the journals too, and no other database', async () => {
    createFiles({ ...FILES, ...RENAMED_FILES });

    await deviceSqlite.deleteDatabase('a.db');

    expect(readTextFiles(DIRECTORY_URI)).toEqual(RENAMED_FILES);
  });

  it('deletes the journal of a missing database', async () => {
    createFiles({ 'a.db-journal': 'journal' });

    await deviceSqlite.deleteDatabase('a.db');

    expect(readTextFiles(DIRECTORY_URI)).toEqual({});
  });

  it('keeps the journals of an open database', async () => {
    createFiles(FILES);
    deleteDatabaseAsync.mockRejectedValue(new Error('currently open'));

    await expect(deviceSqlite.deleteDatabase('a.db')).rejects.toThrow('currently open');

    expect(readTextFiles(DIRECTORY_URI)).toEqual(FILES);
  });
});
