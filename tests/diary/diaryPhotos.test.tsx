import { screen, waitFor, within } from '@testing-library/react-native';
import {
  buildDiary,
  buildImage,
  listCacheUris,
  listPhotoFileNames,
  openEditor,
  pickImages,
  readStoredImages,
  renderDiary,
  renderNewEntry,
  saveEntry,
} from '@/tests/support/diary';
import { pressButton, readStoredRecords, typeText } from '@/tests/support/renderApp';

async function chooseKind(position, label) {
  await pressButton(new RegExp(`^Type of photo ${position},`));
  await pressButton(label);
}

describe('an entry with an ultrasound and a belly photo', () => {
  let services;

  beforeEach(async () => {
    services = await renderNewEntry();
    await pickImages(services, 'Library', buildImage(), buildImage({ width: 3024, height: 4032 }));
    await chooseKind(1, 'Ultrasound');
    await chooseKind(2, 'Belly');
    await saveEntry();
  });

  it('is listed with both photos', async () => {
    const item = await screen.findByRole('button', { name: /^Ultrasound and belly, 24 weeks 5 days/ });

    expect(within(item).getAllByTestId('stored-photo')).toHaveLength(2);
  });

  it('stores both with a long edge of 1,600 px', async () => {
    expect((await readStoredRecords(services)).photos).toMatchObject([
      { kind: 'ultrasound', width: 1600, height: 1200, order: 0 },
      { kind: 'belly', width: 1200, height: 1600, order: 1 },
    ]);
  });
});

describe('with the camera denied', () => {
  let services;

  beforeEach(async () => {
    services = await renderNewEntry();
    services.photoState.deniedSources = ['camera'];
    await typeText('Text', 'Words only');
    await pressButton('Camera');
    await screen.findByRole('heading', { name: 'Camera access is off' });
  });

  it('links to the system settings', async () => {
    await pressButton('Open settings');

    expect(services.photoState.settingsOpenCount).toBe(1);
  });

  it('still saves the text', async () => {
    await pressButton('Not now');

    await saveEntry();

    expect((await readStoredRecords(services)).entries).toMatchObject([{ body: 'Words only' }]);
  });
});

it('explains denied access to the library', async () => {
  const services = await renderNewEntry();
  services.photoState.deniedSources = ['library'];

  await pressButton('Library');

  expect(await screen.findByRole('heading', { name: 'Photo access is off' })).toBeOnTheScreen();
});

it('stores a resized copy at quality 0.8, and not the original', async () => {
  const services = await renderNewEntry();

  await pickImages(services, 'Camera', buildImage());
  await saveEntry();

  expect(await readStoredImages(services)).toEqual([
    { width: 1600, height: 1200, subject: 'a scan', quality: 0.8 },
  ]);
});

it('leaves no copy in the cache once a photo is added', async () => {
  const services = await renderNewEntry();

  await pickImages(services, 'Library', buildImage(), buildImage());

  expect(listCacheUris(services)).toEqual([]);
});

it('deletes the file of a photo that was added and removed again', async () => {
  const services = await renderNewEntry();
  await pickImages(services, 'Camera', buildImage());
  await pressButton('Remove photo 1');

  await pressButton('Close');

  await waitFor(() => expect(listPhotoFileNames(services)).toEqual([]));
});

it('adds no more than six photos', async () => {
  const services = await renderNewEntry();
  await pickImages(services, 'Camera', buildImage());

  await pickImages(services, 'Library', ...Array(7).fill(buildImage()));

  expect(screen.getByText('6 of 6')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Library' })).toBeDisabled();
});

describe('while photos are being added', () => {
  beforeEach(async () => {
    const services = await renderNewEntry();
    const { decodeImage } = services.photoResizer;
    jest
      .spyOn(services.photoResizer, 'decodeImage')
      .mockImplementationOnce(decodeImage)
      .mockImplementationOnce(() => new Promise(() => {}));
    services.photoState.selection = [buildImage(), buildImage()];

    await pressButton('Library');
  });

  it('shows the progress', async () => {
    expect(await screen.findByText('Adding 2 of 2')).toBeOnTheScreen();
  });

  it('disables Save', () => {
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

it('keeps the other photos when one cannot be read', async () => {
  const services = await renderNewEntry();

  await pickImages(services, 'Library', buildImage({ width: 0 }), buildImage({ subject: 'readable' }));

  await saveEntry();
  expect(await readStoredImages(services)).toMatchObject([{ subject: 'readable' }]);
});

describe('the photos of a stored entry', () => {
  const records = buildDiary({ title: 'Scan', kinds: ['ultrasound', 'belly', 'other'] });
  let services;

  async function readKinds() {
    return (await readStoredRecords(services)).photos.map(({ kind }) => kind);
  }

  beforeEach(async () => {
    services = await renderDiary(records);
    await openEditor('Scan');
  });

  it('can be reordered', async () => {
    await pressButton('Move photo 1 later');
    await pressButton('Move photo 3 earlier');
    await saveEntry();

    expect(await readKinds()).toEqual(['belly', 'other', 'ultrasound']);
  });

  it('lose a deleted photo on Save', async () => {
    await pressButton('Remove photo 2');
    await saveEntry();

    expect(await readKinds()).toEqual(['ultrasound', 'other']);
  });

  it('lose the file of a deleted photo on Save', async () => {
    await pressButton('Remove photo 2');

    await saveEntry();

    await waitFor(() => expect(listPhotoFileNames(services)).not.toContain(records.photos[1].fileName));
  });

  it('get a removed photo back at its position on Undo', async () => {
    await pressButton('Remove photo 2');

    await pressButton('Undo');
    await saveEntry();

    expect(await readKinds()).toEqual(['ultrasound', 'belly', 'other']);
  });

  it('are unchanged after a discarded edit', async () => {
    await pressButton('Remove photo 1');
    await pickImages(services, 'Camera', buildImage());

    await pressButton('Close');
    await pressButton('Discard');

    await waitFor(() =>
      expect(listPhotoFileNames(services)).toEqual(records.photos.map(({ fileName }) => fileName)),
    );
    expect((await readStoredRecords(services)).photos).toEqual(records.photos);
  });
});
