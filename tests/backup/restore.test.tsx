import { screen, waitFor } from '@testing-library/react-native';
import { DATABASE_NAME, runWithDatabase } from '@/src/shared/database/databaseFiles';
import { EMPTY_RECORD_SET } from '@/src/shared/records/recordTypes';
import {
  buildFullRecordSet,
  createArchiveBytes,
  editEntryJson,
  readSnapshot,
} from '@/tests/support/archives';
import {
  chooseFile,
  chooseFileFromSettings,
  confirmDeleteAll,
  findHeading,
  listFileUris,
  openSettingsRow,
  pauseFileSystem,
} from '@/tests/support/backupFlows';
import { buildDiaryEntry, buildPregnancy, PREGNANCY_ID } from '@/tests/support/builders';
import { assignPregnancyId } from '@/tests/support/buildRecordSet';
import {
  failOperations,
  pressButton,
  pressControl,
  readStoredRecords,
  renderApp,
} from '@/tests/support/renderApp';

function readStorageState(services) {
  const runOperation = (operation) => runWithDatabase(services.sqlite, DATABASE_NAME, operation);
  return readSnapshot({ ...services, storage: { runOperation } });
}

async function restoreFromSetup(services, bytes) {
  await pressButton('Restore from a backup');
  await chooseFile(services, bytes);
  await pressButton('Restore');
  await pressButton('Done');
  await findHeading('Today');
}

it('three entries return from an EPUB with their photos', async () => {
  const records = buildFullRecordSet();
  records.entries.push(buildDiaryEntry());
  const services = await renderApp({ records });
  const { entries, photos } = await readStorageState(services);
  await openSettingsRow(/^Your book/);
  await pressButton('E-book (EPUB)');
  await pressButton('Done');
  await pressButton('Back');
  await confirmDeleteAll();

  await restoreFromSetup(services, [...services.sharedFiles.values()][0]);

  expect(entries).toHaveLength(3);
  expect(await readStorageState(services)).toMatchObject({ entries, photos });
});

it('a renamed text file is rejected and changes nothing', async () => {
  const records = buildFullRecordSet();

  const services = await chooseFileFromSettings(new TextEncoder().encode('A shopping list'), records);

  expect(await findHeading('This file is not a backup from the app')).toBeOnTheScreen();
  expect(await readStoredRecords(services)).toEqual(records);
});

it('everything returns from a full backup', async () => {
  const services = await renderApp({ records: buildFullRecordSet() });
  const expectedSnapshot = await readStorageState(services);
  await openSettingsRow(/^Full backup/);
  await pressButton('Save to Files');
  await pressButton('Done');
  await confirmDeleteAll();

  await restoreFromSetup(services, [...services.savedFiles.values()][0]);

  expect(await readStorageState(services)).toMatchObject(expectedSnapshot);
});

it('opens a backup from Setup years later', async () => {
  const services = await renderApp({ today: '2031-01-01', records: EMPTY_RECORD_SET });

  await restoreFromSetup(services, await createArchiveBytes(buildFullRecordSet()));

  expect((await readStoredRecords(services)).pregnancies[0].dueDate).toBe('2025-10-10');
});

it('names the cause of a rejection', async () => {
  await chooseFileFromSettings((await createArchiveBytes(buildFullRecordSet())).slice(0, 500));

  expect(await screen.findByText(/^It is damaged or incomplete/)).toBeOnTheScreen();
});

it('asks for an update for a newer version', async () => {
  const bytes = await createArchiveBytes(buildFullRecordSet());

  await chooseFileFromSettings(await editEntryJson(bytes, 'manifest.json', (json) => (json.version = 3)));

  expect(await findHeading('Please update Tenmoon')).toBeOnTheScreen();
});

it('has its own message for too little space', async () => {
  const services = await renderApp();
  services.disk.availableByteCount = 1e6;
  failOperations(services, /^writeFile .*restore-staging/);
  await openSettingsRow(/^Restore from a file/);

  await chooseFile(services, await createArchiveBytes(buildFullRecordSet()));

  expect(await findHeading('Not enough space')).toBeOnTheScreen();
});

