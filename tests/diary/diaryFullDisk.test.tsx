import { screen, waitFor } from '@testing-library/react-native';
import { createDiskFullError } from '@/dev/fakes/FakeDisk';
import {
  buildDiary,
  buildImage,
  listCacheUris,
  listPhotoFileNames,
  openEditor,
  pickImages,
  renderDiary,
  renderNewEntry,
  saveEntry,
} from '@/tests/support/diary';
import { failOperations, pressButton, readStoredRecords, typeText } from '@/tests/support/renderApp';

/** A test of each group shows that the operation succeeds once this many writes are allowed. */
const IMPORT_WRITE_COUNT = 7;
const SAVE_WRITE_COUNT = 5;

/** The writes before this index come before the camera has stored its photo. */
const FIRST_RESIZE_WRITE_INDEX = 3;

function listIndexes(count) {
  return [...Array(count).keys()];
}

/** Lets `allowedWriteCount` writes succeed and fails every later one. */
function fillDiskAfter({ disk }, allowedWriteCount) {
  let writeCount = 0;
  disk.beforeOperation = ({ isWrite }) => {
    if (isWrite && ++writeCount > allowedWriteCount) throw createDiskFullError();
  };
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

describe('adding a camera photo', () => {
  let services;

  async function takePhotoWithWrites(allowedWriteCount) {
    fillDiskAfter(services, allowedWriteCount);
    await pickImages(services, 'Camera', buildImage());
    freeDisk(services);
  }

  beforeEach(async () => {
    services = await renderNewEntry();
    await typeText('Text', 'A few words');
  });

  it('succeeds with every write allowed', async () => {
    await takePhotoWithWrites(IMPORT_WRITE_COUNT);

    expect(screen.getByText('1 of 6')).toBeOnTheScreen();
  });

  describe.each(listIndexes(IMPORT_WRITE_COUNT))('when the disk fills at write %i', (index) => {
    beforeEach(() => takePhotoWithWrites(index));

    it('reports the failure', () => {
      expect(screen.getByText(/^The photo couldn’t be saved. Your phone is out of space/)).toBeOnTheScreen();
    });

    it('saves the text, with the photo if the camera had stored it', async () => {
      await saveEntry();

      expect(await readStoredRecords(services)).toMatchObject({
        entries: [{ body: 'A few words' }],
        photos: { length: index < FIRST_RESIZE_WRITE_INDEX ? 0 : 1 },
      });
      await expectFilesToMatchRows(services);
    });
  });

  it('adds it on a retry after space is freed', async () => {
    await takePhotoWithWrites(FIRST_RESIZE_WRITE_INDEX);

    await pressButton('Try again');

    expect(await screen.findByText('1 of 6')).toBeOnTheScreen();
  });

  it('keeps the original when the encoder leaves a truncated file', async () => {
    const { writeFile } = services.fileSystem;
    services.fileSystem.writeFile = (uri, bytes) =>
      writeFile(uri, uri.includes('Manipulator') ? bytes.slice(0, 9) : bytes);

    await pickImages(services, 'Camera', buildImage());

    expect(listCacheUris(services)).toContainEqual(expect.stringContaining('ImagePicker'));
  });

  describe('that fails again at Save', () => {
    beforeEach(async () => {
      failOperations(services, /^moveFile/);
      await pickImages(services, 'Camera', buildImage());
      await pressButton('Save');
    });

    it('keeps its only copy if the user keeps editing', async () => {
      await pressButton('Keep editing');

      expect(listCacheUris(services)).toContainEqual(expect.stringContaining('ImagePicker'));
    });

    it('saves the entry without it if the user agrees', async () => {
      await pressButton('Save without it');

      await waitFor(async () => expect((await readStoredRecords(services)).entries).toHaveLength(1));
    });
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
    await typeText('Text', 'A few words');
  });

  it('succeeds with every write allowed', async () => {
    fillDiskAfter(services, SAVE_WRITE_COUNT);

    await saveEntry();

    expect((await readStoredRecords(services)).entries).toMatchObject([{ body: 'A few words' }]);
  });

  describe.each(listIndexes(SAVE_WRITE_COUNT))('when the disk fills at write %i', (index) => {
    beforeEach(async () => {
      fillDiskAfter(services, index);
      await pressButton('Save');
      await screen.findByText(/^This couldn’t be saved/);
      freeDisk(services);
    });

    it('leaves the stored entry and every file as they were', async () => {
      const { entries, photos } = await readStoredRecords(services);

      expect([entries, photos, listPhotoFileNames(services).length]).toEqual([
        records.entries,
        records.photos,
        3,
      ]);
    });

    it('stores the whole edit on a retry', async () => {
      await saveEntry();

      expect(await readStoredRecords(services)).toMatchObject({
        entries: [{ body: 'A few words' }],
        photos: [{ kind: 'ultrasound' }, { kind: 'other' }],
      });
      await expectFilesToMatchRows(services);
    });
  });
});

it.each([
  ['the draft cannot be written', /INSERT/, () => typeText('Text', 'A few words')],
  ['a camera photo is not stored', /^moveFile/, (services) => pickImages(services, 'Camera', buildImage())],
])('does not offer to keep the draft when %s', async (_cause, failurePattern, editEntry) => {
  const services = await renderNewEntry();
  await typeText('Title', 'Kicks');
  failOperations(services, failurePattern);
  await editEntry(services);

  await pressButton('Close');

  expect(await screen.findByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
});

it('warns when the draft cannot be written', async () => {
  const services = await renderNewEntry();
  fillDiskAfter(services, 0);

  await typeText('Text', 'A few words');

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
