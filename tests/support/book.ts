import { createFakePhotoServices, encodeFakeImage } from '@/dev/fakes/fakePhotoServices';
import { createFakeTransferServices } from '@/dev/fakes/fakeTransferServices';
import { getBookDesignFields } from '@/src/shared/bookDesign/bookDesignRecord';
import { getPhotoUri } from '@/src/shared/diary/photoFiles';
import { createBackupContext } from './archives';
import { buildDiaryEntry, buildDiaryPhoto, buildPregnancy, PREGNANCY_ID } from './builders';
import { buildRecordSet } from './buildRecordSet';

export function buildBookDesign(overrides = {}) {
  const { createdAt, updatedAt } = buildPregnancy();
  return { ...getBookDesignFields([], PREGNANCY_ID), createdAt, updatedAt, ...overrides };
}

/** One entry for each of `items`, which holds the entry's fields and the `kind` of its one photo. */
export function buildPhotoDiary(items, overrides = {}) {
  const entries = items.map(({ kind, ...fields }) => buildDiaryEntry(fields));
  const photos = entries.map(({ id }, index) =>
    buildDiaryPhoto({ entryId: id, kind: items[index].kind ?? 'other' }),
  );
  return buildRecordSet({ entries, photos, ...overrides });
}

/** Makes the files of `photos` decodable by the fake resizer, with each photo's id as its `subject`. */
export function writeDecodablePhotos({ fileSystem }, photos) {
  for (const photo of photos) {
    const bytes = encodeFakeImage({ width: photo.width, height: photo.height, subject: photo.id });
    fileSystem.writeFile(getPhotoUri(fileSystem, photo.fileName), bytes);
  }
}

/** Makes each scaled photo count as `byteCount` bytes. */
export function mockScaledPhotoSize({ fileSystem }, byteCount) {
  const { getFileSize } = fileSystem;
  fileSystem.getFileSize = (uri) => (uri.includes('/sources/') ? byteCount : getFileSize(uri));
}

/** Returns a context for both exports, whose storage holds `records`. */
export async function createPdfContext(records) {
  const context = await createBackupContext(records);
  const { fileSystem } = context;
  writeDecodablePhotos(context, records.photos);
  return { ...context, ...createFakePhotoServices(fileSystem), ...createFakeTransferServices(fileSystem) };
}

/** Returns the fake image of each photo that reached the printer. */
export function listPrintedImages({ printJobs }) {
  return printJobs
    .flatMap(({ html }) => html.match(/(?<=image\/jpeg;base64,)[^"]+/g).slice(1))
    .map((base64) => JSON.parse(atob(base64).slice(0, -2)));
}
