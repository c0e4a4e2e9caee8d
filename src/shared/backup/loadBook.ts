import type { Book } from '@/src/shared/book/Book';
import { selectBookRecords, type BookRecords } from '@/src/shared/book/BookRecords';
import { buildBook } from '@/src/shared/book/buildBook';
import { selectRecordSet } from '@/src/shared/records/recordSetRepository';
import { DEFAULT_SETTINGS } from '@/src/shared/settings/settings';
import { yieldIfBusy } from '@/src/shared/tasks/yieldIfBusy';
import type { BackupContext } from './BackupContext';
import { dropMissingPhotos, type PhotoFiles } from './dropMissingPhotos';

interface LoadedBook {
  book: Book;
  records: BookRecords;
  photoFiles: PhotoFiles;
}

/** Reads the book of the pregnancy `pregnancyId`, for an export in either format. */
export async function loadBook(
  { storage, fileSystem, clock }: BackupContext,
  pregnancyId: string,
): Promise<LoadedBook> {
  const recordSet = await storage.runOperation(selectRecordSet);
  const bookRecords = selectBookRecords(recordSet, pregnancyId);
  if (bookRecords.entries.length === 0) throw new Error('A book requires at least one entry');
  const { records, photoFiles } = await dropMissingPhotos(fileSystem, { ...bookRecords, drafts: [] });
  const preferences = {
    ...DEFAULT_SETTINGS,
    ...recordSet.settings,
    uses24HourClock: clock.uses24HourClock(),
  };
  await yieldIfBusy();
  return { book: buildBook(records, preferences), records, photoFiles };
}
