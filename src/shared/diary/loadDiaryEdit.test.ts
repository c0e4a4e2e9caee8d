import {
  createArchiveBytes,
  createBackupContext,
  MERGE,
  readSnapshot,
  REPLACE,
  restoreBytes,
} from '@/tests/support/archives';
import { buildDiaryEntry, buildDiaryPhoto, PREGNANCY_ID } from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import { createDiaryEditSession } from './DiaryEditSession';
import { loadDiaryEdit } from './loadDiaryEdit';
import { getPhotoUri } from './photoFiles';

const entry = buildDiaryEntry({ body: 'Stored' });
const photo = buildDiaryPhoto({ entryId: entry.id, kind: 'ultrasound' });
const records = buildRecordSet({ entries: [entry], photos: [photo] });
let context;

function loadEdit(request) {
  return context.storage.runOperation((database) =>
    loadDiaryEdit(database, { pregnancyId: PREGNANCY_ID, defaultDate: '2025-06-25', ...request }),
  );
}

async function openSession(request, changes = {}) {
  const edit = await loadEdit(request);
  const values = { ...edit.initialValues, ...changes };
  const form = { getValues: () => ({ ...values }), setPhotos: (photos) => (values.photos = photos) };
  return { values, session: createDiaryEditSession(context, edit, form) };
}

/** Leaves a draft with the text "Drafted" and one new belly photo. */
async function writeDraft(request) {
  const { session } = await openSession(request, { body: 'Drafted' });
  const image = { uri: 'file:///cache/resized.jpg', width: 4, height: 3 };
  context.fileSystem.writeFile(image.uri, new Uint8Array([7]));
  await context.storage.runOperation((database) => session.addPhoto(database, image, 'belly'));
}

/** Returns each entry's text with the types of those of its photos whose files exist. */
async function saveDraftAndReadDiary() {
  const { session, values } = await openSession({ entryId: entry.id });
  await context.storage.runOperation((database) => session.saveEntry(database, values));
  await context.storage.runOperation(session.cleanUpFiles);
  const { entries, photos } = await readSnapshot(context);
  return entries.map(({ id, body }) => [
    body,
    ...photos.filter(({ entryId, content }) => entryId === id && content).map(({ kind }) => kind),
  ]);
}

async function restoreRecords(changes, choice) {
  await restoreBytes(context, await createArchiveBytes({ ...records, ...changes }), choice);
}

beforeEach(async () => {
  context = await createBackupContext(records);
});

it('returns null for an id that names neither an entry nor a draft', async () => {
  expect(await loadEdit({ entryId: 'unknown' })).toBeNull();
});

it('starts a separate entry beside the draft of the same date', async () => {
  await writeDraft({ date: '2025-05-01' });

  expect((await loadEdit({ date: '2025-05-01' })).initialValues).toEqual({
    date: '2025-05-01',
    title: '',
    body: '',
    isExcludedFromBook: 0,
    photos: [],
  });
});

describe('saving a draft after a restore', () => {
  beforeEach(() => writeDraft({ entryId: entry.id }));

  it('recreates an entry that the restore removed', async () => {
    await restoreRecords({ entries: [], photos: [] }, REPLACE);

    expect(await saveDraftAndReadDiary()).toEqual([['Drafted', 'ultrasound', 'belly']]);
  });

  it('updates an entry that came back unchanged, and uses its restored file', async () => {
    context.fileSystem.deletePath(getPhotoUri(context.fileSystem, photo.fileName));
    await restoreRecords({}, REPLACE);

    expect(await saveDraftAndReadDiary()).toEqual([['Drafted', 'ultrasound', 'belly']]);
  });

  it('keeps both texts when the restore brought a newer one', async () => {
    await restoreRecords(
      { entries: [{ ...entry, body: 'Restored', updatedAt: '2025-06-20T08:00:00.000Z' }] },
      MERGE,
    );

    expect(await saveDraftAndReadDiary()).toEqual([
      ['Restored', 'ultrasound'],
      ['Drafted', 'belly'],
    ]);
  });

  it('keeps a photo that Merge added to the entry', async () => {
    await restoreRecords({ photos: [photo, buildDiaryPhoto({ entryId: entry.id, order: 1 })] }, MERGE);

    expect(await saveDraftAndReadDiary()).toEqual([
      ['Stored', 'ultrasound', 'other'],
      ['Drafted', 'belly'],
    ]);
  });
});
