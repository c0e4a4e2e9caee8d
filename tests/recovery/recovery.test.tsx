import { screen, waitFor } from '@testing-library/react-native';
import { encodeFakeImage } from '@/dev/fakes/fakePhotoServices';
import { DATABASE_NAME, runWithDatabase } from '@/src/shared/database/databaseFiles';
import { getPhotoUri } from '@/src/shared/diary/photoFiles';
import { buildFullRecordSet, createArchiveBytes } from '@/tests/support/archives';
import { chooseFile, findHeading } from '@/tests/support/backupFlows';
import { listPhotoFileNames } from '@/tests/support/diary';
import {
  createSeededServices,
  launchApp,
  mountApp,
  openTab,
  pickValue,
  pressButton,
  readStoredRecords,
} from '@/tests/support/renderApp';
import { relaunchStorage } from '@/tests/support/testStorage';

const records = buildFullRecordSet();

async function launchWithDatabase(changeBytes) {
  const services = await createSeededServices({ records });
  const bytes = changeBytes(services.sqlite.exportDatabase(DATABASE_NAME));
  services.sqlite.simulateProcessKill();
  if (bytes) services.sqlite.importDatabase(DATABASE_NAME, bytes);
  else await services.sqlite.deleteDatabase(DATABASE_NAME);
  await launchApp(services);
  return services;
}

async function launchAfterSql(source) {
  const services = await createSeededServices({ records });
  await runWithDatabase(services.sqlite, DATABASE_NAME, (database) => database.executeScript(source));
  await launchApp(services);
  return services;
}

async function completeSetup() {
  await pickValue(/^Due date/, '2025-10-10');
  await pressButton('Save');
}

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['missing', () => null],
  ['empty', () => new Uint8Array()],
])('with the database %s', (_, changeBytes) => {
  it('says on Setup that photos were found', async () => {
    await launchWithDatabase(changeBytes);

    expect(await screen.findByText('3 photos were found')).toBeOnTheScreen();
  });

  it('deletes no photo at a later launch', async () => {
    const services = await launchWithDatabase(changeBytes);
    await completeSetup();
    await findHeading('Today');

    await relaunchStorage(services);

    expect(listPhotoFileNames(services)).toHaveLength(3);
  });
});

describe('found photos', () => {
  let services;

  beforeEach(async () => {
    services = await launchWithDatabase(() => null);
  });

  it('become entries of the day on which they were saved', async () => {
    for (const { fileName } of records.photos) {
      const uri = getPhotoUri(services.fileSystem, fileName);
      services.fileSystem.writeFile(uri, encodeFakeImage({ width: 1600, height: 1200 }));
      services.fileSystem.modificationTimes.set(uri, Date.parse('2025-03-14T10:00:00Z'));
    }
    await completeSetup();
    await pressButton(/^3 photos were found/);

    await pressButton('Keep them as diary entries');

    await findHeading('Back in your diary');
    expect(await readStoredRecords(services)).toMatchObject({
      entries: [{ date: '2025-03-14' }],
      photos: { length: 3 },
    });
  });

  it('stay found if they cannot be decoded', async () => {
    await completeSetup();
    await pressButton(/^3 photos were found/);

    await pressButton('Keep them as diary entries');

    await screen.findByText(/^These photos are damaged/);
    expect(await findHeading('3 photos were found')).toBeOnTheScreen();
  });

  it('are offered after a restore only if the backup lacks them', async () => {
    await pressButton('Restore from a backup');
    await chooseFile(services, await createArchiveBytes({ ...records, photos: records.photos.slice(1) }));

    await pressButton('Restore');
    await pressButton('Done');

    expect(await screen.findByText('1 photo was found')).toBeOnTheScreen();
  });

  it('are deleted after a confirmation', async () => {
    await completeSetup();
    await pressButton(/^3 photos were found/);

    await pressButton('Delete them');
    await pressButton('Delete');

    await waitFor(() => expect(listPhotoFileNames(services)).toEqual([]));
  });
});

describe('with a damaged header', () => {
  const damageHeader = (bytes) => bytes.fill(0, 0, 16);

  it('starts over with the photos', async () => {
    await launchWithDatabase(damageHeader);

    await pressButton(/^Start over/);
    await pressButton('Start over');

    expect(await screen.findByText('3 photos were found')).toBeOnTheScreen();
  });

  it('restores a backup', async () => {
    const services = await launchWithDatabase(damageHeader);

    await pressButton(/^Restore a backup/);
    await chooseFile(services, await createArchiveBytes(records));
    await pressButton('Restore');
    await pressButton('Done');

    expect(await screen.findByText('107 days to go')).toBeOnTheScreen();
  });

  it('reaches Setup when the user leaves Restore', async () => {
    await launchWithDatabase(damageHeader);

    await pressButton(/^Restore a backup/);
    await pressButton('Back');

    expect(await findHeading('Tenmoon')).toBeOnTheScreen();
  });
});

it.each([
  ['a version that no update knows', 'PRAGMA user_version = 99'],
  ['a setting that is not JSON', "UPDATE settings SET value = '{'"],
])('keeps the records of a database with %s', async (_, source) => {
  await launchAfterSql(source);

  await pressButton('That doesn’t help');
  await pressButton(/^Keep what can be read/);

  await findHeading('Today');
  expect(screen.getByText('Kept 2 entries, 3 photos, 1 weight and 1 appointment.')).toBeOnTheScreen();
});

it('leaves a render error that repeats', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await launchAfterSql("UPDATE pregnancy SET dueDate = 'invalid'");
  await pressButton('Continue');

  await pressButton('That doesn’t help');
  await pressButton(/^Start over/);
  await pressButton('Start over');

  expect(await screen.findByText('3 photos were found')).toBeOnTheScreen();
});

it('keeps its one connection when the root is mounted again', async () => {
  const services = await createSeededServices({ records });
  const runtime = await launchApp(services);
  const openDatabase = jest.spyOn(services.sqlite, 'openDatabase');

  screen.unmount();
  await mountApp(runtime);
  await openTab('Diary');

  await screen.findByText('First scan');
  expect(openDatabase).not.toHaveBeenCalled();
});

it('keeps the records of a pregnancy whose own row is lost, and asks for its due date', async () => {
  const services = await launchAfterSql("UPDATE pregnancy SET basis = 'damaged'; PRAGMA user_version = 99");
  await pressButton('That doesn’t help');

  await pressButton(/^Keep what can be read/);

  await findHeading('Due date');
  expect((await readStoredRecords(services)).entries).toEqual(records.entries);
});
