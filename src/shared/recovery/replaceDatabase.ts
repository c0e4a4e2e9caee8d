import { v4 as createUuid } from 'uuid';
import type { AppStorage, StorageServices } from '@/src/shared/database/AppStorage';
import {
  DATABASE_NAME,
  runWithDatabase,
  STAGING_DATABASE_NAME,
  writeStagingDatabase,
} from '@/src/shared/database/databaseFiles';
import { registerFoundPhotos } from '@/src/shared/diary/foundPhotos';
import { getPhotoDirectoryUri } from '@/src/shared/diary/photoFiles';
import { upsertRecordSet } from '@/src/shared/records/recordSetRepository';
import { EMPTY_RECORD_SET } from '@/src/shared/records/recordTypes';
import { salvageData, type SalvagedData } from './salvageRecords';

const NO_DATA: SalvagedData = { records: EMPTY_RECORD_SET, isDueDateLost: false };

/**
 * Sets the database aside and creates a new one, with the old one's readable rows if `keepsRecords` is true. Every
 * photo that those rows do not reference becomes a found photo. Resolves with what was kept.
 */
export function replaceDatabase(
  { fileSystem, sqlite }: StorageServices,
  storage: AppStorage,
  keepsRecords: boolean,
): Promise<SalvagedData> {
  return storage.runWhileClosed(async () => {
    const data = keepsRecords
      ? await runWithDatabase(sqlite, DATABASE_NAME, salvageData).catch(() => NO_DATA)
      : NO_DATA;
    fileSystem.createDirectory(getPhotoDirectoryUri(fileSystem));
    await writeStagingDatabase(sqlite, async (database) => {
      await upsertRecordSet(database, data.records);
      await registerFoundPhotos(database, fileSystem);
    });
    if (sqlite.listDatabases().includes(DATABASE_NAME)) {
      await sqlite.renameDatabase(DATABASE_NAME, `damaged-${createUuid()}.db`);
    }
    await sqlite.renameDatabase(STAGING_DATABASE_NAME, DATABASE_NAME);
    return data;
  });
}
