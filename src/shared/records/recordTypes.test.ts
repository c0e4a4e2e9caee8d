import { getColumnNames } from '@/src/shared/database/sql';
import { createTestStorage } from '@/tests/support/testStorage';
import { RECORD_SET_TABLE_NAMES } from './recordSetRepository';
import { RECORD_KEYS, RECORD_TYPES } from './recordTypes';

async function selectNames(source) {
  const { storage } = await createTestStorage();
  const rows = await storage.runOperation((database) => database.selectRows(source));
  return rows.map(({ name }) => name).sort();
}

it('declares every table that a backup carries', async () => {
  const deviceTableNames = ['found_photo'];

  expect(await selectNames("SELECT name FROM sqlite_master WHERE type = 'table'")).toEqual(
    [...RECORD_SET_TABLE_NAMES, ...deviceTableNames].sort(),
  );
});

it.each(RECORD_KEYS)('declares every column of %s', async (key) => {
  const type = RECORD_TYPES[key];

  expect(await selectNames(`SELECT name FROM pragma_table_info('${type.name}')`)).toEqual(
    getColumnNames(type).sort(),
  );
});
