import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { getPhotoUri } from '@/src/shared/diary/photoFiles';
import { buildDiary, openEntry, renderDiary } from '@/tests/support/diary';
import { pressButton } from '@/tests/support/renderApp';

const records = buildDiary({ title: 'She waved', body: 'Five fingers', kinds: ['ultrasound', 'belly'] });
let services;

beforeEach(async () => {
  services = await renderDiary(records);
  await openEntry('She waved');
  await screen.findByRole('heading', { name: 'She waved' });
});

it('shows the text and the week label', () => {
  expect(screen.getByText('Five fingers')).toBeOnTheScreen();
  expect(screen.getByText('24w3d · month 7')).toBeOnTheScreen();
});

it('turns the page on a swipe', () => {
  const { width, height } = Dimensions.get('window');

  fireEvent.scroll(screen.getByTestId('photo-pager'), {
    nativeEvent: {
      contentOffset: { x: width, y: 0 },
      contentSize: { width: 2 * width, height },
      layoutMeasurement: { width, height },
    },
  });

  expect(screen.getByText('Belly · 2 / 2')).toBeOnTheScreen();
});

it('opens the current photo on the whole screen', async () => {
  await pressButton('Next photo');

  await pressButton('Show full screen');

  expect(await screen.findByRole('heading', { name: '24w3d' })).toBeOnTheScreen();
  expect(screen.getByText('Belly · 2 / 2')).toBeOnTheScreen();
});

it('shares only the current photo', async () => {
  await pressButton('Next photo');

  await pressButton('Share photo');

  await waitFor(() => expect([...services.sharedFiles.keys()]).toEqual([records.photos[1].fileName]));
});

it('explains that a missing photo cannot be shared', async () => {
  services.fileSystem.deletePath(getPhotoUri(services.fileSystem, records.photos[0].fileName));

  await pressButton('Share photo');

  expect(await screen.findByText('This photo is missing, so it can’t be shared.')).toBeOnTheScreen();
});

it('shows a placeholder for a photo that does not load', () => {
  fireEvent(screen.getByTestId('stored-photo'), 'error', { nativeEvent: { error: 'ENOENT' } });

  expect(screen.getByText(/^This photo can’t be found/)).toBeOnTheScreen();
});
