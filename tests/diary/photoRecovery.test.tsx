import { screen, waitFor } from '@testing-library/react-native';
import { getPendingPickUri } from '@/src/shared/diary/pendingPick';
import { openPregnancy } from '@/src/shared/pregnancy/useOpenedPregnancyId';
import { buildDraft, buildPregnancy } from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import {
  buildDiary,
  buildImage,
  killAndRelaunch,
  listCacheUris,
  openEditor,
  pickImages,
  readStoredImages,
  renderDiary,
  renderNewEntry,
  saveEntry,
} from '@/tests/support/diary';
import {
  failOperations,
  openTab,
  pressButton,
  pressControl,
  readStoredRecords,
  renderApp,
  typeText,
} from '@/tests/support/renderApp';

async function openCameraWithoutReturning(services) {
  const pickPhotos = jest
    .spyOn(services.photoPicker, 'pickPhotos')
    .mockReturnValueOnce(new Promise(() => {}));
  await pressButton('Camera');
  await waitFor(() => expect(pickPhotos).toHaveBeenCalled());
}

/** Android kills the app behind the camera, and delivers the photo at the next launch. */
async function takePhotoAcrossKill(services) {
  await openCameraWithoutReturning(services);
  services.photoState.pendingSelection = [buildImage()];
  await killAndRelaunch(services);
}

async function saveRecoveredPhoto(services) {
  await screen.findByText('1 of 6');
  await saveEntry();
  return readStoredRecords(services);
}

const OTHER_DRAFT = buildDraft({ body: 'Another draft', updatedAt: '2025-06-26T08:00:00.000Z' });

it('reopens the editor with the text and the new photo', async () => {
  const services = await renderNewEntry();
  await typeText('Text', 'Before the camera');

  await takePhotoAcrossKill(services);

  expect((await saveRecoveredPhoto(services)).entries).toMatchObject([{ body: 'Before the camera' }]);
});

it('adds the photo to its own entry, and not to a later draft', async () => {
  const records = { ...buildDiary({ title: 'Kicks' }), drafts: [OTHER_DRAFT] };
  const services = await renderDiary(records);
  await openEditor('Kicks');

  await takePhotoAcrossKill(services);

  expect(await saveRecoveredPhoto(services)).toMatchObject({
    photos: [{ entryId: records.entries[0].id }],
    drafts: [OTHER_DRAFT],
  });
});

it('starts a new entry for a photo whose destination is unknown', async () => {
  const services = await renderDiary(buildRecordSet({ drafts: [OTHER_DRAFT] }));
  await pressButton('Add');
  await openCameraWithoutReturning(services);
  services.fileSystem.deletePath(getPendingPickUri(services.fileSystem));
  services.photoState.pendingSelection = [buildImage()];

  await killAndRelaunch(services);

  expect(await saveRecoveredPhoto(services)).toMatchObject({
    entries: [{ body: '' }],
    drafts: [OTHER_DRAFT],
  });
});

it('keeps the type of the gallery that the photo was taken from', async () => {
  const services = await renderDiary(buildDiary({}));
  await pressControl('radio', 'Ultrasounds');
  await pressButton('Add');

  await takePhotoAcrossKill(services);

  expect((await saveRecoveredPhoto(services)).photos).toMatchObject([{ kind: 'ultrasound' }]);
});

it('returns the photo to the earlier pregnancy that was open', async () => {
  const earlierPregnancy = buildPregnancy({ id: 'earlier', dueDate: '2023-10-10' });
  const diary = buildDiary({ pregnancyId: 'earlier', title: 'Back then', date: '2023-06-01' });
  const services = await renderApp({
    records: { ...diary, pregnancies: [earlierPregnancy, buildPregnancy()] },
  });
  openPregnancy('earlier');
  await screen.findByText('Earlier pregnancy');
  await openTab('Diary');
  await openEditor('Back then');

  await takePhotoAcrossKill(services);

  expect((await saveRecoveredPhoto(services)).photos).toMatchObject([{ entryId: diary.entries[0].id }]);
});

it('dates a photo taken two weeks after an abandoned camera on its own day', async () => {
  const services = await renderNewEntry({ today: '2025-06-11' });
  await openCameraWithoutReturning(services);
  services.clock.setNow(new Date('2025-06-25T12:00:00Z'));
  await killAndRelaunch(services);

  await openTab('Diary');
  await pressButton('Add');
  await pickImages(services, 'Camera', buildImage());
  await saveEntry();

  expect((await readStoredRecords(services)).entries).toMatchObject([{ date: '2025-06-25' }]);
});

it('recovers a camera photo that was being resized at the kill', async () => {
  const services = await renderNewEntry();
  jest.spyOn(services.photoResizer, 'decodeImage').mockReturnValueOnce(new Promise(() => {}));
  services.photoState.selection = [buildImage()];
  await pressButton('Camera');
  await screen.findByText('Adding 1 of 1');

  await killAndRelaunch(services);

  expect(await screen.findByText('1 of 6')).toBeOnTheScreen();
  await waitFor(() => expect(listCacheUris(services)).toEqual([]));
});

it('recovers a photo that had failed together with the pending one', async () => {
  const services = await renderNewEntry();
  failOperations(services, /^moveFile/);
  await pickImages(services, 'Camera', buildImage({ subject: 'failed' }));
  services.disk.beforeOperation = () => undefined;

  await takePhotoAcrossKill(services);
  await screen.findByText('2 of 6');
  await saveEntry();

  expect(await readStoredImages(services)).toMatchObject([{ subject: 'a scan' }, { subject: 'failed' }]);
});
