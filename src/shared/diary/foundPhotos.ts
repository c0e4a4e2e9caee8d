import { v4 as createUuid } from 'uuid';
import { runTransaction } from '@/src/shared/database/sql';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { getLocalDate } from '@/src/shared/dates/timeZone';
import type { AppServices } from '@/src/shared/services/AppServices';
import type { FileSystem } from '@/src/shared/services/FileSystem';
import type { SqlConnection } from '@/src/shared/services/Sqlite';
import { reportProgress, type TaskControl } from '@/src/shared/tasks/taskControl';
import { BLANK_ENTRY_FIELDS, type FormPhoto } from './diaryForm';
import { MAX_PHOTOS_PER_ENTRY } from './diaryRecords';
import { upsertEntry } from './diaryRepository';
import { getPhotoUri, listUnreferencedPhotos } from './photoFiles';

/** Photo files that are older than the database. A row of `found_photo` protects each until the user decides. */

type FoundPhotoServices = Pick<AppServices, 'clock' | 'fileSystem' | 'photoResizer'>;

/** Call it in the transaction that fills a new database. */
export async function registerFoundPhotos(database: SqlConnection, fileSystem: FileSystem): Promise<void> {
  await database.runStatement('INSERT INTO found_photo SELECT value FROM json_each(?)', [
    JSON.stringify(await listUnreferencedPhotos(database, fileSystem)),
  ]);
}

export async function selectFoundPhotoNames(database: SqlConnection): Promise<string[]> {
  const rows = await database.selectRows<{ fileName: string }>('SELECT fileName FROM found_photo');
  return rows.map(({ fileName }) => fileName);
}

/** A file that no entry references is then deleted by the next `deleteUnreferencedPhotos`. */
export function unregisterFoundPhotos(database: SqlConnection, fileNames: string[]): Promise<void> {
  return database.runStatement('DELETE FROM found_photo WHERE fileName IN (SELECT value FROM json_each(?))', [
    JSON.stringify(fileNames),
  ]);
}

/** Returns the local date on which the file was saved, which is the only date that a stored photo has. */
function getSavedDate({ fileSystem, clock }: FoundPhotoServices, fileName: string): IsoDate {
  const savedMs = fileSystem.getModificationTime(getPhotoUri(fileSystem, fileName));
  return getLocalDate(savedMs === null ? clock.getNow() : new Date(savedMs), clock.getTimeZone());
}

/** Returns the photos that can be decoded, by the date on which they were saved. */
async function readPhotosByDate(
  services: FoundPhotoServices,
  fileNames: string[],
  control: TaskControl,
): Promise<Map<IsoDate, FormPhoto[]>> {
  const photosByDate = new Map<IsoDate, FormPhoto[]>();
  for (const [index, fileName] of fileNames.entries()) {
    reportProgress(control, index / fileNames.length);
    const image = await services.photoResizer
      .decodeImage(getPhotoUri(services.fileSystem, fileName))
      .catch(() => null);
    if (!image) continue;
    const photo: FormPhoto = {
      id: createUuid(),
      kind: 'other',
      fileName,
      width: image.width,
      height: image.height,
      sourceFingerprint: null,
    };
    image.release();
    const date = getSavedDate(services, fileName);
    photosByDate.set(date, [...(photosByDate.get(date) ?? []), photo]);
  }
  reportProgress(control, 1);
  return photosByDate;
}

/** Stores each found photo in an entry of the day it was saved, and returns their count. An unreadable one stays found. */
export async function convertFoundPhotosToEntries(
  services: FoundPhotoServices,
  database: SqlConnection,
  pregnancyId: string,
  control: TaskControl,
): Promise<number> {
  const photosByDate = await readPhotosByDate(services, await selectFoundPhotoNames(database), control);
  const fileNames = [...photosByDate.values()].flat().map(({ fileName }) => fileName);
  await runTransaction(database, async () => {
    for (const [date, dayPhotos] of photosByDate) {
      for (let offset = 0; offset < dayPhotos.length; offset += MAX_PHOTOS_PER_ENTRY) {
        const photos = dayPhotos.slice(offset, offset + MAX_PHOTOS_PER_ENTRY);
        await upsertEntry(
          database,
          createUuid(),
          { ...BLANK_ENTRY_FIELDS, pregnancyId, date, photos },
          services.clock.getNow(),
        );
      }
    }
    await unregisterFoundPhotos(database, fileNames);
  });
  return fileNames.length;
}
