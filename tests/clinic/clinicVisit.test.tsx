import { screen } from '@testing-library/react-native';
import {
  buildAppointment,
  buildDiaryEntry,
  buildPregnancy,
  buildWeightRecord,
} from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import { pressButton, renderApp } from '@/tests/support/renderApp';

async function openClinicVisit(overrides) {
  await renderApp({ records: buildRecordSet(overrides) });
  await pressButton('Clinic visit');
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

  for (const text of ['64.8 kg', '+5.6 kg · Jun 23', '702 g'])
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
