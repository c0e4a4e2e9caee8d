import { screen } from '@testing-library/react-native';
import { buildBloodPressure } from '@/tests/support/buildBloodPressure';
import {
  buildAppointment,
  buildDiaryEntry,
  buildPregnancy,
  buildWeightRecord,
} from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import { pickValue, pressButton, readStoredRecords, renderApp } from '@/tests/support/renderApp';

async function openClinicVisit(overrides) {
  const services = await renderApp({ records: buildRecordSet(overrides) });
  await pressButton('Clinic visit');
  return services;
}

it('shows the week, month, trimester, due date and last period', async () => {
  await openClinicVisit({ pregnancy: buildPregnancy({ basis: 'lmp', lmpDate: '2025-01-03' }) });

  for (const text of ['24w5d', 'Month 7 · 2nd trimester', 'Oct 10', 'Jan 3']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('omits an unknown last period', async () => {
  await openClinicVisit();

  expect(screen.queryByText('Last period')).toBeNull();
});

it('shows both latest weights', async () => {
  await openClinicVisit({
    weights: [
      buildWeightRecord({ date: '2025-03-01', value: 59.2 }),
      buildWeightRecord({ value: 64.8 }),
      buildWeightRecord({ subject: 'baby', value: 702 }),
    ],
  });

  for (const text of ['64.8 kg', '24w3d · Jun 23 +5.6 kg since Mar 1', '702 g'])
    expect(await screen.findByText(text)).toBeOnTheScreen();
});

it('shows the questions of today’s appointment and not of a later one', async () => {
  await openClinicVisit({
    appointments: [
      buildAppointment({ date: '2025-06-25', note: 'Cramps?' }),
      buildAppointment({ note: 'Flying?' }),
    ],
  });

  expect(await screen.findByText('Cramps?')).toBeOnTheScreen();
  expect(screen.queryByText('Flying?')).toBeNull();
});

it('shows the latest blood pressure', async () => {
  await openClinicVisit({
    bloodPressures: [buildBloodPressure({ date: '2025-06-01', systolic: 110 }), buildBloodPressure()],
  });

  expect(await screen.findByRole('button', { name: /^Blood pressure, 124 over 78/ })).toBeOnTheScreen();
});

it('shows nothing from the diary', async () => {
  await openClinicVisit({ entries: [buildDiaryEntry({ title: 'Private', body: 'Private' })] });

  expect(screen.queryByText(/Private/)).toBeNull();
});

it.each([
  ['1 week, Wed, Jul 2 25w5d', 'Wed, Jul 2, 2025'],
  ['2 weeks, Wed, Jul 9 26w5d', 'Wed, Jul 9, 2025'],
  ['4 weeks, Wed, Jul 23 28w5d', 'Wed, Jul 23, 2025'],
])('starts an appointment in %s', async (rowText, expectedDate) => {
  await openClinicVisit();

  await pressButton(`Add an appointment in ${rowText}`);

  expect(await screen.findByRole('button', { name: `Date, ${expectedDate}` })).toBeOnTheScreen();
});

describe('a booked return', () => {
  it('shows on its row, also when moved by a day', async () => {
    await openClinicVisit();
    await pressButton(/^Add an appointment in 2 weeks/);
    await pickValue(/^Date/, '2025-07-10');

    await pressButton('Save');

    expect(
      await screen.findByRole('button', { name: '2 weeks, Booked: Thu, Jul 10 · Clinic visit' }),
    ).toBeOnTheScreen();
  });

  it('shows beside another appointment of that week', async () => {
    await openClinicVisit({
      appointments: [
        buildAppointment({ date: '2025-07-08', title: 'Scan' }),
        buildAppointment({ date: '2025-07-10' }),
      ],
    });

    expect(await screen.findByText('Booked: Tue, Jul 8 · Scan')).toBeOnTheScreen();
    expect(screen.getByText('Booked: Thu, Jul 10 · Midwife')).toBeOnTheScreen();
  });

  it.each([
    ['Open it', 'Appointment'],
    ['Add another', 'New appointment'],
  ])('asks first, and "%s" opens "%s"', async (choice, expectedHeading) => {
    await openClinicVisit({ appointments: [buildAppointment({ date: '2025-07-09' })] });

    await pressButton(/^2 weeks, Booked/);
    await pressButton(choice);

    expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });
});

describe('the due date', () => {
  const pregnancy = buildPregnancy({ basis: 'lmp', lmpDate: '2025-01-03' });
  let services;

  beforeEach(async () => {
    services = await openClinicVisit({ pregnancy });
    await pressButton(/^Due date/);
  });

  it('opens its editor on a scan dated today at the current week', async () => {
    expect(await screen.findByRole('button', { name: 'Scan date, Wed, Jun 25, 2025' })).toBeOnTheScreen();
    expect(screen.getByText('No change: 24w5d')).toBeOnTheScreen();
  });

  it('moves by the days that the scan adds', async () => {
    await pressButton('More days');
    await pressButton('Save');

    await screen.findByRole('button', { name: /^Due date, Oct 9/ });
    expect((await readStoredRecords(services)).pregnancies).toMatchObject([
      { datingMethod: 'scan', datingDate: '2025-06-25', scanGestDay: 174, lmpDate: '2025-01-03' },
    ]);
  });

  it.each(['Back', 'Save'])('stores nothing and asks nothing on %s without an edit', async (name) => {
    await pressButton(name);

    await screen.findByRole('heading', { name: 'Clinic visit' });
    expect((await readStoredRecords(services)).pregnancies).toEqual([pregnancy]);
  });
});
