import { screen } from '@testing-library/react-native';
import { openSettingsRow } from '@/tests/support/backupFlows';
import { buildBaby, buildPregnancy } from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import { buildImage, pickImages, readStoredImages } from '@/tests/support/diary';
import {
  openTab,
  pickValue,
  pressButton,
  pressControl,
  readStoredRecords,
  renderApp,
  restartApp,
  typeText,
} from '@/tests/support/renderApp';

const pregnancy = buildPregnancy({ outcome: 'birth', endDate: '2025-10-03' });
const bornRecords = buildRecordSet({
  pregnancy,
  babies: [buildBaby({ name: 'Hana', birthWeightGrams: 3380 })],
});

async function openBirthForm(records) {
  const services = await renderApp({ today: '2025-10-06', records });
  await openSettingsRow(/^(Baby has arrived|The birth)/);
  await screen.findByRole('button', { name: /^Date of birth/ });
  return services;
}

async function saveBirth() {
  await pressButton('Save');
  await screen.findByText('Welcome');
}

it.each([
  ['2025-09-18', 0],
  ['2025-09-19', 1],
])('is offered on Today from 37w0d: on %s there are %i offers', async (today, expectedCount) => {
  await renderApp({ today });

  expect(screen.queryAllByRole('button', { name: /^Baby has arrived/ })).toHaveLength(expectedCount);
});

it('lands on the welcome, with everything that was entered', async () => {
  await openBirthForm();
  await pickValue(/^Date of birth/, '2025-10-03');
  await typeText('Name (optional)', ' Hana ');
  await pickValue(/^Time/, '04:12');
  await typeText('Birth weight (optional)', '3,240');
  await typeText('Length (optional)', '50');

  await saveBirth();

  expect(screen.getByRole('heading', { name: 'Hana' })).toBeOnTheScreen();
  for (const text of [/^Fri, Oct 3, 2025 · 4:12.AM$/, '50 cm', '39w0d'])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

it('counts no further', async () => {
  await renderApp({ today: '2025-10-06', records: bornRecords });

  expect(screen.queryByText(/to go|past due/)).toBeNull();
});

it.each(['2025-10-07', '2025-01-02'])('does not accept %s', async (date) => {
  await openBirthForm();

  await pickValue(/^Date of birth/, date);

  expect(screen.getByText('Mon, Oct 6, 2025')).toBeOnTheScreen();
});

it('keeps the birth weight a birth weight when the date moves', async () => {
  await openBirthForm(bornRecords);
  await pickValue(/^Date of birth/, '2025-10-04');
  await saveBirth();

  await openTab('Weights');
  await pressControl('radio', 'Baby');

  expect(
    await screen.findByRole('button', { name: /^3,380 g, Saturday, October 4.*Birth weight$/ }),
  ).toBeOnTheScreen();
});

it('has one birth weight after an undo and a second recording', async () => {
  const services = await renderApp({ today: '2025-10-06', records: bornRecords });
  await openSettingsRow(/^Undo and count again/);
  await pressButton('Count again');
  await pressButton(/^Baby has arrived/);

  await saveBirth();

  expect(await readStoredRecords(services)).toMatchObject({
    babies: [{ birthWeightGrams: 3380 }],
    weights: [],
  });
});

describe('its photo', () => {
  let services;

  beforeEach(async () => {
    services = await openBirthForm();
    await pickImages(services, 'Camera', buildImage());
  });

  it('is stored in an entry on the birth date', async () => {
    await pickValue(/^Date of birth/, '2025-10-03');

    await saveBirth();

    expect(await readStoredRecords(services)).toMatchObject({
      entries: [{ date: '2025-10-03' }],
      photos: { length: 1 },
      drafts: [],
    });
  });

  it('is replaced on the welcome by a later one, and stays in the entry', async () => {
    await pickImages(services, 'Library', buildImage({ subject: 'second' }));

    await saveBirth();

    expect(await readStoredImages(services)).toMatchObject([{ subject: 'second' }, { subject: 'a scan' }]);
  });

  it('survives a kill before Save', async () => {
    services.sqlite.simulateProcessKill();
    await restartApp(services);

    await pressButton('Continue');

    expect(await screen.findByText('1 of 6')).toBeOnTheScreen();
  });
});

it('starts the birth story on the birth date', async () => {
  await renderApp({ today: '2025-10-06', records: bornRecords });

  await pressButton(/^Write the birth story/);

  expect(await screen.findByRole('button', { name: 'Date, Fri, Oct 3, 2025' })).toBeOnTheScreen();
});

it('labels later Calendar rows with the age', async () => {
  await renderApp({ today: '2025-10-06', records: bornRecords });

  await openTab('Calendar');

  expect(screen.getByRole('button', { name: 'Mon, Oct 6, 3 days old, Today' })).toBeOnTheScreen();
});
