import { screen, waitFor } from '@testing-library/react-native';
import { createDiskFullError } from '@/dev/fakes/FakeDisk';
import {
  buildDiary,
  buildImage,
  listCacheUris,
  listPhotoFileNames,
  openEditor,
  pickImages,
  readStoredImages,
  renderDiary,
  renderNewEntry,
  saveEntry,
} from './support/diary';
import { pressButton, readStoredRecords, typeText } from './support/renderApp';

const IMPORT_WRITES = [
  /^sql INSERT INTO diary_draft/,
  /^createDirectory .*ImagePicker/,
  /^writeFile .*ImagePicker/,
  /^createDirectory .*ImageManipulator/,
  /^writeFile .*ImageManipulator/,
  /^moveFile .*photos/,
  /^sql INSERT INTO diary_draft/,
];

const SAVE_WRITES = [
  /^sql INSERT INTO diary_entry/,
  /^sql DELETE FROM diary_photo/,
  /^sql INSERT INTO diary_photo/,
  /^sql DELETE FROM diary_draft/,
  /^sql COMMIT/,
];

/** Lets `allowedWriteCount` writes succeed and fails every later one. Returns the growing list of attempted writes. */
function fillDiskAfter({ disk }, allowedWriteCount) {
  const descriptions = [];
  disk.beforeOperation = ({ description, isWrite }) => {
    if (isWrite && descriptions.push(description) > allowedWriteCount) throw createDiskFullError();
  };
  return descriptions;
}

function freeDisk(services) {
  fillDiskAfter(services, Infinity);
}

async function expectFilesToMatchRows(services) {
  const { photos } = await readStoredRecords(services);
  await waitFor(() =>
    expect(listPhotoFileNames(services)).toEqual(photos.map(({ fileName }) => fileName).sort()),
  );
  expect(listCacheUris(services)).toEqual([]);
}

describe('adding a photo', () => {
  let services;

  beforeEach(async () => {
    services = await renderNewEntry();
    await typeText('Text', 'Her words');
  });

  it('makes the writes that the full-disk cases cover', async () => {
    const writes = fillDiskAfter(services, Infinity);

    await pickImages(services, 'Camera', buildImage());

    // The last write unpins the draft, which by then holds the photo.
    expect(writes.slice(0, -1)).toEqual(IMPORT_WRITES.map((pattern) => expect.stringMatching(pattern)));
  });

  it.each([...IMPORT_WRITES.entries()])(
    'keeps the entry when the disk fills at write %i, %s',
    async (index) => {
      fillDiskAfter(services, index);

      await pickImages(services, 'Camera', buildImage());

      expect(screen.getByText(/^The photo couldn’t be saved/)).toBeOnTheScreen();
      freeDisk(services);
      await saveEntry();
      expect(await readStoredRecords(services)).toMatchObject({
        entries: [{ body: 'Her words' }],
        photos: [],
      });
      await expectFilesToMatchRows(services);
    },
  );

  it('adds a camera photo on a retry after space is freed', async () => {
    fillDiskAfter(services, 4);
    await pickImages(services, 'Camera', buildImage());
    freeDisk(services);

    await pressButton('Try again');
    await screen.findByText('1 of 6');
    await saveEntry();

    expect(await readStoredImages(services)).toMatchObject([{ subject: 'a scan' }]);
  });
});

describe('saving', () => {
  const records = buildDiary({ title: 'Scan', kinds: ['ultrasound', 'belly'] });
  let services;

  beforeEach(async () => {
    services = await renderDiary(records);
    await openEditor('Scan');
    await pressButton('Remove photo 2');
    await pickImages(services, 'Camera', buildImage());
    await typeText('Text', 'Her words');
  });

  it('makes the writes that the full-disk cases cover', async () => {
    const writes = fillDiskAfter(services, Infinity);

    await saveEntry();

    expect(writes).toEqual(SAVE_WRITES.map((pattern) => expect.stringMatching(pattern)));
  });

  it.each([...SAVE_WRITES.entries()])('loses nothing when the disk fills at write %i, %s', async (index) => {
    fillDiskAfter(services, index);

    await pressButton('Save');

    expect(await screen.findByText(/^This couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Text')).toHaveDisplayValue('Her words');
    expect(await readStoredRecords(services)).toEqual(records);
    expect(listPhotoFileNames(services)).toHaveLength(3);

    freeDisk(services);
    await saveEntry();
    expect(await readStoredRecords(services)).toMatchObject({
      entries: [{ body: 'Her words' }],
      photos: [{ kind: 'ultrasound' }, { kind: 'other' }],
    });
    await expectFilesToMatchRows(services);
  });
});

it('warns when the draft cannot be written', async () => {
  const services = await renderNewEntry();
  fillDiskAfter(services, 0);

  await typeText('Text', 'Her words');

  expect(await screen.findByText(/^Your draft isn’t being kept/)).toBeOnTheScreen();
});

it('keeps the entry and its files when deleting fails', async () => {
  const records = buildDiary({ title: 'Scan', kinds: ['ultrasound'] });
  const services = await renderDiary(records);
  await openEditor('Scan');
  fillDiskAfter(services, 1);

  await pressButton('Delete entry');
  await pressButton('Delete');

  expect(await screen.findByText(/^The entry couldn’t be deleted/)).toBeOnTheScreen();
  expect(await readStoredRecords(services)).toEqual(records);
  await expectFilesToMatchRows(services);
});
