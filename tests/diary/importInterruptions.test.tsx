import { screen, waitFor } from '@testing-library/react-native';
import { findHeading } from '@/tests/support/backupFlows';
import { killAndRelaunch, listCacheUris } from '@/tests/support/diary';
import { buildDatedImages, choosePhotos, readDays, renderImport } from '@/tests/support/importByDate';
import { failOperations, pressButton } from '@/tests/support/renderApp';

const images = buildDatedImages('2025-03-04', '2025-03-04', '2025-03-04', '2025-03-28');
const ALL_DAYS = [
  ['2025-03-04', 'other', 'other', 'other'],
  ['2025-03-28', 'other'],
];

let services;

beforeEach(async () => {
  services = await renderImport(images);
});

it('holds one decoded photo at a time', async () => {
  const { decodeImage } = services.photoResizer;
  const events = [];
  services.photoResizer.decodeImage = async (uri) => {
    events.push('decode');
    return { ...(await decodeImage(uri)), release: () => events.push('release') };
  };

  await pressButton('Add to 2 days');

  await findHeading('4 photos added');
  expect(events).toEqual(Array(4).fill(['decode', 'release']).flat());
});

describe('during the second of four photos', () => {
  let finishSecondPhoto;

  beforeEach(async () => {
    const { decodeImage } = services.photoResizer;
    const secondPhotoGate = new Promise((resolve) => (finishSecondPhoto = resolve));
    const decodeSpy = jest
      .spyOn(services.photoResizer, 'decodeImage')
      .mockImplementationOnce(decodeImage)
      .mockImplementationOnce((uri) => secondPhotoGate.then(() => decodeImage(uri)));
    await pressButton('Add to 2 days');
    await waitFor(() => expect(decodeSpy).toHaveBeenCalledTimes(2));
  });

  it('shows the progress', async () => {
    expect(await screen.findByText('25%')).toBeOnTheScreen();
  });

  it('keeps what was done on Cancel, and lists the rest', async () => {
    await pressButton('Cancel');
    finishSecondPhoto();

    await findHeading('Add 2 photos');
    expect(await readDays(services)).toEqual([['2025-03-04', 'other', 'other']]);
  });

  it('stops on a full disk, and adds the rest on a retry', async () => {
    failOperations(services, /^moveFile/);
    finishSecondPhoto();
    await screen.findByText(/^The photos above aren’t in your diary yet. Your phone is out of space/);
    services.disk.beforeOperation = () => undefined;

    await pressButton('Add to 2 days');

    await findHeading('4 photos added');
    expect(await readDays(services)).toEqual(ALL_DAYS);
  });

  describe('after a kill', () => {
    beforeEach(async () => {
      await killAndRelaunch(services);
      await screen.findByText(/^Adding photos was interrupted/);
    });

    it('keeps what was done', async () => {
      expect(await readDays(services)).toEqual([['2025-03-04', 'other']]);
    });

    it('deletes the picker’s copies', () => {
      expect(listCacheUris(services)).toEqual([]);
    });

    it('completes each day when the same photos are chosen again', async () => {
      await pressButton('Continue');
      await choosePhotos(services, images);
      await pressButton('Add to 2 days');

      await findHeading('3 photos added');
      expect(await readDays(services)).toEqual(ALL_DAYS);
    });
  });
});
