import { v4 as createUuid } from 'uuid';
import { runTransaction } from '@/src/shared/database/sql';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { isBirthEntryId } from '@/src/shared/diary/birthEntry';
import { BLANK_ENTRY_FIELDS, type FormPhoto } from '@/src/shared/diary/diaryForm';
import { MAX_PHOTOS_PER_ENTRY } from '@/src/shared/diary/diaryRecords';
import { selectEntry, upsertEntry } from '@/src/shared/diary/diaryRepository';
import type { SqlConnection } from '@/src/shared/services/Sqlite';

interface DiaryDay {
  pregnancyId: string;
  date: IsoDate;
}

export async function selectStoredFingerprints(
  database: SqlConnection,
  pregnancyId: string,
): Promise<string[]> {
  const rows = await database.selectRows<{ sourceFingerprint: string }>(
    `SELECT sourceFingerprint FROM diary_photo JOIN diary_entry AS entry ON entry.id = entryId
     WHERE pregnancyId = ? AND sourceFingerprint IS NOT NULL`,
    [pregnancyId],
  );
  return rows.map(({ sourceFingerprint }) => sourceFingerprint);
}

/** Returns an entry of that day that holds only photos, has room, and is neither left out nor being edited. */
async function findExtensibleEntryId(
  database: SqlConnection,
  { pregnancyId, date }: DiaryDay,
): Promise<string | undefined> {
  const rows = await database.selectRows<{ id: string }>(
    `SELECT id FROM diary_entry AS entry
     WHERE pregnancyId = ? AND date = ? AND title = '' AND body = '' AND NOT isExcludedFromBook
       AND id NOT IN (SELECT id FROM diary_draft)
       AND (SELECT count(*) FROM diary_photo WHERE entryId = entry.id) < ${MAX_PHOTOS_PER_ENTRY}
     ORDER BY createdAt DESC`,
    [pregnancyId, date],
  );
  return rows.find(({ id }) => !isBirthEntryId(id))?.id;
}

/** Commits `photo` to the day's entry of photos, or to a new one. A repeated import thus completes a partial day. */
export function appendPhotoToDay(
  database: SqlConnection,
  day: DiaryDay,
  photo: FormPhoto,
  now: Date,
): Promise<void> {
  return runTransaction(database, async () => {
    const entryId = (await findExtensibleEntryId(database, day)) ?? createUuid();
    const storedPhotos = (await selectEntry(database, entryId))?.photos ?? [];
    await upsertEntry(
      database,
      entryId,
      { ...BLANK_ENTRY_FIELDS, ...day, photos: [...storedPhotos, photo] },
      now,
    );
  });
}
