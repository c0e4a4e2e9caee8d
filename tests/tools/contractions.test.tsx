import { screen, waitFor } from '@testing-library/react-native';
import * as rules from '@/src/shared/contractions/contractionRules';
import { buildPregnancy } from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import {
  failOperations,
  pickValue,
  pressButton,
  readStoredRecords,
  renderApp,
  restartApp,
  resumeApp,
  typeText,
} from '@/tests/support/renderApp';
import { buildContraction, freezeClock, openRoute, pressButtonAt } from '@/tests/support/tools';

const START = 'Start a contraction';
const STOP = 'Stop the timer';

async function openTimer({ today = '2025-09-26', ...records } = {}) {
  const services = await renderApp({ today, records: buildRecordSet(records) });
  await openRoute('Contractions');
  return services;
}

async function readDurations(services) {
  return (await readStoredRecords(services)).contractions.map(({ durationSeconds }) => durationSeconds);
}

async function startAndKill(dateTime) {
  const services = await openTimer();
  await pressButtonAt(services, dateTime, START);
  await waitFor(async () => expect(await readDurations(services)).toEqual([null]));
  await restartApp(services);
  await openRoute('Contractions');
  return services;
}

afterEach(() => jest.restoreAllMocks());

it('reads 5:30 apart and 50 s long for starts at 3:00, 3:06 and 3:11', async () => {
  const services = await openTimer();

  for (const [start, end] of [
    ['03:00:00', '03:00:40'],
    ['03:06:00', '03:06:50'],
    ['03:11:00', '03:12:00'],
  ]) {
    await pressButtonAt(services, `2025-09-26T${start}`, START);
    await pressButtonAt(services, `2025-09-26T${end}`, STOP);
  }

  expect(await screen.findByLabelText('3 contractions, 5:30 apart, 50 s long')).toBeOnTheScreen();
});

it('takes a double tap as one start', async () => {
  const services = await openTimer();

  await pressButtonAt(services, '2025-09-26T03:00:00.000', START);
  await pressButtonAt(services, '2025-09-26T03:00:00.200', STOP);

  expect(await readDurations(services)).toEqual([null]);
});

it('keeps timing across a kill and midnight', async () => {
  const services = await startAndKill('2025-09-26T23:59:30');

  await pressButtonAt(services, '2025-09-27T00:00:25', STOP);

  await waitFor(async () => expect(await readDurations(services)).toEqual([55]));
});

it('keeps timing across the end of summer time', async () => {
  const services = await openTimer();
  services.clock.getTimeZone = () => 'Pacific/Auckland';
  resumeApp();

  await pressButtonAt(services, '2025-04-05T13:59:30', START);
  await pressButtonAt(services, '2025-04-05T14:00:25', STOP);

  await waitFor(async () => expect(await readDurations(services)).toEqual([55]));
});

it.each([
  ['Yes, stop it', [null]],
  ['Yes, and a new one is starting', [null, null]],
  ['No, it lasted 4:00', [240]],
])('asks about a timer left running, and takes "%s"', async (answer, expected) => {
  const services = await openTimer();
  await pressButtonAt(services, '2025-09-26T03:00:00', START);
  await pressButtonAt(services, '2025-09-26T03:04:00', STOP);

  await pressButton(answer);

  await screen.findByRole('button', { name: /^3:00\sAM, (Not timed|240 s)/ });
  expect(await readDurations(services)).toEqual(expected);
});

it('asks about a timer after the clock was set back', async () => {
  const services = await openTimer();
  await pressButtonAt(services, '2025-09-26T03:00:00', START);

  await pressButtonAt(services, '2025-09-26T02:00:40', STOP);

  expect(await screen.findByText('Was the timer left running?')).toBeOnTheScreen();
});

it('renders only the clock when a second passes', async () => {
  const services = await openTimer();
  await pressButtonAt(services, '2025-09-26T03:00:00', START);
  await screen.findByText('0:00');
  const summarize = jest.spyOn(rules, 'summarizeContractions');

  freezeClock(services, '2025-09-26T03:00:20');

  await screen.findByText('0:20');
  expect(summarize).not.toHaveBeenCalled();
});

it('says before 37 weeks that regular contractions mean calling now', async () => {
  await openTimer({ today: '2025-09-18' });

  expect(
    await screen.findByText(/^Before 37 weeks, regular contractions mean calling now/),
  ).toBeOnTheScreen();
});

it('shows a failed write, and no timer', async () => {
  const services = await openTimer();
  failOperations(services, /INSERT/);

  await pressButton(START);

  await screen.findByText(/^This couldn’t be saved/);
  expect(await screen.findByRole('button', { name: START })).toBeOnTheScreen();
});

describe('a stored contraction', () => {
  let services;

  beforeEach(async () => {
    services = await openTimer({ contractions: [buildContraction('2025-09-26T11:50Z')] });
    await pressButton(/^11:50\sAM, 50 s/);
  });

  it('can be corrected', async () => {
    await typeText('Length in seconds', '65');
    await pickValue(/^Time/, '11:45');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /^11:45\sAM, 65 s/ })).toBeOnTheScreen();
  });

  it('can be deleted', async () => {
    await pressButton('Delete contraction');

    await screen.findByText('Contraction deleted');
    expect(await readDurations(services)).toEqual([]);
  });
});

it('notes when the waters broke, and says to call', async () => {
  await openTimer();

  await pressButton(/^Waters broke/);
  await pickValue(/^Time/, '11:15');
  await pressButton('Save');

  await screen.findByRole('button', { name: /^Waters broke, 11:15\sAM/ });
  expect(screen.getByText(/^Your waters have broken. Call now/)).toBeOnTheScreen();
});

it('shows the record and no timer after the birth', async () => {
  await openTimer({
    pregnancy: buildPregnancy({ outcome: 'birth', endDate: '2025-09-26' }),
    contractions: [buildContraction('2025-09-26T03:00Z')],
  });

  await screen.findByRole('button', { name: /^3:00\sAM, 50 s/ });
  expect(screen.queryByRole('button', { name: START })).toBeNull();
});
