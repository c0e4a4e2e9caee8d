import { getPhotoUri } from '@/src/shared/diary/photoFiles';
import { InsufficientSpaceError } from '@/src/shared/errors/failureCause';
import { mapRecordTypes } from '@/src/shared/records/recordTypes';
import { TaskCanceledError } from '@/src/shared/tasks/taskControl';
import {
  BOOK_REQUEST,
  buildFullRecordSet,
  createArchiveBytes,
  createBackupContext,
  createTaskControl,
  EXPORTED_AT,
  readEntryText,
  unzipBytes,
} from '@/tests/support/archives';
import { buildDiaryEntry, buildDiaryPhoto } from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import { exportArchive } from './exportArchive';

function listCacheUris({ fileSystem }) {
  return [...fileSystem.files.keys()].filter((uri) => uri.startsWith(fileSystem.cacheDirectoryUri));
}

function buildRecordsWithPhotos(photoCount) {
  const entries = Array.from({ length: photoCount }, () => buildDiaryEntry());
  return buildRecordSet({ entries, photos: entries.map(({ id }) => buildDiaryPhoto({ entryId: id })) });
}

it('holds a manifest, the data and each photo', async () => {
  const records = buildFullRecordSet();

  const files = await unzipBytes(await createArchiveBytes(records));

  expect(Object.keys(files)).toEqual([
    'manifest.json',
    'data.json',
    ...records.photos.map((photo) => `photos/${photo.fileName}`),
  ]);
});

it('writes the format, version, time and counts to the manifest', async () => {
  const bytes = await createArchiveBytes(buildFullRecordSet());

  expect(JSON.parse(await readEntryText(bytes, 'manifest.json'))).toEqual({
    format: 'pregcal-backup',
    version: 2,
    exportedAt: EXPORTED_AT,
    counts: {
      ...mapRecordTypes(() => 0),
      pregnancies: 1,
      entries: 2,
      photos: 3,
      weights: 1,
      appointments: 1,
    },
  });
});

it('leaves device state out of the data', async () => {
  const settings = { heightCm: 165, lastBackupAt: EXPORTED_AT, calendarScrollAnchor: '2025-06-01' };

  const bytes = await createArchiveBytes(buildRecordSet({ settings }));

  expect(JSON.parse(await readEntryText(bytes, 'data.json')).settings).toEqual({ heightCm: 165 });
});

it.each([
  ['fullBackup', 'Tenmoon-backup-2025-06-24-233005.pregbackup'],
  ['epub', 'Tenmoon-diary-2025-06-24.epub'],
])('names a %s by the local date', async (type, expectedName) => {
  const context = await createBackupContext(buildFullRecordSet());
  context.clock.getTimeZone = () => 'Pacific/Honolulu';

  const file = await exportArchive(context, { ...BOOK_REQUEST, type }, createTaskControl());

  expect(file.fileName).toBe(expectedName);
});

it('leaves out a photo whose file is missing, with its row and count', async () => {
  const records = buildFullRecordSet();
  const context = await createBackupContext(records);
  context.fileSystem.deletePath(getPhotoUri(context.fileSystem, records.photos[0].fileName));

  const file = await exportArchive(context, { type: 'fullBackup' }, createTaskControl());

  const bytes = await context.fileSystem.readFile(file.uri);
  expect(file.missingPhotoCount).toBe(1);
  expect(JSON.parse(await readEntryText(bytes, 'manifest.json')).counts.photos).toBe(2);
  expect(JSON.parse(await readEntryText(bytes, 'data.json')).photos).toEqual(records.photos.slice(1));
});

it.each([
  ['maxPhotoByteCount', 1, 20_000_001],
  ['maxFileByteCount', 100, 20_000_000],
  ['maxEntryCount', 19_999, 1],
])('refuses to write a file that restore would reject as %s', async (reason, photoCount, photoByteCount) => {
  const context = await createBackupContext();
  context.storage.runOperation = async () => buildRecordsWithPhotos(photoCount);
  context.fileSystem.getFileSize = () => photoByteCount;

  await expect(exportArchive(context, { type: 'fullBackup' }, createTaskControl())).rejects.toMatchObject({
    reason,
  });
});

it('refuses to write more than 64 MB of JSON', async () => {
  const context = await createBackupContext(buildRecordSet());
  const records = buildRecordSet({ entries: [buildDiaryEntry({ body: 'a'.repeat(64e6) })] });
  context.storage.runOperation = async () => records;

  const result = exportArchive(context, { type: 'fullBackup' }, createTaskControl());

  await expect(result).rejects.toMatchObject({ reason: 'maxTextByteCount' });
});

it('writes although the reported free space is too little', async () => {
  const context = await createBackupContext(buildFullRecordSet());
  context.fileSystem.getAvailableByteCount = () => 0;

  await expect(
    exportArchive(context, { ...BOOK_REQUEST, type: 'epub' }, createTaskControl()),
  ).resolves.toMatchObject({
    missingPhotoCount: 0,
  });
});

it('names the missing space after a write fails', async () => {
  const context = await createBackupContext(buildFullRecordSet());
  context.disk.availableByteCount = 10;

  await expect(
    exportArchive(context, { ...BOOK_REQUEST, type: 'epub' }, createTaskControl()),
  ).rejects.toThrow(InsufficientSpaceError);
});

it('refuses to write more records than restore reads', async () => {
  const context = await createBackupContext();
  const records = buildRecordSet({ weights: Array(100_000).fill({}) });
  context.storage.runOperation = async () => records;

  await expect(exportArchive(context, { type: 'fullBackup' }, createTaskControl())).rejects.toMatchObject({
    reason: 'maxContainerCount',
  });
});

it('reports rising progress up to 1', async () => {
  const fractions = [];
  const control = createTaskControl({ onProgress: (fraction) => fractions.push(fraction) });

  await exportArchive(await createBackupContext(buildFullRecordSet()), { type: 'fullBackup' }, control);

  expect(fractions).toEqual([...new Set(fractions)].sort());
  expect([fractions.length, fractions[0], fractions.at(-1)]).toEqual([6, 0, 1]);
});

it('deletes the partial file after a cancel', async () => {
  const context = await createBackupContext(buildFullRecordSet());
  const controller = new AbortController();
  const control = { signal: controller.signal, onProgress: (fraction) => fraction > 0 && controller.abort() };

  await expect(exportArchive(context, { type: 'fullBackup' }, control)).rejects.toThrow(TaskCanceledError);

  expect(listCacheUris(context)).toEqual([]);
});

it.each(['readFile', 'appendBytes'])('deletes the partial file after %s fails', async (method) => {
  const context = await createBackupContext(buildFullRecordSet());
  context.disk.beforeOperation = ({ description }) => {
    if (description.startsWith(method)) throw new Error('injected failure');
  };

  await expect(exportArchive(context, { type: 'fullBackup' }, createTaskControl())).rejects.toThrow(
    'injected failure',
  );

  expect(listCacheUris(context)).toEqual([]);
});

it('holds one photo in memory at a time', async () => {
  const context = await createBackupContext(buildRecordsWithPhotos(3));
  let unwrittenCount = 0;
  let maxUnwrittenCount = 0;
  context.disk.beforeOperation = ({ description }) => {
    unwrittenCount = description.startsWith('readFile') ? unwrittenCount + 1 : 0;
    maxUnwrittenCount = Math.max(maxUnwrittenCount, unwrittenCount);
  };

  await exportArchive(context, { type: 'fullBackup' }, createTaskControl());

  expect(maxUnwrittenCount).toBe(1);
});
