import { v4 as createUuid } from 'uuid';
import { addCalendarDays } from '@/src/shared/dates/calendarDate';
import type { DiaryEntry, DiaryPhoto } from '@/src/shared/diary/diaryRecords';
import { createPhotoFileName, getPhotoUri } from '@/src/shared/diary/photoFiles';
import { getGestationalAge } from '@/src/shared/pregnancy/gestation';
import type { RecordSet } from '@/src/shared/records/recordTypes';
import type { FileSystem } from '@/src/shared/services/FileSystem';
import { buildSampleTimestamps, SAMPLE_DUE_DATE } from './sampleDates';
import { SAMPLE_ENTRIES, type SampleEntry } from './sampleEntries';
import { getSamplePhoto } from './samplePhotos';

export async function createSampleEntry(
  fileSystem: FileSystem,
  pregnancyId: string,
  [originalDate, title, body, scenes]: SampleEntry,
  dayOffset: number,
): Promise<{ entry: DiaryEntry; photos: DiaryPhoto[] }> {
  const date = addCalendarDays(originalDate, dayOffset);
  const entry: DiaryEntry = {
    id: createUuid(),
    pregnancyId,
    date,
    title,
    body,
    isExcludedFromBook: 0,
    ...buildSampleTimestamps(date),
  };
  const { week } = getGestationalAge(SAMPLE_DUE_DATE, originalDate);
  const images = await Promise.all(scenes.map((sceneName, order) => getSamplePhoto(sceneName, week, order)));
  const photos = images.map(({ bytes, ...fields }, order) => {
    const fileName = createPhotoFileName();
    fileSystem.writeFile(getPhotoUri(fileSystem, fileName), bytes);
    return { id: createUuid(), entryId: entry.id, fileName, order, sourceFingerprint: null, ...fields };
  });
  return { entry, photos };
}

/** Writes the photo files and returns their records. Each entry is repeated on `scale` consecutive days. */
export async function createSampleDiary(
  fileSystem: FileSystem,
  pregnancyId: string,
  scale: number,
): Promise<Pick<RecordSet, 'entries' | 'photos'>> {
  const results = await Promise.all(
    SAMPLE_ENTRIES.flatMap((sampleEntry) =>
      Array.from({ length: scale }, (_value, index) =>
        createSampleEntry(fileSystem, pregnancyId, sampleEntry, -index),
      ),
    ),
  );
  return { entries: results.map(({ entry }) => entry), photos: results.flatMap(({ photos }) => photos) };
}
