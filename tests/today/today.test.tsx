import { screen } from '@testing-library/react-native';
import {
  buildAppointment,
  buildDiaryEntry,
  buildDiaryPhoto,
  buildWeightRecord,
} from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import {
  resumeApp,
  createSeededServices,
  launchApp,
  pressButton,
  renderApp,
} from '@/tests/support/renderApp';

it.each([
  ['2024-12-28', 'Before pregnancy', 0],
  ['2025-05-23', '140 days to go', 50],
  ['2025-10-10', 'Due today', 100],
  ['2025-10-11', '1 day past due', 100],
  ['2025-11-15', '36 days past due', 100],
])('on %s says "%s" at %i percent', async (today, expectedText, expectedPercentage) => {
  await renderApp({ today });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expectedPercentage });
});

it('shows the length and a size comparison', async () => {
  await renderApp();

  expect(screen.getByText('About 30 cm, as long as an ear of corn')).toBeOnTheScreen();
});

it('shows the length in inches when the unit is pounds', async () => {
  await renderApp({ records: buildRecordSet({ settings: { weightUnit: 'lb' } }) });

  expect(screen.getByText(/^About 12 in/)).toBeOnTheScreen();
});

it('shows no size before week 4', async () => {
  await renderApp({ today: '2025-01-30' });

  expect(screen.getByRole('button', { name: 'This week, The very first days' })).toBeOnTheScreen();
});

it('leaves out the days on the first day of a week', async () => {
  await renderApp({ today: '2025-06-20' });

  expect(screen.getByRole('heading', { name: '24 weeks 0 days' })).toHaveTextContent('24weeks');
});

it('explains the month on a tap', async () => {
  await renderApp({ today: '2025-08-29' });

  await pressButton('Month 9 of 10, 3rd trimester, Day 238 of 280');

  expect(screen.getByText(/nine calendar months. Month 9 is weeks 32–35, Aug 15 – Sep 11/)).toBeOnTheScreen();
});

it('advances at midnight', async () => {
  const services = await createSeededServices();
  let now = new Date(2025, 4, 1, 23, 59, 59, 900);
  services.clock.getNow = () => now;
  await launchApp(services);
  expect(screen.getByText('162 days to go')).toBeOnTheScreen();

  now = new Date(2025, 4, 2, 0, 0, 0);

  expect(await screen.findByText('161 days to go')).toBeOnTheScreen();
});

it('advances on resume', async () => {
  const services = await renderApp({ today: '2025-05-01' });

  services.clock.setNow(new Date(2025, 9, 5, 18));
  resumeApp();

  expect(screen.getByText('5 days to go')).toBeOnTheScreen();
});

it('shows the entry with the latest date', async () => {
  const latestEntry = buildDiaryEntry({ date: '2025-06-23', title: 'She waved' });
  const entries = [latestEntry, buildDiaryEntry({ date: '2025-05-01' })];
  await renderApp({
    records: buildRecordSet({ entries, photos: [buildDiaryPhoto({ entryId: latestEntry.id })] }),
  });

  expect(await screen.findByRole('button', { name: 'Latest entry · Jun 23, She waved' })).toBeOnTheScreen();
});

it('shows the weight with the latest date', async () => {
  const weights = [
    buildWeightRecord({ date: '2025-06-23', value: 64.8 }),
    buildWeightRecord({ date: '2025-05-01' }),
  ];
  await renderApp({ records: buildRecordSet({ weights }) });

  expect(await screen.findByRole('button', { name: 'Weight, 64.8 kg, Jun 23' })).toBeOnTheScreen();
});

it('opens the baby’s graph from a baby weight', async () => {
  await renderApp({
    records: buildRecordSet({ weights: [buildWeightRecord({ subject: 'baby', value: 702 })] }),
  });

  await pressButton(/^Baby, 702 g/);

  expect(await screen.findByRole('radio', { name: 'Baby' })).toBeChecked();
});

it('follows the new time zone after a flight', async () => {
  const services = await renderApp({ today: '2025-05-01' });

  services.clock.getTimeZone = () => 'Pacific/Kiritimati';
  resumeApp();

  expect(screen.getByText('161 days to go')).toBeOnTheScreen();
});

it('follows the 24-hour switch', async () => {
  const services = await renderApp({
    records: buildRecordSet({ appointments: [buildAppointment({ time: '15:30' })] }),
  });

  services.clock.uses24HourClock = () => true;
  resumeApp();

  expect(await screen.findByText('Midwife, 15:30')).toBeOnTheScreen();
});
