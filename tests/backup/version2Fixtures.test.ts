/** Every later version of the app must open these files. Never regenerate them. */
import { selectRecordSet } from '@/src/shared/records/recordSetRepository';
import { RECORD_KEYS } from '@/src/shared/records/recordTypes';
import expectedRecords from '@/tests/fixtures/version2/records.json';
import { openDatabaseFixture, readFixture, restoreFixture } from '@/tests/support/fixtures';

const content = readFixture(2, 'photo.jpg').join();
const photos = expectedRecords.photos.map(({ fileName: _fileName, ...photo }) => ({ ...photo, content }));

it('holds every record type', () => {
  expect(RECORD_KEYS.filter((key) => !expectedRecords[key]?.length)).toEqual([]);
});

it('opens the whole database', async () => {
  const { storage } = await openDatabaseFixture(2);

  expect(await storage.runOperation(selectRecordSet)).toEqual(expectedRecords);
});

it('restores the whole backup', async () => {
  expect(await restoreFixture(2, 'backup.pregbackup')).toEqual({
    ...expectedRecords,
    photos,
    settings: { ...expectedRecords.settings, lastBackupAt: '2025-10-06T09:30:05.000Z' },
  });
});

it('restores the whole EPUB', async () => {
  const { id, dueDate, outcome, endDate, activeBabies } = expectedRecords.pregnancies[1];
  const entries = expectedRecords.entries.filter(
    (entry) => entry.pregnancyId === id && !entry.isExcludedFromBook,
  );

  expect(await restoreFixture(2, 'diary.epub')).toMatchObject({
    pregnancies: [{ id, dueDate, outcome, endDate, activeBabies }],
    babies: expectedRecords.babies,
    entries,
    photos: photos.filter(({ entryId }) => entries.some((entry) => entry.id === entryId)),
  });
});
