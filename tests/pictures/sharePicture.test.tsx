import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { encodeFakeImage } from '@/dev/fakes/fakePhotoServices';
import { buildBaby, buildPregnancy } from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import { buildDiary } from '@/tests/support/diary';
import { failOperations, pressButton, pressControl, renderApp } from '@/tests/support/renderApp';

async function sharePicture({ sharedFiles }) {
  sharedFiles.clear();
  await pressButton('Share picture');
  await waitFor(() => expect(sharedFiles.size).toBe(1));
}

describe('the week’s card', () => {
  async function openWeekCard(recordFields) {
    const services = await renderApp({ records: buildRecordSet(recordFields) });
    await pressButton(/^This week/);
    await pressButton('Share this week');
    await screen.findByRole('heading', { name: 'Share week 24' });
    return services;
  }

  it('is shown before anything is shared', async () => {
    const services = await openWeekCard();

    expect(screen.getByRole('img', { name: '24 weeks, About as long as an ear of corn' })).toBeOnTheScreen();
    expect(services.sharedFiles.size).toBe(0);
  });

  it('is shared as a capture of 1080 × 1350 pixels', async () => {
    const services = await openWeekCard();

    await sharePicture(services);

    expect([...services.sharedFiles]).toEqual([
      ['week-24.jpg', encodeFakeImage({ width: 1080, height: 1350, subject: 'capture' })],
    ]);
  });

  it('can be shared again', async () => {
    const services = await openWeekCard();
    await sharePicture(services);

    await sharePicture(services);

    expect([...services.sharedFiles.keys()]).toEqual(['week-24.jpg']);
  });

  it('holds the name and the due date only on request', async () => {
    await openWeekCard({ babies: [buildBaby({ name: 'Pip' })] });
    expect(screen.queryByRole('img', { name: /Pip|Due/ })).toBeNull();

    await pressControl('checkbox', 'Show the name');
    await pressControl('checkbox', 'Show the due date');

    expect(screen.getByRole('img', { name: /, Pip · Due Oct 10, 2025$/ })).toBeOnTheScreen();
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('with babyDrawingVisible %s holds %i drawings', async (babyDrawingVisible, expectedCount) => {
    await openWeekCard({ settings: { babyDrawingVisible } });

    const card = within(screen.getByRole('img', { name: /^24 weeks, About/ }));
    expect(card.queryAllByTestId('baby-drawing', { includeHiddenElements: true })).toHaveLength(
      expectedCount,
    );
  });

  it('names a full disk', async () => {
    failOperations(await openWeekCard(), /^writeFile/);

    await pressButton('Share picture');

    expect(
      await screen.findByText(/^The picture couldn’t be shared. Your phone is out of space/),
    ).toBeOnTheScreen();
  });
});

describe('the birth announcement', () => {
  let services;

  beforeEach(async () => {
    const records = {
      ...buildDiary({ id: 'pregnancy:birth', date: '2025-10-03', kinds: ['other'] }),
      pregnancies: [buildPregnancy({ outcome: 'birth', endDate: '2025-10-03' })],
      babies: [buildBaby({ name: 'Hana', birthWeightGrams: 3240 })],
    };
    services = await renderApp({ records, today: '2025-10-06' });
    await pressButton('Share the news');
    await screen.findByRole('img', { name: 'Welcome, Hana, Fri, Oct 3, 2025, 3,240 g' });
  });

  function firePhotoEvent(eventName) {
    const photo = screen.getAllByTestId('stored-photo', { includeHiddenElements: true }).at(-1);
    fireEvent(photo, eventName, { nativeEvent: {} });
  }

  it('waits for its photo', () => {
    expect(screen.getByRole('button', { name: 'Share picture' })).toBeDisabled();
  });

  it('is shared once its photo is displayed', async () => {
    firePhotoEvent('display');

    await sharePicture(services);

    expect([...services.sharedFiles.keys()]).toEqual(['welcome.jpg']);
  });

  it('is not shared with a missing photo', async () => {
    firePhotoEvent('error');

    expect(await screen.findByText(/can’t be found on this phone/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share picture' })).toBeDisabled();
  });

  it('can be shared without the missing photo', async () => {
    firePhotoEvent('error');

    await pressControl('checkbox', 'Show the photo');

    expect(screen.getByRole('button', { name: 'Share picture' })).toBeEnabled();
  });

  it('can leave out the weight', async () => {
    await pressControl('checkbox', 'Show the birth details');

    expect(screen.getByRole('img', { name: 'Welcome, Hana, Fri, Oct 3, 2025' })).toBeOnTheScreen();
  });
});
