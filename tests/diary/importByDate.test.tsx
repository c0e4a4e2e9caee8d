import { screen } from '@testing-library/react-native';
import { addCalendarDays } from '@/src/shared/dates/calendarDate';
import { findHeading } from '@/tests/support/backupFlows';
import {
  buildDiary,
  buildImage,
  listAccessibleNames,
  listCacheUris,
  pickImages,
  readStoredImages,
  renderDiary,
  renderNewEntry,
  saveEntry,
} from '@/tests/support/diary';
import { buildDatedImages, choosePhotos, readDays, renderImport } from '@/tests/support/importByDate';
import { pickValue, pressButton, pressControl, readStoredRecords } from '@/tests/support/renderApp';

it('adds 40 photos from 23 days with one tap after picking', async () => {
  const takenDates = Array.from({ length: 40 }, (_value, index) => addCalendarDays('2025-03-01', index % 23));
  const services = await renderImport(buildDatedImages(...takenDates));

  await pressButton('Add to 23 days');

  await findHeading('40 photos added');
  expect(await readStoredRecords(services)).toMatchObject({
    entries: { length: 23 },
    photos: { length: 40 },
  });
});

it('picks at most 100 photos', async () => {
  await renderImport(buildDatedImages(...Array(101).fill('2025-03-04')));

  expect(await findHeading('Add 100 photos')).toBeOnTheScreen();
});

describe('photos from two days', () => {
  let services;

  beforeEach(async () => {
    services = await renderImport(buildDatedImages('2025-03-28', '2025-03-04', '2025-03-28'));
    await findHeading('Add 3 photos');
  });

  async function addPhotos() {
    await pressButton(/^Add to/);
    await findHeading(/ added$/);
  }

  it('are grouped by day, oldest first', () => {
    expect(listAccessibleNames('checkbox', /./)).toEqual([
      '8 weeks 4 days, Tuesday, March 4, 1 photo',
      '12 weeks 0 days, Friday, March 28, 2 photos',
    ]);
  });

  it('take the type of their day', async () => {
    await pressButton(/^Type for Fri, Mar 28/);
    await pressButton('Belly');

    await addPhotos();

    expect(await readDays(services)).toEqual([
      ['2025-03-04', 'other'],
      ['2025-03-28', 'belly', 'belly'],
    ]);
  });

  it('all take one type when the offer is accepted', async () => {
    await pressButton(/^Type for Fri, Mar 28/);
    await pressButton('Belly');
    await pressButton('Yes');

    await addPhotos();

    expect(await readDays(services)).toEqual([
      ['2025-03-04', 'belly'],
      ['2025-03-28', 'belly', 'belly'],
    ]);
  });

  it('are not added for an unchecked day', async () => {
    await pressControl('checkbox', /March 28/);

    await addPhotos();

    expect(await readDays(services)).toEqual([['2025-03-04', 'other']]);
  });

  it('are stored resized and without their location', async () => {
    await addPhotos();

    expect(await readStoredImages(services)).toContainEqual({
      width: 1600,
      height: 1200,
      subject: 'photo 1',
      quality: 0.8,
    });
  });

  it('are listed in the Diary afterward', async () => {
    await addPhotos();

    await pressButton('See your diary');

    expect(await screen.findByRole('button', { name: /March 28, 2 photos$/ })).toBeOnTheScreen();
  });

  it('leave no copy in the cache when the import is discarded', async () => {
    await pressButton('Close');
    await pressButton('Discard');

    await findHeading('No entries yet');
    expect(listCacheUris(services)).toEqual([]);
  });
});

it('starts another entry with the seventh photo of a day', async () => {
  const services = await renderImport(buildDatedImages(...Array(7).fill('2025-03-04')));

  await pressButton('Add to 1 day');

  await findHeading('7 photos added');
  expect(await readDays(services)).toEqual([
    ['2025-03-04', ...Array(6).fill('other')],
    ['2025-03-04', 'other'],
  ]);
});

it.each([
  ['has words', { title: '' }],
  ['is left out of the book', { title: '', body: '', isExcludedFromBook: 1 }],
  ['is the birth’s', { id: 'pregnancy:birth', title: '', body: '' }],
])('does not change an entry of the same day that %s', async (_description, fields) => {
  const records = buildDiary({ date: '2025-03-04', kinds: ['belly'], ...fields });
  const services = await renderImport(buildDatedImages('2025-03-04'), records);

  await pressButton('Add to 1 day');

  await findHeading('1 photo added');
  expect((await readStoredRecords(services)).entries).toEqual([records.entries[0], expect.anything()]);
});

it('starts each day with the type of the gallery that it was opened from', async () => {
  const services = await renderDiary(buildDiary({}));
  await pressControl('radio', 'Ultrasounds');
  await pressButton('Add photos by date');

  await choosePhotos(services, buildDatedImages('2025-03-04'));

  expect(await screen.findByRole('button', { name: 'Type for Tue, Mar 4, Ultrasound' })).toBeOnTheScreen();
});

describe('a photo without a date and one outside the range', () => {
  let services;

  beforeEach(async () => {
    services = await renderImport(buildDatedImages('2025-03-04', undefined, '2019-08-14'));
  });

  it('each take the chosen day', async () => {
    await pressButton(/^2 photos need a date/);
    await pickValue(/^Photo 1,/, '2025-03-04');
    await pickValue(/^Photo 2,/, '2025-05-10');
    await pressButton('Continue');

    await pressButton('Add to 2 days');

    await findHeading('3 photos added');
    expect(await readDays(services)).toEqual([
      ['2025-03-04', 'other', 'other'],
      ['2025-05-10', 'other'],
    ]);
  });

  it('can take one day together', async () => {
    await pressButton(/^2 photos need a date/);

    await pickValue(/^One day for 2 photos,/, '2025-05-10');
    await pressButton('Continue');

    expect(screen.getByRole('checkbox', { name: /May 10, 2 photos$/ })).toBeChecked();
  });

  it('are left out only after a question', async () => {
    await pressButton('Add to 1 day');
    await pressButton('Add the others');

    await findHeading('1 photo added');
    expect(await readDays(services)).toEqual([['2025-03-04', 'other']]);
  });
});

describe('skips a photo', () => {
  const images = buildDatedImages('2025-03-04', '2025-03-28');

  it('that an earlier import added', async () => {
    const services = await renderImport([images[0]]);
    await pressButton('Add to 1 day');

    await choosePhotos(services, images);

    expect(await screen.findByText(/1 photo that your diary already has is skipped/)).toBeOnTheScreen();
    expect(listAccessibleNames('checkbox', /./)).toEqual([expect.stringContaining('March 28')]);
  });

  it('that the editor added', async () => {
    const services = await renderNewEntry();
    await pickImages(services, 'Library', images[0]);
    await saveEntry();
    await pressButton('Add photos by date');

    await choosePhotos(services, [images[0]]);

    expect(await findHeading('No new photos')).toBeOnTheScreen();
  });

  it('that cannot be read, and says so', async () => {
    await renderImport([buildImage({ width: 0, takenDate: '2025-03-04' }), images[1]]);

    await pressButton('Add to 2 days');

    await findHeading('1 photo added');
    expect(screen.getByText(/A photo couldn’t be saved. It is damaged/)).toBeOnTheScreen();
  });
});
