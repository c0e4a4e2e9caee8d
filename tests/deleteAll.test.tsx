import { screen } from '@testing-library/react-native';
import { EMPTY_RECORD_SET } from '@/src/shared/domain/recordSet';
import { buildFullRecordSet } from './support/archives';
import { deleteAllData, findHeading, listFileUris, openSettingsRow } from './support/backupFlows';
import { pressButton, readStoredRecords, renderApp, typeText } from './support/renderApp';

async function openSettings() {
  const services = await renderApp({ records: buildFullRecordSet() });
  await pressButton('Settings');
  return services;
}

it('stays disabled until DELETE is typed', async () => {
  await renderApp();
  await openSettingsRow('Delete all data');

  await typeText('Type DELETE to confirm', 'DELET');

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

it('offers a backup first, through Save to Files only', async () => {
  await renderApp();
  await openSettingsRow('Delete all data');

  await pressButton(/^Save a backup first/);

  expect(await screen.findByRole('button', { name: 'Save to Files' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});

it('deletes every record and returns to Setup', async () => {
  const services = await openSettings();

  await deleteAllData();

  expect(await screen.findByRole('button', { name: 'Restore from a backup' })).toBeOnTheScreen();
  expect(await readStoredRecords(services)).toEqual(EMPTY_RECORD_SET);
});

it('deletes photos, queued crash reports and image caches', async () => {
  const services = await openSettings();
  services.fileSystem.createDirectory('file:///documents/crash-reports');
  services.fileSystem.writeFile('file:///documents/crash-reports/1.json', new Uint8Array(1));
  jest.spyOn(services.imageCache, 'clearCache');

  await deleteAllData();

  await screen.findByText('All data was deleted.');
  expect(listFileUris(services)).toEqual([]);
  expect(services.imageCache.clearCache).toHaveBeenCalled();
});

it('says so when nothing could be deleted', async () => {
  const services = await openSettings();
  services.disk.beforeOperation = ({ isWrite }) => {
    if (isWrite) throw new Error('SQLITE_FULL');
  };

  await deleteAllData();

  expect(await screen.findByText(/^Nothing was deleted/)).toBeOnTheScreen();
  expect(await findHeading('Delete all data')).toBeOnTheScreen();
});
