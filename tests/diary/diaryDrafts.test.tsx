import { screen, waitFor } from '@testing-library/react-native';
import {
  buildDiary,
  buildImage,
  listCacheUris,
  openEditor,
  pickImages,
  readStoredImages,
  renderDiary,
  renderNewEntry,
  saveEntry,
  waitForEditorClosed,
} from '@/tests/support/diary';
import { launchApp, openTab, pressButton, readStoredRecords, typeText } from '@/tests/support/renderApp';

/** A killed process runs no unmount effects, so the database closes before the tree is removed. */
async function killAndRelaunch(services) {
  services.sqlite.simulateProcessKill();
  screen.unmount();
  await launchApp(services);
}

async function openCameraWithoutReturning(services) {
  const pickPhotos = jest
    .spyOn(services.photoPicker, 'pickPhotos')
    .mockReturnValueOnce(new Promise(() => {}));
  await pressButton('Camera');
  await waitFor(() => expect(pickPhotos).toHaveBeenCalled());
}

describe('after a kill', () => {
  let services;

  beforeEach(async () => {
    services = await renderNewEntry();
    await pickImages(services, 'Camera', buildImage());
    await typeText('Text', 'Half a thou');
    await killAndRelaunch(services);
  });

  it('offers the draft at launch, and saves its text and photo', async () => {
    await pressButton('Continue');
    await saveEntry();

    expect((await readStoredRecords(services)).entries).toMatchObject([{ body: 'Half a thou' }]);
    expect(await readStoredImages(services)).toMatchObject([{ subject: 'a scan' }]);
  });

  it.each([[/^Continue your draft/], ['Add']])(
    'opens the draft from the button %s in the Diary',
    async (name) => {
      await openTab('Diary');

      await pressButton(name);

      expect(await screen.findByLabelText('Text')).toHaveDisplayValue('Half a thou');
    },
  );

  it.each([
    ['saved', ['Save']],
    ['discarded', ['Close', 'Discard']],
  ])('lists no draft once it is %s', async (_outcome, buttonNames) => {
    await openTab('Diary');
    await pressButton(/^Continue your draft/);

    for (const name of buttonNames) await pressButton(name);

    await waitForEditorClosed();
    await waitFor(() => expect(screen.queryByText('Continue your draft')).toBeNull());
  });
});

it('resumes the draft of a stored entry from its Edit button', async () => {
  const services = await renderDiary(buildDiary({ title: 'Kicks' }));
  await openEditor('Kicks');
  await typeText('Text', 'Edited');
  await killAndRelaunch(services);

  await openTab('Diary');
  await openEditor('Kicks');

  expect(screen.getByLabelText('Text')).toHaveDisplayValue('Edited');
});

describe('when Android kills the app behind the camera', () => {
  it('reopens the editor with the text and the new photo', async () => {
    const services = await renderNewEntry();
    await typeText('Text', 'Before the camera');
    await openCameraWithoutReturning(services);
    services.photoState.pendingSelection = [buildImage()];

    await killAndRelaunch(services);

    expect(await screen.findByText('1 of 6')).toBeOnTheScreen();
    expect(screen.getByLabelText('Text')).toHaveDisplayValue('Before the camera');
  });

  it('adds the photo to an entry that had no other change', async () => {
    const records = buildDiary({ title: 'Kicks' });
    const services = await renderDiary(records);
    await openEditor('Kicks');
    await openCameraWithoutReturning(services);
    services.photoState.pendingSelection = [buildImage()];

    await killAndRelaunch(services);
    await screen.findByText('1 of 6');
    await saveEntry();

    expect((await readStoredRecords(services)).photos).toMatchObject([{ entryId: records.entries[0].id }]);
  });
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

describe('leaving the editor', () => {
  it('asks first when there are changes', async () => {
    await renderNewEntry();
    await typeText('Title', 'Kicks');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Kicks');
  });

  it('neither asks nor leaves a draft after a canceled camera', async () => {
    const services = await renderNewEntry();
    await pickImages(services, 'Camera');

    await pressButton('Close');

    expect(await screen.findByRole('heading', { name: 'No entries yet' })).toBeOnTheScreen();
  });
});
