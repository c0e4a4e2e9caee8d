import { screen } from '@testing-library/react-native';
import { EMPTY_RECORD_SET } from '@/src/shared/records/recordTypes';
import { buildFullRecordSet, createArchiveBytes, EXPORTED_AT } from '@/tests/support/archives';
import { chooseFile, chooseFileFromSettings, findHeading } from '@/tests/support/backupFlows';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import { pressButton, readStoredRecords, renderApp, swipeBack } from '@/tests/support/renderApp';

const records = buildFullRecordSet();

async function chooseBackupOf(backupRecords, localRecords) {
  return chooseFileFromSettings(await createArchiveBytes(backupRecords), localRecords);
}

async function chooseBackupWithDamagedPhoto() {
  const bytes = await createArchiveBytes(records);
  bytes[Buffer.from(bytes).lastIndexOf(Buffer.from([0xff, 0xd8, 0xff])) + 4] ^= 1;
  return chooseFileFromSettings(bytes, buildRecordSet());
}

describe('Replace all', () => {
  it('names the height, the starting weight and the last period that it deletes', async () => {
    await chooseBackupOf(records, {
      ...records,
      pregnancies: [{ ...records.pregnancies[0], lmpDate: '2025-01-03', prePregnancyWeightKg: 59 }],
      settings: { ...records.settings, heightCm: 165 },
    });

    expect(
      await screen.findByText(
        'Deletes your last period, your starting weight and your height from this phone.',
      ),
    ).toBeOnTheScreen();
  });

  it('keeps the language and the reminders, which no backup holds', async () => {
    const localSettings = { language: 'en', enabledReminders: ['backup'] };
    const services = await chooseBackupOf(records, { ...records, settings: localSettings });

    await pressButton('Replace all');
    await pressButton('Replace');
    await findHeading('Restore complete');

    expect((await readStoredRecords(services)).settings).toMatchObject(localSettings);
  });

  it('asks even when nothing is lost', async () => {
    await chooseBackupOf(records, records);

    await pressButton('Replace all');

    expect(await findHeading('Replace what is on this phone?')).toBeOnTheScreen();
  });
});

describe('Merge', () => {
  const localRecords = { ...records, weights: [] };

  it('says first that it brings back deleted records', async () => {
    await chooseBackupOf(records, localRecords);

    expect(
      await screen.findByText('Adds 1 weight. That includes anything you deleted since the file was made.'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Added 1 weight.', localRecords],
    ['Nothing changed: this phone already had all of it.', records],
  ])('reports "%s"', async (expectedText, storedRecords) => {
    await chooseBackupOf(records, storedRecords);

    await pressButton('Merge');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('on an empty phone', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({ records: EMPTY_RECORD_SET });
    await pressButton('Restore from a backup');
    await chooseFile(services, await createArchiveBytes(records));
    await findHeading('Restore this backup?');
  });

  it('offers neither Merge nor Replace all', () => {
    expect(screen.queryByRole('button', { name: /Merge|Replace/ })).toBeNull();
  });

  it('counts the restored file as the last backup', async () => {
    await pressButton('Restore');
    await findHeading('Restore complete');

    expect((await readStoredRecords(services)).settings.lastBackupAt).toBe(EXPORTED_AT);
  });
});

it('says that a cancel changed nothing', async () => {
  await chooseBackupOf(records, records);
  await findHeading('Restore this backup?');

  await pressButton('Cancel');

  await findHeading('Settings');
  expect(screen.getByText('Canceled. Nothing on this phone has changed.')).toBeOnTheScreen();
});

describe('a backup with one damaged photo', () => {
  it('is rejected with the advice to keep it', async () => {
    await chooseBackupWithDamagedPhoto();

    await findHeading('This file is not a backup from the app');
    expect(screen.getByText(/Keep this file/)).toBeOnTheScreen();
  });

  it('changes no record by itself', async () => {
    const services = await chooseBackupWithDamagedPhoto();

    await findHeading('This file is not a backup from the app');
    expect((await readStoredRecords(services)).entries).toEqual([]);
  });

  it('recovers the rest on request, and counts the photo that it left out', async () => {
    await chooseBackupWithDamagedPhoto();

    await pressButton('Recover what is readable');

    expect(
      await screen.findByText(/^Added 2 entries, 2 photos.* Left out 1 photo that couldn’t be read.$/),
    ).toBeOnTheScreen();
  });
});

it('closes the confirmation when its screen is swiped away', async () => {
  await chooseBackupOf(records, buildRecordSet());
  await pressButton('Replace all');
  await findHeading('Replace what is on this phone?');

  swipeBack();

  await findHeading('Settings');
  expect(screen.queryByRole('button', { name: 'Replace' })).toBeNull();
});
