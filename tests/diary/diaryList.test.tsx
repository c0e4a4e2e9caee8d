import { fireEventAsync, screen } from '@testing-library/react-native';
import { buildPregnancy } from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import {
  buildDiary,
  buildImage,
  listAccessibleNames,
  openEditor,
  pickImages,
  renderDiary,
  saveEntry,
} from '@/tests/support/diary';
import {
  createSeededServices,
  failOperations,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  readStoredRecords,
  typeText,
} from '@/tests/support/renderApp';

const LOSS = { outcome: 'ended', endDate: '2025-06-01' };

describe('the list', () => {
  it('shows the empty state with an Add button', async () => {
    await renderDiary();

    expect(await screen.findByRole('heading', { name: 'No entries yet' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add' })).toBeOnTheScreen();
  });

  it('shows the newest entry first, under month headings', async () => {
    await renderDiary(
      buildDiary({ title: 'Older', date: '2025-05-30' }, { title: 'Newer', date: '2025-06-23' }),
    );

    expect(
      (await screen.findAllByText(/^(Month \d|Older|Newer)$/)).map(({ props }) => props.children),
    ).toEqual(['Month 7', 'Newer', 'Month 6', 'Older']);
  });

  it('shows the week label, the date and an excerpt on one line', async () => {
    await renderDiary(buildDiary({ date: '2025-06-23', body: '\nFirst line\n\nSecond line' }));

    expect(await screen.findByRole('button', { name: /^A title/ })).toHaveTextContent(
      '24w3dMon, Jun 23A titleFirst line Second line',
    );
  });

  it('names the untitled entry of the birth', async () => {
    await renderDiary(buildDiary({ id: 'pregnancy:birth', title: '', body: '', kinds: ['other'] }));

    expect(await screen.findByText('The birth')).toBeOnTheScreen();
  });

  it('does not say what the hidden photos of a loss show', async () => {
    await renderDiary({
      ...buildDiary({ title: '', body: '', kinds: ['belly'] }),
      pregnancies: [buildPregnancy(LOSS)],
    });

    expect(await screen.findByRole('button', { name: /^Put away,/ })).toBeOnTheScreen();
  });

  it.each([
    ['birth', 'After the birth', '22 days old'],
    ['ended', 'Afterward', 'afterward'],
  ])('stops counting weeks after the outcome %s', async (outcome, heading, label) => {
    const pregnancy = buildPregnancy({ outcome, endDate: '2025-06-01' });
    await renderDiary({ ...buildDiary({ date: '2025-06-23' }), pregnancies: [pregnancy] });

    expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  it('mentions no scan or belly in the empty state after a loss', async () => {
    await renderDiary(buildRecordSet({ pregnancy: buildPregnancy(LOSS) }));

    expect(await screen.findByText(/^This space is yours/)).toBeOnTheScreen();
    expect(screen.queryByText(/scan|belly|baby/i)).toBeNull();
  });

  it('loads after Retry when the first read fails', async () => {
    const services = await createSeededServices({ records: buildDiary({ title: 'Kicks' }) });
    failOperations(services, /FROM diary_entry/);
    await launchApp(services);
    await openTab('Diary');
    await screen.findByRole('button', { name: 'Retry' });

    services.disk.beforeOperation = () => undefined;
    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: /^Kicks,/ })).toBeOnTheScreen();
  });
});

describe('search', () => {
  beforeEach(async () => {
    await renderDiary(
      buildDiary(
        { title: 'First scan', date: '2025-03-04' },
        { title: 'Picnic', date: '2025-06-08' },
        { title: 'Waving', body: 'During the SCAN', date: '2025-06-23' },
      ),
    );
    await pressButton('Search');
  });

  it('matches titles and text', async () => {
    await typeText('Search titles and text', 'scan');

    await screen.findByText('2 entries');
    expect(listAccessibleNames('button', / weeks /)).toEqual([
      'Waving, 24 weeks 3 days, Monday, June 23',
      'First scan, 8 weeks 4 days, Tuesday, March 4',
    ]);
  });

  it('says when nothing matches', async () => {
    await typeText('Search titles and text', '%');

    expect(await screen.findByRole('heading', { name: 'Nothing found' })).toBeOnTheScreen();
  });
});

describe('galleries', () => {
  const records = buildDiary(
    { date: '2025-06-20', kinds: ['belly', 'ultrasound'] },
    { date: '2025-03-28', kinds: ['other', 'belly'] },
    { date: '2025-05-23', kinds: ['belly'] },
  );

  async function openComparison() {
    await renderDiary(records);
    await pressControl('radio', 'Belly');
    await pressButton('Compare');
  }

  it('shows the photos of one type in week order', async () => {
    await renderDiary(records);

    await pressControl('radio', 'Belly');

    await screen.findByRole('button', { name: 'Compare' });
    expect(listAccessibleNames('button', /^(Belly|Ultrasound|Other),/)).toEqual([
      'Belly, 12 weeks 0 days, Friday, March 28',
      'Belly, 20 weeks 0 days, Friday, May 23',
      'Belly, 24 weeks 0 days, Friday, June 20',
    ]);
  });

  it('opens the viewer at the pressed photo', async () => {
    await renderDiary(records);
    await pressControl('radio', 'Belly');

    await pressButton(/^Belly, 20 weeks/);

    expect(await screen.findByText('Belly · 2 / 3')).toBeOnTheScreen();
  });

  it('gives a photo added from a gallery the type of that gallery', async () => {
    const services = await renderDiary(buildDiary({}));
    await pressControl('radio', 'Ultrasounds');
    await pressButton('Add');

    await pickImages(services, 'Camera', buildImage());
    await saveEntry();

    expect((await readStoredRecords(services)).photos).toMatchObject([{ kind: 'ultrasound' }]);
  });

  it('shows a photo saved from a long gallery', async () => {
    const services = await renderDiary(
      buildDiary(...Array(20).fill({ date: '2025-03-28', kinds: ['ultrasound'] })),
    );
    await pressControl('radio', 'Ultrasounds');
    await pressButton('Add');

    await pickImages(services, 'Camera', buildImage());
    await saveEntry();

    expect(await screen.findByRole('button', { name: /^Ultrasound, 24 weeks 5 days/ })).toBeOnTheScreen();
  });

  it('shows the list after saving an entry that the gallery does not hold', async () => {
    await renderDiary(records);
    await pressControl('radio', 'Ultrasounds');
    await pressButton('Add');

    await typeText('Title', 'Words only');
    await saveEntry();

    expect(await screen.findByRole('button', { name: /^Words only,/ })).toBeOnTheScreen();
  });

  it('opens an entry at the photo that the viewer shows', async () => {
    await renderDiary(records);
    await pressControl('radio', 'Ultrasounds');
    await pressButton(/^Ultrasound, 24 weeks/);

    await pressButton('Open entry');

    expect(await screen.findByText('Ultrasound · 2 / 2')).toBeOnTheScreen();
  });

  it('offers only the galleries that hold photos after a loss', async () => {
    await renderDiary({ ...buildDiary({ kinds: ['ultrasound'] }), pregnancies: [buildPregnancy(LOSS)] });

    await pressButton('Show');

    expect(await screen.findByRole('radio', { name: 'Ultrasounds' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Belly' })).toBeNull();
  });

  it('compares the first and the latest belly photo', async () => {
    await openComparison();

    expect(await screen.findByLabelText(/^Left: 12 weeks/)).toHaveTextContent(/12w0d/);
    expect(screen.getByLabelText(/^Right: 24 weeks/)).toHaveTextContent(/24w0d/);
  });

  it('compares a chosen belly photo', async () => {
    await openComparison();

    const [leftChoice] = await screen.findAllByRole('radio', { name: /^20 weeks/ });
    await fireEventAsync.press(leftChoice);

    expect(screen.getByText('4 weeks apart')).toBeOnTheScreen();
  });
});

it('forgets a search once the diary is empty', async () => {
  await renderDiary(buildDiary({ title: 'Picnic' }));
  await pressButton('Search');
  await typeText('Search titles and text', 'picnic');
  await openEditor('Picnic');
  await pressButton('Delete entry');
  await pressButton('Delete');

  await pressButton('Add');
  await typeText('Title', 'Kicks');
  await saveEntry();

  expect(await screen.findByRole('button', { name: /^Kicks,/ })).toBeOnTheScreen();
});
