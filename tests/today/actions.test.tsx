import { screen } from '@testing-library/react-native';
import { findHeading, openSettingsRow } from '@/tests/support/backupFlows';
import { buildBloodPressure } from '@/tests/support/buildBloodPressure';
import { buildPregnancy, buildWeightRecord } from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import { pressButton, renderApp } from '@/tests/support/renderApp';

function buildOptions(today, pregnancyFields) {
  return { today, records: buildRecordSet({ pregnancy: buildPregnancy(pregnancyFields) }) };
}

it.each([
  ['before the pregnancy', '2024-12-28', {}],
  ['in week 24', '2025-06-25', {}],
  ['after a birth', '2025-10-06', { outcome: 'birth', endDate: '2025-10-03' }],
  ['after a loss', '2025-06-25', { outcome: 'ended', endDate: '2025-06-24' }],
])('opens When to call in two taps %s', async (_name, today, pregnancyFields) => {
  await renderApp(buildOptions(today, pregnancyFields));

  await pressButton('More');
  await pressButton('When to call, Signs that should not wait');

  expect(await findHeading('When to call')).toBeOnTheScreen();
});

it('starts a contraction in two taps from week 37', async () => {
  await renderApp({ today: '2025-09-19' });

  await pressButton('Contractions');
  await pressButton(/^Start/);

  expect(await screen.findByRole('button', { name: /^Stop/ })).toBeOnTheScreen();
});

it('returns from a tool to Today, and not to More', async () => {
  await renderApp();
  await pressButton('More');
  await pressButton(/^Hospital bag/);

  await pressButton('Back');

  expect(await findHeading('Today')).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'More' })).toBeNull();
});

it('opens a new weight from its quick action', async () => {
  await renderApp({ records: buildRecordSet({ weights: [buildWeightRecord()] }) });
  await screen.findByRole('button', { name: /^Weight, \d/ });

  await pressButton('Weight');

  expect(await findHeading('New weight')).toBeOnTheScreen();
});

it('opens the announcement from the welcome', async () => {
  await renderApp(buildOptions('2025-10-06', { outcome: 'birth', endDate: '2025-10-03' }));

  await pressButton('Share the news');

  expect(await findHeading('Share the news')).toBeOnTheScreen();
});

it('shows the hospital bag in week 34', async () => {
  await renderApp({ today: '2025-08-29' });

  expect(await screen.findByRole('button', { name: /^Hospital bag, 0 of/ })).toBeOnTheScreen();
});

describe('once a blood pressure is stored', () => {
  beforeEach(async () => {
    await renderApp({ records: buildRecordSet({ bloodPressures: [buildBloodPressure()] }) });
    await screen.findByRole('button', { name: /^Blood pressure, 124/ });
  });

  it('shows the latest reading', () => {
    expect(screen.getByText(/^124\/78/)).toBeOnTheScreen();
  });

  it('opens a new reading from a quick action', async () => {
    await pressButton('Blood pressure');

    expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });
});

it.each(['Your clinic', 'Reminders'])('opens %s from Settings', async (name) => {
  await renderApp();

  await openSettingsRow(name);

  expect(await findHeading(name)).toBeOnTheScreen();
});
