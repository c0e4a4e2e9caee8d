import { screen } from '@testing-library/react-native';
import { buildImage, pickImages, renderNewEntry, saveEntry } from '@/tests/support/diary';
import { pressButton, readStoredRecords, typeText } from '@/tests/support/renderApp';

describe('the prompt of an empty editor', () => {
  beforeEach(() => renderNewEntry({ today: '2025-05-30' }));

  it('becomes the title when pressed', async () => {
    await pressButton('An idea to start with, Which names are on the list?');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Which names are on the list?');
  });

  it('goes once the user writes', async () => {
    await typeText('Text', 'M');

    expect(screen.queryByText('An idea to start with')).toBeNull();
  });
});

describe('a library photo’s own date', () => {
  let services;

  beforeEach(async () => {
    services = await renderNewEntry({ today: '2025-06-25' });
  });

  it('becomes the entry’s date when accepted', async () => {
    await pickImages(services, 'Library', buildImage({ takenDate: '2025-05-10' }));

    await pressButton('Move entry to May 10');
    await saveEntry();

    expect((await readStoredRecords(services)).entries).toMatchObject([{ date: '2025-05-10' }]);
  });

  it('leads to the moved entry after Save', async () => {
    await pickImages(services, 'Library', buildImage({ takenDate: '2025-05-10' }));
    await pressButton('Move entry to May 10');
    await saveEntry();

    await pressButton('Open');

    expect(await screen.findByRole('heading', { name: 'Sat, May 10, 2025' })).toBeOnTheScreen();
  });

  it('changes nothing when ignored', async () => {
    await pickImages(services, 'Library', buildImage({ takenDate: '2025-05-10' }));

    await saveEntry();

    expect((await readStoredRecords(services)).entries).toMatchObject([{ date: '2025-06-25' }]);
  });

  it.each(['2025-06-25', '2019-08-14', undefined])('is not offered when it is %s', async (takenDate) => {
    await pickImages(services, 'Library', buildImage({ takenDate }));

    expect(screen.queryByText(/was taken on/)).toBeNull();
  });

  it('is no longer offered once that photo is removed', async () => {
    await pickImages(services, 'Library', buildImage({ takenDate: '2025-05-10' }));

    await pressButton('Remove photo 1');

    expect(screen.queryByText(/was taken on/)).toBeNull();
  });
});

it('offers one photo’s type for those that have not been given another', async () => {
  const services = await renderNewEntry();
  await pickImages(services, 'Library', ...Array(4).fill(buildImage()));
  await pressButton(/^Type of photo 1,/);
  await pressButton('Belly');
  await pressButton(/^Type of photo 2,/);
  await pressButton('Ultrasound');

  await screen.findByText('Mark 2 more photos “Ultrasound” too?');
  await pressButton('Yes');
  await saveEntry();

  expect((await readStoredRecords(services)).photos.map(({ kind }) => kind)).toEqual([
    'belly',
    'ultrasound',
    'ultrasound',
    'ultrasound',
  ]);
});
