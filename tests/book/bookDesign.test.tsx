import { screen } from '@testing-library/react-native';
import { findHeading, openSettingsRow } from '@/tests/support/backupFlows';
import { buildPhotoDiary } from '@/tests/support/book';
import { buildBaby, buildPregnancy } from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import { listAccessibleNames } from '@/tests/support/diary';
import {
  failOperations,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from '@/tests/support/renderApp';

const ITEMS = [
  { date: '2025-03-28', title: 'First bump', kind: 'belly' },
  { date: '2025-05-23', title: 'The scan', kind: 'ultrasound' },
  { date: '2025-06-20', title: 'Kicks', kind: 'belly' },
];

async function openBook(records = buildPhotoDiary(ITEMS)) {
  const services = await renderApp({ records });
  await openSettingsRow(/^Your book/);
  return services;
}

const findButton = (name) => screen.findByRole('button', { name });

it('explains why an empty diary has no book', async () => {
  await openBook(buildRecordSet());

  expect(await findHeading('No pages yet')).toBeOnTheScreen();
});

it('offers the choice of entries when all are left out', async () => {
  await openBook(buildPhotoDiary([{ title: 'Kicks', isExcludedFromBook: 1 }]));
  await pressButton('Choose what goes in');

  await pressControl('checkbox', /^Kicks/);
  await pressButton('Back');

  expect(await findButton('What goes in, 1 entry')).toBeOnTheScreen();
});

describe('the title', () => {
  it('is remembered after a restart', async () => {
    const services = await openBook();
    await pressButton(/^Title and dedication/);
    await typeText('Title', ' Our Year ');
    await pressButton('Save');
    await findButton('Title and dedication, Our Year');

    await restartApp(services);
    await openSettingsRow(/^Your book/);

    expect(await findButton('Title and dedication, Our Year')).toBeOnTheScreen();
  });

  it('is refused over its limit', async () => {
    await openBook();
    await pressButton(/^Title and dedication/);

    await typeText('Title', 'a'.repeat(61));

    expect(await screen.findByText('1 character too long. The limit is 60.')).toBeOnTheScreen();
  });
});

it('shows a saved dedication in the preview', async () => {
  await openBook();
  await pressButton(/^Title and dedication/);
  await typeText('Dedication (optional)', 'For Grandma');
  await pressButton('Save');

  await pressButton('Preview: Dedication');

  expect(await screen.findByText('For Grandma')).toBeOnTheScreen();
});

it.each([
  ['Ultrasound, May 23, 2025', 'Cover photo, Ultrasound · 20w0d'],
  ['No photo', 'Cover photo, No photo'],
])('takes %s for the cover', async (choiceName, expectedName) => {
  await openBook();
  await pressButton('Cover photo, Belly · 24w0d');

  await pressControl('radio', choiceName);
  await pressButton('Back');

  expect(await findButton(expectedName)).toBeOnTheScreen();
});

describe('What goes in', () => {
  let services;

  beforeEach(async () => {
    services = await openBook();
    await pressButton('What goes in, All 3 entries');
  });

  it('counts an entry that is left out', async () => {
    await pressControl('checkbox', /^The scan/);
    await pressButton('Back');

    expect(await findButton('What goes in, 2 of 3 entries · 1 left out')).toBeOnTheScreen();
  });

  it('takes the belly sequence out of the preview', async () => {
    await pressControl('checkbox', /^How you grew/);
    await screen.findByRole('checkbox', { name: /^How you grew/, checked: false });
    await pressButton('Back');

    await findButton('Preview: Title page');
    expect(listAccessibleNames('button', /^Preview/)).toEqual([
      'Preview: Cover',
      'Preview: Month 7',
      'Preview: Kicks',
      'Preview: Title page',
    ]);
  });

  it('keeps an entry checked if the change was not saved', async () => {
    await screen.findByRole('checkbox', { name: /^The scan/ });
    failOperations(services, /INSERT/);

    await pressControl('checkbox', /^The scan/);

    await screen.findByText(/^This couldn’t be saved/);
    expect(screen.getByRole('checkbox', { name: /^The scan/ })).toBeChecked();
  });
});

it('turns from one chapter of the preview to the one before', async () => {
  await openBook();
  await pressButton('Preview: Month 7');

  await pressButton('Previous chapter');

  expect(await screen.findByRole('img', { name: 'Ultrasound, May 23, 2025' })).toBeOnTheScreen();
});

it('shows the whole text of a long entry in the preview', async () => {
  const body = `${'A long day. '.repeat(100)}The end.`;
  await openBook(buildPhotoDiary([{ date: '2025-06-20', body }]));

  await pressButton('Preview: Month 7');

  expect(await screen.findByText(body)).toBeOnTheScreen();
});

describe('after a loss', () => {
  const pregnancy = buildPregnancy({ outcome: 'ended', endDate: '2025-06-24' });

  beforeEach(() => openBook(buildPhotoDiary(ITEMS, { pregnancy, babies: [buildBaby({ name: 'Hana' })] })));

  it('says that the photos that are put away go into the book', async () => {
    expect(
      await screen.findByText(/^Your photos are put away here, but they are in the book/),
    ).toBeOnTheScreen();
  });

  it('previews no entry unasked', async () => {
    await findButton('Preview: Title page');

    expect(listAccessibleNames('button', /^Preview/)).toEqual(['Preview: Cover', 'Preview: Title page']);
  });

  it('offers only the entries', async () => {
    await pressButton(/^What goes in/);

    await findHeading('Entries');
    expect(screen.getAllByRole('checkbox')).toHaveLength(3);
  });
});
