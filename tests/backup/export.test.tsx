import { screen, waitFor } from '@testing-library/react-native';
import { buildFullRecordSet } from '@/tests/support/archives';
import { findHeading, listFileUris, openSettingsRow, pauseFileSystem } from '@/tests/support/backupFlows';
import { listCacheUris } from '@/tests/support/diary';
import { failOperations, pressButton, readStoredRecords, renderApp } from '@/tests/support/renderApp';

async function openWithRecords(rowName, records = buildFullRecordSet()) {
  const services = await renderApp({ records });
  await openSettingsRow(rowName);
  return services;
}

async function readLastBackupAt(services) {
  return (await readStoredRecords(services)).settings.lastBackupAt;
}

describe('the EPUB export', () => {
  it('explains why an empty diary has nothing to export', async () => {
    await renderApp();

    await openSettingsRow(/^Export diary as EPUB/);

    expect(await findHeading('Nothing to export yet')).toBeOnTheScreen();
  });

  it('shares a dated file that does not count as a backup', async () => {
    const services = await openWithRecords(/^Export diary as EPUB/);

    await pressButton('Make and share the book');

    await findHeading('Your book is ready');
    expect([...services.sharedFiles.keys()]).toEqual(['Tenmoon-diary-2025-06-25.epub']);
    expect(await readLastBackupAt(services)).toBeUndefined();
  });

  it('says how many photos were left out', async () => {
    const services = await openWithRecords(/^Export diary as EPUB/);
    services.fileSystem.deletePath(listFileUris(services)[0]);

    await pressButton('Make and share the book');

    expect(await screen.findByText('Left out: 1 photo that this phone no longer has.')).toBeOnTheScreen();
  });

  it('shares nothing and leaves no file after Cancel', async () => {
    const services = await openWithRecords(/^Export diary as EPUB/);
    const expectedUris = listFileUris(services);
    const resume = pauseFileSystem(services, 'readFile');
    await pressButton('Make and share the book');
    await screen.findByRole('progressbar', { name: 'Making your book' });

    await pressButton('Cancel');
    resume();

    await findHeading('Your diary as a book');
    expect([services.sharedFiles.size, listFileUris(services)]).toEqual([0, expectedUris]);
  });
});

describe('the full backup', () => {
  it('counts as a backup after Save to Files', async () => {
    await openWithRecords('Full backup, No backup yet');

    await pressButton('Save to Files');
    await pressButton('Done');

    expect(await screen.findByRole('button', { name: 'Full backup, Last backup today' })).toBeOnTheScreen();
  });

  it('deletes its temporary file after Save to Files', async () => {
    const services = await openWithRecords(/^Full backup/);
    const expectedUris = listFileUris(services);

    await pressButton('Save to Files');

    await findHeading('Backup saved');
    expect(listFileUris(services)).toEqual(expectedUris);
  });

  it('does not count after a copy of the wrong size', async () => {
    const services = await openWithRecords(/^Full backup/);
    services.directoryPicker.pickDirectory = async () => ({ copyFile: async () => 100 });

    await pressButton('Save to Files');

    await findHeading('The backup wasn’t saved');
    expect(await readLastBackupAt(services)).toBeUndefined();
  });

  it('can be shared after the directory picker was canceled', async () => {
    const services = await openWithRecords(/^Full backup/);
    services.directoryPicker.pickDirectory = async () => null;

    await pressButton('Save to Files');
    await pressButton('Share');

    expect(await findHeading('Was the file saved?')).toBeOnTheScreen();
  });

  it('counts after Share once the user confirms', async () => {
    const services = await openWithRecords(/^Full backup/);

    await pressButton('Share');
    await pressButton('Yes, it’s saved');

    await waitFor(async () => expect(await readLastBackupAt(services)).toMatch(/^2025-06-25T12:0/));
  });

  it('does not count after Share if the user says no', async () => {
    const services = await openWithRecords(/^Full backup/);

    await pressButton('Share');
    await pressButton('No, try again');

    await findHeading('All in one file');
    expect(await readLastBackupAt(services)).toBeUndefined();
  });

  it('says how much space to free up', async () => {
    const services = await openWithRecords(/^Full backup/);
    services.disk.availableByteCount = 5e6;
    failOperations(services, /^appendBytes/);

    await pressButton('Share');

    expect(await screen.findByText('Free up 6 MB on this phone, then try again.')).toBeOnTheScreen();
  });
});

describe('the reminder on Today', () => {
  const REMINDER_NAME = 'Keep a copy of your records, Last backup 55 days ago';
  const records = buildFullRecordSet({ settings: { lastBackupAt: '2025-05-01T12:00:00.000Z' } });

  it('leads to a backup, and is gone after it', async () => {
    await renderApp({ records });

    await pressButton(REMINDER_NAME);
    await pressButton('Save to Files');
    await pressButton('Done');

    await findHeading('Today');
    await waitFor(() => expect(screen.queryByText('Keep a copy of your records')).toBeNull());
  });
});

it('deletes a shared backup that was not saved', async () => {
  const services = await renderApp();
  await openSettingsRow(/^Full backup/);
  await pressButton('Share');

  await pressButton('No, try again');

  expect(listCacheUris(services)).toEqual([]);
});

it('makes no second copy to share the book again', async () => {
  const services = await renderApp({ records: buildFullRecordSet() });
  const shareFile = jest.spyOn(services.shareSheet, 'shareFile');
  await openSettingsRow(/^Export diary/);
  await pressButton('Make and share the book');

  await pressButton('Share again');

  await waitFor(() => expect(shareFile).toHaveBeenCalledTimes(2));
  expect(listCacheUris(services)).toHaveLength(1);
});
