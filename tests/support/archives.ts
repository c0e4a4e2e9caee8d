import JSZip from 'jszip';
import { exportArchive } from '@/src/shared/backup/exportArchive';
import { restoreArchive } from '@/src/shared/backup/restoreArchive';
import { stageArchive } from '@/src/shared/backup/stageArchive';
import { getPhotoUri } from '@/src/shared/diary/photoFiles';
import { selectRecordSet } from '@/src/shared/records/recordSetRepository';
import {
  buildAppointment,
  buildDiaryEntry,
  buildDiaryPhoto,
  buildWeightRecord,
  PREGNANCY_ID,
} from './builders';
import { buildRecordSet } from './buildRecordSet';
import { createTestStorage } from './testStorage';

export const SPECIAL_CHARACTER_TEXT =
  '<3 & 👶 赤ちゃん ↳ ]]> "quoted"  twice\n\nשלום עולם\r\n\t\u0007\uFFFE<script>x</script>';
export const EXPORTED_AT = '2025-06-25T09:30:05.000Z';
export const PICKED_URI = 'file:///cache/picked';
export const REPLACE = { mode: 'replace', answers: {} };
export const MERGE = { mode: 'merge', answers: {} };

export const BOOK_REQUEST = {
  pregnancyId: PREGNANCY_ID,
  assets: { coverBytes: new TextEncoder().encode('cover'), fontBytes: new TextEncoder().encode('font') },
};

export function createTaskControl(overrides = {}) {
  return { signal: new AbortController().signal, onProgress: () => undefined, ...overrides };
}

/** Two entries, three photos, a weight, an appointment and a setting. */
export function buildFullRecordSet(overrides = {}) {
  const entries = [
    buildDiaryEntry({ date: '2025-03-14', title: 'First scan' }),
    buildDiaryEntry({ date: '2025-06-23', title: 'Kicks' }),
  ];
  return buildRecordSet({
    entries,
    photos: [
      buildDiaryPhoto({ entryId: entries[0].id, kind: 'ultrasound' }),
      buildDiaryPhoto({ entryId: entries[0].id, kind: 'belly', order: 1 }),
      buildDiaryPhoto({ entryId: entries[1].id }),
    ],
    weights: [buildWeightRecord({ value: 61.5 })],
    appointments: [buildAppointment({ time: '10:30' })],
    settings: { weightUnit: 'lb' },
    ...overrides,
  });
}

/** Returns a `BackupContext` whose storage holds `records`, or nothing. */
export async function createBackupContext(records) {
  return {
    ...(await createTestStorage(records)),
    clock: { getNow: () => new Date(EXPORTED_AT), getTimeZone: () => 'UTC', uses24HourClock: () => true },
  };
}

export async function exportBytes(context, type = 'fullBackup', pregnancyId = PREGNANCY_ID) {
  const file = await exportArchive(context, { ...BOOK_REQUEST, type, pregnancyId }, createTaskControl());
  return context.fileSystem.readFile(file.uri);
}

export async function createArchiveBytes(records, type = 'fullBackup') {
  return exportBytes(await createBackupContext(records), type, records.pregnancies.at(-1).id);
}

export function stageBytes(context, bytes, control = createTaskControl()) {
  context.fileSystem.files.set(PICKED_URI, bytes);
  return stageArchive(context, PICKED_URI, control);
}

export async function restoreBytes(context, bytes, choice = REPLACE) {
  await restoreArchive(context, await stageBytes(context, bytes), choice, createTaskControl());
}

/** Returns the stored records, with each photo's content in place of its file name, which a restore changes. */
export async function readSnapshot({ storage, fileSystem }) {
  const records = await storage.runOperation(selectRecordSet);
  const photos = records.photos.map(({ fileName, ...photo }) => ({
    ...photo,
    content: fileSystem.files.get(getPhotoUri(fileSystem, fileName))?.join(),
  }));
  return { ...records, photos };
}

export function listDocumentUris({ fileSystem }) {
  return [...fileSystem.files.keys()].filter((uri) => uri.startsWith(fileSystem.documentDirectoryUri));
}

/** Returns the archive's files as an object of bytes by name. */
export async function unzipBytes(bytes) {
  const { files } = await JSZip.loadAsync(bytes, { checkCRC32: true });
  return Object.fromEntries(
    await Promise.all(Object.values(files).map(async (file) => [file.name, await file.async('uint8array')])),
  );
}

export function zipFiles(files, options = {}) {
  const zip = new JSZip();
  for (const [name, content] of Object.entries(files)) zip.file(name, content);
  return zip.generateAsync({ type: 'uint8array', ...options });
}

export async function readEntryText(bytes, name) {
  return new TextDecoder().decode((await unzipBytes(bytes))[name]);
}

/** Returns a valid ZIP in which the text of the entry `name` is replaced by `editText(text)`. */
export async function editEntryText(bytes, name, editText) {
  return zipFiles({ ...(await unzipBytes(bytes)), [name]: editText(await readEntryText(bytes, name)) });
}

/** Like `editEntryText`, for a JSON entry that `mutate` changes in place. */
export function editEntryJson(bytes, name, mutate) {
  return editEntryText(bytes, name, (text) => {
    const value = JSON.parse(text);
    mutate(value);
    return JSON.stringify(value);
  });
}
