import { screen, waitFor } from '@testing-library/react-native';
import { buildFullRecordSet } from '@/tests/support/archives';
import { findHeading, listFileUris, openSettingsRow } from '@/tests/support/backupFlows';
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
