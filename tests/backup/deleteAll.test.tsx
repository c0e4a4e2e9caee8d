import { screen } from '@testing-library/react-native';
import { EMPTY_RECORD_SET } from '@/src/shared/records/recordTypes';
import { buildFullRecordSet } from '@/tests/support/archives';
import { confirmDeleteAll, listFileUris, openSettingsRow } from '@/tests/support/backupFlows';
import {
  failOperations,
  pressButton,
  readStoredRecords,
  renderApp,
  typeText,
} from '@/tests/support/renderApp';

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

it('asks for capital letters after "delete"', async () => {
  await renderApp();
  await openSettingsRow('Delete all data');

  await typeText('Type DELETE to confirm', 'delete');

  expect(screen.getByText('Type it in capital letters: DELETE')).toBeOnTheScreen();
});

describe('after Delete all', () => {
  let services;

  beforeEach(async () => {
    services = await openSettings();
    services.emitUncaughtError(new TypeError());
    jest.spyOn(services.imageCache, 'clearCache');
    await confirmDeleteAll();
    await screen.findByRole('button', { name: 'Restore from a backup' });
  });

  it('says so on Setup', () => {
    expect(screen.getByText('All data was deleted.')).toBeOnTheScreen();
  });

  it('has no record', async () => {
    expect(await readStoredRecords(services)).toEqual(EMPTY_RECORD_SET);
  });

  it('has no photo and no queued crash report', () => {
    expect(listFileUris(services)).toEqual([]);
  });

  it('has cleared the image caches', () => {
    expect(services.imageCache.clearCache).toHaveBeenCalled();
  });
});

it('says so when nothing could be deleted', async () => {
  const services = await openSettings();
  failOperations(services, /^moveDirectory/);

  await confirmDeleteAll();

  expect(await screen.findByText(/^Nothing was deleted/)).toBeOnTheScreen();
});

it('accepts DELETE in full-width letters', async () => {
  await renderApp();
  await openSettingsRow('Delete all data');

  await typeText('Type DELETE to confirm', 'ＤＥＬＥＴＥ');

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeEnabled();
});
