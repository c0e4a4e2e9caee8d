import { screen, waitFor } from '@testing-library/react-native';
import { findHeading } from '@/tests/support/backupFlows';
import {
  buildDiary,
  buildImage,
  listCacheUris,
  listPhotoFileNames,
  readStoredImages,
  saveEntry,
} from '@/tests/support/diary';
import {
  failOperations,
  pressButton,
  pressControl,
  readStoredRecords,
  renderApp,
  restartApp,
  resumeApp,
} from '@/tests/support/renderApp';

async function openBellyPhoto(records) {
  const services = await renderApp({ records });
  await pressButton('Belly photo');
  await screen.findByRole('button', { name: 'Take photo' });
  return services;
}

async function addPhoto(services, buttonName, imageFields) {
  services.photoState.selection = [buildImage(imageFields)];
  await pressButton(buttonName);
  await waitFor(() => expect(services.photoState.selection).toEqual([]));
  await screen.findByRole('button', { name: 'Save', disabled: false });
}

async function savePhoto() {
  await pressButton('Save');
  await screen.findByRole('img', { name: /^Saved in your diary/ });
}

function moveClock(services, instant) {
  services.clock.setNow(new Date(instant));
  resumeApp();
}

it('saves a belly photo under today in three taps from Today', async () => {
  const services = await openBellyPhoto();

  await addPhoto(services, 'Take photo');
  await savePhoto();

  expect(await readStoredRecords(services)).toMatchObject({
    entries: [{ date: '2025-06-25' }],
    photos: [{ kind: 'belly' }],
    drafts: [],
  });
});

describe('with earlier photos', () => {
  const records = buildDiary(
    { date: '2025-05-23', kinds: ['belly'] },
    { date: '2025-06-18', kinds: ['belly'] },
    { date: '2025-06-23', kinds: ['ultrasound'] },
  );

  it('shows the last belly photo before the camera opens', async () => {
    await openBellyPhoto(records);

    expect(
      screen.getByRole('img', { name: 'Your last photo, 23 weeks 5 days, Wednesday, June 18' }),
    ).toBeOnTheScreen();
  });

  it('shows the new photo beside the last one', async () => {
    await addPhoto(await openBellyPhoto(records), 'Take photo');

    expect(screen.getByText('1 week apart')).toBeOnTheScreen();
  });
});

it('stays ready after a canceled camera', async () => {
  await openBellyPhoto();

  await pressButton('Take photo');

  expect(await screen.findByRole('button', { name: 'Take photo', disabled: false })).toBeOnTheScreen();
});

it('offers the settings for a denied camera', async () => {
  const services = await openBellyPhoto();
  services.photoState.deniedSources = ['camera'];

  await pressButton('Take photo');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

it('saves a library photo under the day on which it was taken', async () => {
  const services = await openBellyPhoto();

  await addPhoto(services, 'Choose from library', { takenDate: '2025-05-10' });
  await savePhoto();

  expect((await readStoredRecords(services)).entries).toMatchObject([{ date: '2025-05-10' }]);
});

describe('after a retake', () => {
  let services;

  beforeEach(async () => {
    services = await openBellyPhoto();
    await addPhoto(services, 'Take photo', { subject: 'first' });
    await addPhoto(services, 'Retake', { subject: 'second' });
  });

  it('keeps the newest photo', async () => {
    await savePhoto();

    expect(await readStoredImages(services)).toMatchObject([{ subject: 'second' }]);
  });

  it('keeps the first photo if that is chosen', async () => {
    await pressControl('radio', 'Photo 1');
    await savePhoto();

    expect(await readStoredImages(services)).toMatchObject([{ subject: 'first' }]);
  });

  it('leaves no other file', async () => {
    await savePhoto();

    await waitFor(() =>
      expect([listPhotoFileNames(services).length, listCacheUris(services)]).toEqual([1, []]),
    );
  });
});

describe('a screen that stays open for a week', () => {
  it('dates the photo by the day on which it is taken', async () => {
    const services = await openBellyPhoto();
    moveClock(services, '2025-07-02T12:00');

    await addPhoto(services, 'Take photo');
    await savePhoto();

    expect((await readStoredRecords(services)).entries).toMatchObject([{ date: '2025-07-02' }]);
  });

  it('shows the saved photo as the pose to match', async () => {
    const services = await openBellyPhoto();
    await addPhoto(services, 'Take photo');
    await savePhoto();

    moveClock(services, '2025-07-02T12:00');

    expect(await screen.findByRole('img', { name: /^Your last photo, 24 weeks 5 days/ })).toBeOnTheScreen();
  });
});

describe('an unsaved photo', () => {
  it('is recovered as a belly photo when Android kills the app behind the camera', async () => {
    const services = await openBellyPhoto();
    const pickPhotos = jest
      .spyOn(services.photoPicker, 'pickPhotos')
      .mockReturnValueOnce(new Promise(() => {}));
    await pressButton('Take photo');
    await waitFor(() => expect(pickPhotos).toHaveBeenCalled());
    services.photoState.pendingSelection = [buildImage()];

    await restartApp(services);
    await screen.findByTestId('stored-photo');
    await saveEntry();

    expect(await readStoredRecords(services)).toMatchObject({
      entries: [{ date: '2025-06-25' }],
      photos: [{ kind: 'belly' }],
    });
  });

  it('is offered as a draft after a kill before Save', async () => {
    const services = await openBellyPhoto();
    await addPhoto(services, 'Take photo', { subject: 'week 24' });

    await restartApp(services);
    await pressButton('Continue');
    await saveEntry();

    expect(await readStoredImages(services)).toMatchObject([{ subject: 'week 24' }]);
  });

  it('is not left without a question', async () => {
    await addPhoto(await openBellyPhoto(), 'Take photo');

    await pressButton('Close');

    expect(await findHeading('Keep this as a draft?')).toBeOnTheScreen();
  });

  it('waits on a full disk until there is space', async () => {
    const services = await openBellyPhoto();
    failOperations(services, /^moveFile/);
    services.photoState.selection = [buildImage({ subject: 'week 24' })];
    await pressButton('Take photo');
    await screen.findByRole('button', { name: 'Try again' });
    services.disk.beforeOperation = () => undefined;

    await pressButton('Try again');
    await savePhoto();

    expect(await readStoredImages(services)).toMatchObject([{ subject: 'week 24' }]);
  });
});