describe('the preview', () => {
  it('shows the counts and the loss', async () => {
    const pregnancy = buildPregnancy({ outcome: 'ended', endDate: '2025-06-24' });

    await chooseFileFromSettings(await createArchiveBytes(buildFullRecordSet({ pregnancy })));

    expect(await screen.findByText('Made Jun 25, 2025 · ended Jun 24, 2025')).toBeOnTheScreen();
    for (const name of ['2 entries', '3 photos']) {
      expect(screen.getByLabelText(name)).toBeOnTheScreen();
    }
  });

  it('says what Replace all would lose', async () => {
    await chooseFileFromSettings(await createArchiveBytes(buildFullRecordSet()));

    const expectedText = 'Deletes 2 entries, 3 photos, 1 weight and 1 appointment from this phone.';
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('says that an EPUB replaces only the diary', async () => {
    await chooseFileFromSettings(await createArchiveBytes(buildFullRecordSet(), 'epub'));

    expect(
      await screen.findByText(/^Replaces only the diary.*Deletes 2 entries and 3 photos/),
    ).toBeOnTheScreen();
  });

  it('says that an EPUB keeps the entries that are left out of the book', async () => {
    const records = buildFullRecordSet();
    records.entries[0].isExcludedFromBook = 1;

    await chooseFileFromSettings(await createArchiveBytes(records, 'epub'), records);

    expect(
      await screen.findByText(
        /Nothing on this phone is lost. Entries that you left out of the book stay too.$/,
      ),
    ).toBeOnTheScreen();
  });

  it('counts the records beyond the diary in one line', async () => {
    await chooseFileFromSettings(await createArchiveBytes(buildFullRecordSet()));

    expect(await screen.findByText('With 1 weight and 1 appointment.')).toBeOnTheScreen();
  });

  it('leaves no temporary file after Cancel', async () => {
    const services = await chooseFileFromSettings(await createArchiveBytes(buildFullRecordSet()));
    await findHeading('Restore this backup?');

    await pressButton('Cancel');

    await waitFor(() => expect(listFileUris(services)).toHaveLength(3));
  });
});

it('replaces records only after a second confirmation', async () => {
  const [localRecords, backupRecords] = [buildFullRecordSet(), buildFullRecordSet()];
  const services = await chooseFileFromSettings(await createArchiveBytes(backupRecords), localRecords);
  await pressButton('Replace all');
  expect(await readStoredRecords(services)).toEqual(localRecords);

  await pressButton('Replace');

  await findHeading('Restore complete');
  expect((await readStoredRecords(services)).entries).toEqual(backupRecords.entries);
});

describe('Merge with another pregnancy id', () => {
  async function chooseBackupOf(fields, localFields = {}) {
    const records = assignPregnancyId(buildFullRecordSet({ pregnancy: buildPregnancy(fields) }), 'other');
    return chooseFileFromSettings(
      await createArchiveBytes(records),
      buildFullRecordSet({ pregnancy: buildPregnancy(localFields) }),
    );
  }

  async function mergeAndReadPregnancies(services) {
    await pressButton('Merge');
    await findHeading('Restore complete');
    return (await readStoredRecords(services)).pregnancies;
  }

  it('keeps the due date that the user chooses', async () => {
    const services = await chooseBackupOf({ dueDate: '2025-10-20' });

    await pressControl('radio', 'Oct 20, 2025');

    expect(await mergeAndReadPregnancies(services)).toMatchObject([{ dueDate: '2025-10-20' }]);
  });

  it('adds the pregnancy beside the local one if the user calls it another', async () => {
    const services = await chooseBackupOf({ dueDate: '2025-10-20' });

    await pressControl('radio', 'Another');

    expect(await mergeAndReadPregnancies(services)).toMatchObject([{ id: PREGNANCY_ID }, { id: 'other' }]);
  });

  it('keeps a loss after one tap', async () => {
    const services = await chooseBackupOf(
      { updatedAt: '2025-06-25T08:00:00.000Z' },
      { outcome: 'ended', endDate: '2025-06-20' },
    );

    expect(await mergeAndReadPregnancies(services)).toMatchObject([{ outcome: 'ended' }]);
  });
});

it('changes nothing after Cancel while restoring', async () => {
  const records = buildFullRecordSet();
  const services = await chooseFileFromSettings(await createArchiveBytes(buildFullRecordSet()), records);
  await findHeading('Restore this backup?');
  const resume = pauseFileSystem(services, 'moveFile');
  await pressButton('Merge');
  await screen.findByRole('progressbar', { name: 'Restoring' });

  await pressButton('Cancel');
  resume();

  await findHeading('Get your records back');
  expect(await readStoredRecords(services)).toEqual(records);
});
