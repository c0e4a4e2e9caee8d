import { screen } from '@testing-library/react-native';
import { buildBloodPressure } from '@/tests/support/buildBloodPressure';
import { buildAppointment, buildDiaryEntry, buildWeightRecord } from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import { buildSavedDate, renderCalendar } from '@/tests/support/calendar';
import { openTab, pressButton, renderApp } from '@/tests/support/renderApp';

const date = '2025-06-23';
const records = buildRecordSet({
  entries: [buildDiaryEntry({ date, title: 'Morning' }), buildDiaryEntry({ date, title: 'Evening' })],
  weights: [
    buildWeightRecord({ date, value: 64.8 }),
    buildWeightRecord({ date, subject: 'baby', value: 702 }),
  ],
  appointments: [buildAppointment({ date, title: 'Growth scan', location: 'Room 2' })],
  savedDates: [buildSavedDate({ date })],
  bloodPressures: [buildBloodPressure({ date })],
});

async function openDay(rowName) {
  await renderApp({ records });
  await openTab('Calendar');
  await pressButton(rowName);
}

it('marks a row that has records', async () => {
  await renderApp({ records });

  await openTab('Calendar');

  const name =
    'Mon, Jun 23, 24 weeks 3 days, month 7, Growth scan, Last day at work, Glucose test window, diary entry, weight, blood pressure';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it('lists every record of the day', async () => {
  await openDay(/^Mon, Jun 23/);

  for (const name of [
    /^Morning/,
    /^Evening/,
    '64.8 kg, Your weight',
    '702 g, Baby, estimated',
    /^124\/78, Blood pressure · 8:05.AM$/,
    'Growth scan, Appointment · Room 2',
    'Last day at work, Your date',
  ]) {
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  }
});

it('shows the test window that includes the day', async () => {
  await openDay(/^Tue, Jun 24/);

  expect(screen.getByText('Usually weeks 24–28. It varies by country.')).toBeOnTheScreen();
});

it('does not call the due date past due', async () => {
  await renderCalendar({ today: '2025-10-09' });

  await pressButton(/^Fri, Oct 10/);

  expect(screen.getByText('40w0d · month 10 · your due date')).toBeOnTheScreen();
});

it.each(['Add diary', 'Add weight', 'Add appointment'])('starts "%s" on that day', async (name) => {
  await openDay(/^Tue, Jun 24/);

  await pressButton(name);

  expect(await screen.findByRole('button', { name: 'Date, Tue, Jun 24, 2025' })).toBeOnTheScreen();
});
