import { screen, waitFor } from '@testing-library/react-native';
import { readEntryText } from '@/tests/support/archives';
import { findHeading, listFileUris, openSettingsRow, pauseFileSystem } from '@/tests/support/backupFlows';
import { buildPhotoDiary, mockScaledPhotoSize, writeDecodablePhotos } from '@/tests/support/book';
import { listCacheUris } from '@/tests/support/diary';
import { pressButton, readStoredRecords, renderApp } from '@/tests/support/renderApp';

const records = buildPhotoDiary([{ date: '2025-03-14' }, { date: '2025-06-23' }]);
let services;

beforeEach(async () => {
  services = await renderApp({ records });
  writeDecodablePhotos(services, records.photos);
  await openSettingsRow(/^Your book/);
});

it.each([
  ['E-book (EPUB)', 'Tenmoon-diary-2025-06-25.epub'],
  ['PDF to print', 'Tenmoon-diary-2025-06-25.pdf'],
])('%s shares a dated file that does not count as a backup', async (buttonName, expectedName) => {
  await pressButton(buttonName);

  await findHeading('Your book is ready');
  expect([...services.sharedFiles.keys()]).toEqual([expectedName]);
  expect((await readStoredRecords(services)).settings.lastBackupAt).toBeUndefined();
});

it('takes the cover from the preview', async () => {
  await pressButton('E-book (EPUB)');

  await findHeading('Your book is ready');
  expect(await readEntryText([...services.sharedFiles.values()][0], 'EPUB/cover.jpg')).toContain(
    '{"width":1260,"height":1785,"subject":"capture"}',
  );
});

it('says how many photos were left out', async () => {
  services.fileSystem.deletePath(listFileUris(services)[0]);

  await pressButton('E-book (EPUB)');

  expect(await screen.findByText('Left out: 1 photo that this phone no longer has.')).toBeOnTheScreen();
});

it('shares nothing and leaves no file after Cancel', async () => {
  const resume = pauseFileSystem(services, 'moveFile');
  await pressButton('PDF to print');
  await screen.findByRole('progressbar', { name: 'Making your book' });

  await pressButton('Cancel');
  resume();

  await screen.findByText('Canceled. No book was made.');
  expect([services.sharedFiles.size, listCacheUris(services)]).toEqual([0, []]);
});

it('makes no second copy to share the book again', async () => {
  const shareFile = jest.spyOn(services.shareSheet, 'shareFile');
  await pressButton('E-book (EPUB)');

  await pressButton('Share again');

  await waitFor(() => expect(shareFile).toHaveBeenCalledTimes(2));
  expect(listCacheUris(services)).toHaveLength(1);
});

it('keeps the book when sharing it again fails', async () => {
  await pressButton('E-book (EPUB)');
  await findHeading('Your book is ready');
  services.shareSheet.shareFile = () => Promise.reject(new Error('No activity'));

  await pressButton('Share again');

  await screen.findByText('Your phone couldn’t pass the file on. Please try again.');
  expect(screen.getByRole('button', { name: 'Share again' })).toBeOnTheScreen();
});

it('shares only the chosen volume', async () => {
  mockScaledPhotoSize(services, 8e6);
  await pressButton('PDF to print');

  await pressButton('Share volume 2');

  await waitFor(() => expect([...services.sharedFiles.keys()]).toEqual(['Tenmoon-diary-2025-06-25-2.pdf']));
});
