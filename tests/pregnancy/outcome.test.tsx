import { screen } from '@testing-library/react-native';
import { buildDiaryEntry, buildPregnancy, buildWeightRecord } from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import {
  openTab,
  pickValue,
  pressButton,
  readStoredRecords,
  renderApp,
  typeText,
} from '@/tests/support/renderApp';

const BORN = { outcome: 'birth', endDate: '2025-10-03' };
const ENDED = { outcome: 'ended', endDate: '2025-06-20' };

function renderOutcome(outcomeFields, today) {
  return renderApp({ today, records: buildRecordSet({ pregnancy: buildPregnancy(outcomeFields) }) });
}

describe('a birth', () => {
  async function openBirthForm() {
    const services = await renderApp({ today: '2025-10-06' });
    await pressButton(/^Baby has arrived/);
    await pickValue(/^Date of birth/, '2025-10-03');
    return services;
  }

  it.each([
    ['2025-09-18', 0],
    ['2025-09-19', 1],
  ])('is offered on Today from 37w0d: on %s there are %i offers', async (today, expectedCount) => {
    await renderApp({ today });

    expect(screen.queryAllByRole('button', { name: /^Baby has arrived/ })).toHaveLength(expectedCount);
  });

  it('makes Today say born at 39w0d and count no further', async () => {
    await openBirthForm();

    await pressButton('Save');

    expect(await screen.findByText('Born at 39w0d')).toBeOnTheScreen();
    expect(screen.queryByText(/to go|past due/)).toBeNull();
  });

  it('saves the birth weight as a baby weight', async () => {
    const services = await openBirthForm();

    await typeText('Birth weight (optional)', '3,380');
    await pressButton('Save');

    await screen.findByText('Born at 39w0d');
    expect((await readStoredRecords(services)).weights).toMatchObject([
      { subject: 'baby', date: '2025-10-03', value: 3380 },
    ]);
  });

  it('offers no future date', async () => {
    await openBirthForm();

    await pickValue(/^Date of birth/, '2025-10-07');

    expect(screen.getByText('Mon, Oct 6, 2025')).toBeOnTheScreen();
  });

  it('labels later Calendar rows with the age', async () => {
    await renderOutcome(BORN, '2025-10-06');

    await openTab('Calendar');

    expect(screen.getByRole('button', { name: 'Mon, Oct 6, 3 days old, Today' })).toBeOnTheScreen();
  });
});

describe('a loss', () => {
  const ASSUMING_WORDS = /baby|mother|congratulations|to go|due|trimester|size|window/i;

  it('keeps every record', async () => {
    const records = buildRecordSet({ entries: [buildDiaryEntry()], weights: [buildWeightRecord()] });
    const services = await renderApp({ records });

    await pressButton('Settings');
    await pressButton(/^End this pregnancy/);
    await pressButton('Stop counting');

    await screen.findByRole('heading', { name: 'Take your time' });
    expect(await readStoredRecords(services)).toMatchObject({
      pregnancy: { outcome: 'ended', endDate: '2025-06-25' },
      entries: records.entries,
      weights: records.weights,
    });
  });

  it.each(['Today', 'Calendar'])('leaves no word on %s that assumes a baby', async (tabName) => {
    await renderOutcome(ENDED, '2025-06-25');

    await openTab(tabName);

    expect(screen.queryAllByText(ASSUMING_WORDS)).toEqual([]);
  });

  it('leaves no word on the clinic view that assumes a baby', async () => {
    await renderOutcome(ENDED, '2025-06-25');

    await pressButton('Clinic visit');

    expect(screen.queryAllByText(ASSUMING_WORDS)).toEqual([]);
  });
});

it.each([BORN, ENDED])('counts again after the outcome $outcome is undone', async (outcomeFields) => {
  await renderOutcome(outcomeFields, '2025-10-06');

  await pressButton('Settings');
  await pressButton(/^Undo and count again/);
  await pressButton('Count again');
  await pressButton('Back');

  expect(await screen.findByText('4 days to go')).toBeOnTheScreen();
});
