import { selectFirstRow, upsertRows } from '@/src/shared/database/sql';
import { getNextTimestamps } from '@/src/shared/database/versionedRows';
import { collapseWhitespace } from '@/src/shared/i18n/textFormat';
import type { SqlConnection } from '@/src/shared/services/Sqlite';
import type { EntryValues } from './diaryForm';
import type { DatedPhoto, DiaryEntryWithPhotos, PhotoFilter } from './diaryPhotos';
import { ENTRY_TYPE, PHOTO_TYPE, type DiaryEntry, type DiaryPhoto } from './diaryRecords';
import { EXCERPT_LENGTH, type DiarySummary, type SummaryPhoto } from './diarySummary';

const NO_LIMIT = -1;

interface SummaryRow extends Omit<DiarySummary, 'photos' | 'photoCount' | 'thumbnailFileName'> {
  photosJson: string;
}

function convertSummaryRow({ excerpt, photosJson, ...fields }: SummaryRow): DiarySummary {
  const photos = JSON.parse(photosJson) as SummaryPhoto[];
  return {
    ...fields,
    excerpt: collapseWhitespace(excerpt),
    photos,
    photoCount: photos.length,
    thumbnailFileName: photos[0]?.fileName ?? null,
  };
}

/** Returns at most `limit` summaries, newest first. The order is that of `diary_entry_by_date`, so nothing is sorted. */
export async function selectDiarySummaries(
  database: SqlConnection,
  pregnancyId: string,
  { limit = NO_LIMIT, lastDate = '9999-12-31' } = {},
): Promise<DiarySummary[]> {
  const rows = await database.selectRows<SummaryRow>(
    `SELECT id, date, title, isExcludedFromBook,
       substr(ltrim(body, char(9, 10, 13, 32)), 1, ${EXCERPT_LENGTH}) AS excerpt,
       (SELECT json_group_array(
          json_object('fileName', fileName, 'kind', kind, 'width', width, 'height', height) ORDER BY "order"
        ) FROM diary_photo WHERE entryId = entry.id) AS photosJson
     FROM diary_entry AS entry WHERE pregnancyId = ? AND date <= ? ORDER BY date DESC, createdAt DESC LIMIT ?`,
    [pregnancyId, lastDate, limit],
  );
  return rows.map(convertSummaryRow);
}

export function selectEntryTexts(
  database: SqlConnection,
  pregnancyId: string,
): Promise<Pick<DiaryEntry, 'id' | 'title' | 'body'>[]> {
  return database.selectRows('SELECT id, title, body FROM diary_entry WHERE pregnancyId = ?', [pregnancyId]);
}

export async function selectEntry(
  database: SqlConnection,
  entryId: string,
): Promise<DiaryEntryWithPhotos | null> {
  const entry = await selectFirstRow<DiaryEntry>(database, 'SELECT * FROM diary_entry WHERE id = ?', [
    entryId,
  ]);
  if (!entry) return null;
  const photos = await database.selectRows<DiaryPhoto>(
    'SELECT * FROM diary_photo WHERE entryId = ? ORDER BY "order"',
    [entryId],
  );
  return { ...entry, photos };
}

/** Returns the matching photos, oldest first. */
export function selectDatedPhotos(
  database: SqlConnection,
  pregnancyId: string,
  filter: PhotoFilter,
): Promise<DatedPhoto[]> {
  const [column, value] = 'kind' in filter ? ['kind', filter.kind] : ['entryId', filter.entryId];
  return database.selectRows(
    `SELECT photo.*, entry.date FROM diary_photo AS photo JOIN diary_entry AS entry ON entry.id = photo.entryId
     WHERE entry.pregnancyId = ? AND photo.${column} = ? ORDER BY entry.date, entry.createdAt, entry.id, photo."order"`,
    [pregnancyId, value],
  );
}

export function selectPhotosById(database: SqlConnection, photoIds: string[]): Promise<DiaryPhoto[]> {
  return database.selectRows('SELECT * FROM diary_photo WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(photoIds),
  ]);
}

/** Creates or updates the entry `entryId`, and replaces its photo rows. Call it inside a transaction. */
export async function upsertEntry(
  database: SqlConnection,
  entryId: string,
  { photos, ...fields }: EntryValues & Pick<DiaryEntry, 'pregnancyId'>,
  now: Date,
): Promise<void> {
  const timestamps = getNextTimestamps(await selectEntry(database, entryId), now);
  await upsertRows(database, ENTRY_TYPE, [{ id: entryId, ...fields, ...timestamps }]);
  await database.runStatement('DELETE FROM diary_photo WHERE entryId = ?', [entryId]);
  await upsertRows(
    database,
    PHOTO_TYPE,
    photos.map((photo, order) => ({ ...photo, entryId, order })),
  );
}

/** Deletes the entry and, by cascade, its photo rows. */
export function deleteEntry(database: SqlConnection, entryId: string): Promise<void> {
  return database.runStatement('DELETE FROM diary_entry WHERE id = ?', [entryId]);
}
