import {
  BOOK_DESIGN_TYPE,
  getBookDesignFields,
  type BookDesign,
  type BookDesignFields,
} from '@/src/shared/bookDesign/bookDesignRecord';
import { selectFirstRow } from '@/src/shared/database/sql';
import { saveVersionedRow } from '@/src/shared/database/versionedRows';
import { ENTRY_TYPE, type DiaryEntry } from '@/src/shared/diary/diaryRecords';
import { EXCERPT_LENGTH } from '@/src/shared/diary/diarySummary';
import type { SqlConnection } from '@/src/shared/services/Sqlite';
import type { BookSource } from './BookRecords';

export type BookDiary = Pick<BookSource, 'entries' | 'photos'>;

export type EntryExclusion = Pick<DiaryEntry, 'id' | 'isExcludedFromBook'>;

/** Returns the entries in date order, with those that are left out of the book. Each has only the start of its text. */
export async function selectBookDiary(database: SqlConnection, pregnancyId: string): Promise<BookDiary> {
  return {
    entries: await database.selectRows(
      `SELECT id, pregnancyId, date, title, substr(body, 1, ${EXCERPT_LENGTH}) AS body, isExcludedFromBook, createdAt, updatedAt
       FROM diary_entry WHERE pregnancyId = ? ORDER BY ${ENTRY_TYPE.orderBy}`,
      [pregnancyId],
    ),
    photos: await database.selectRows(
      'SELECT photo.* FROM diary_photo AS photo JOIN diary_entry AS entry ON entry.id = entryId WHERE pregnancyId = ?',
      [pregnancyId],
    ),
  };
}

export function selectBookDesigns(database: SqlConnection, pregnancyId: string): Promise<BookDesign[]> {
  return database.selectRows('SELECT * FROM book_design WHERE pregnancyId = ?', [pregnancyId]);
}

export async function updateBookDesign(
  database: SqlConnection,
  pregnancyId: string,
  changes: Partial<BookDesignFields>,
  now: Date,
): Promise<void> {
  const fields = getBookDesignFields(await selectBookDesigns(database, pregnancyId), pregnancyId);
  await saveVersionedRow(database, BOOK_DESIGN_TYPE, { ...fields, ...changes }, now);
}

export async function updateEntryExclusion(
  database: SqlConnection,
  { id, isExcludedFromBook }: EntryExclusion,
  now: Date,
): Promise<void> {
  const entry = await selectFirstRow<DiaryEntry>(database, 'SELECT * FROM diary_entry WHERE id = ?', [id]);
  if (entry) await saveVersionedRow(database, ENTRY_TYPE, { ...entry, isExcludedFromBook }, now);
}
