import { screen } from '@testing-library/react-native';
import { findHeading } from '@/tests/support/backupFlows';
import { buildAppointment, buildPregnancy } from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import { pressButton, pressControl, renderApp } from '@/tests/support/renderApp';

async function openGuide(options) {
  await renderApp(options);
  await pressButton('Week guide');
  await screen.findByRole('radio', { checked: true });
}

it('opens from this week’s line, with the dates, length and weight', async () => {
  await renderApp();

  await pressButton(/^This week, Starting to startle/);

  await findHeading('Week 24');
  for (const text of ['Jun 20 – Jun 26 · this week', '30 cm', '665 g']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('shows the week that is chosen in the strip', async () => {
  await openGuide();

  await pressControl('radio', 'Week 27');

  await findHeading('Filling out');
  expect(screen.getByText('Jul 11 – Jul 17 · in 3 weeks')).toBeOnTheScreen();
});

it('shares the week that is shown', async () => {
  await openGuide();
  await pressControl('radio', 'Week 20');

  await pressButton('Share this week');

  expect(await findHeading('Share week 20')).toBeOnTheScreen();
});

it('returns to the current week', async () => {
  await openGuide();
  await pressControl('radio', 'Week 3');

  await pressButton('Go to this week');

  expect(screen.getByRole('radio', { name: 'Week 24, this week' })).toBeChecked();
});

it.each([
  ['2024-12-28', 'Week 0'],
  ['2025-11-15', 'Week 42'],
])('opens on %s at the nearest page, %s', async (today, name) => {
  await openGuide({ today });

  expect(screen.getByRole('radio', { name })).toBeChecked();
});

it('lists a test window that began in an earlier week', async () => {
  await openGuide({ today: '2025-07-04' });

  expect(screen.getByRole('button', { name: 'Glucose test window, Now, until Jul 24' })).toBeOnTheScreen();
});

it('lists only the appointments of the week', async () => {
  const appointments = [
    buildAppointment({ title: 'Scan', date: '2025-06-26', time: null }),
    buildAppointment({ title: 'Tour', date: '2025-06-27', time: null }),
  ];
  await openGuide({ records: buildRecordSet({ appointments }) });

  expect(await screen.findByRole('button', { name: 'Scan, Thu, Jun 26' })).toBeOnTheScreen();
  expect(screen.queryByText('Tour')).toBeNull();
});

describe('with twins', () => {
  beforeEach(() =>
    openGuide({
      today: '2025-09-19',
      records: buildRecordSet({ pregnancy: buildPregnancy({ activeBabies: 'both' }) }),
    }),
  );

  it('says that the page is for one baby', () => {
    expect(screen.getByText(/^This page is for one baby/)).toBeOnTheScreen();
  });

  it('shows no typical weight', () => {
    expect(screen.queryByText('typical weight')).toBeNull();
  });
});
