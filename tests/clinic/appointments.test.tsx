import { screen, waitFor } from '@testing-library/react-native';
import { addCalendarDays } from '@/src/shared/dates/calendarDate';
import { getLocalInstant } from '@/src/shared/dates/timeZone';
import { findHeading } from '@/tests/support/backupFlows';
import { buildAppointment } from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import {
  failOperations,
  pickValue,
  pressButton,
  readStoredRecords,
  renderApp,
  resumeApp,
  typeText,
} from '@/tests/support/renderApp';

const appointment = buildAppointment({ date: '2025-07-04', time: '10:30', title: 'Midwife' });

async function openStoredAppointment() {
  const services = await renderApp({ records: buildRecordSet({ appointments: [appointment] }) });
  await pressButton(/^Midwife/);
  return services;
}

async function saveAndReadAppointments(services) {
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Today' });
  return (await readStoredRecords(services)).appointments;
}

it('adds an appointment', async () => {
  const services = await renderApp();

  await pressButton(/^Add an appointment/);
  await pickValue(/^Date/, '2025-07-04');
  await pickValue(/^Time/, '08:15');
  await typeText('Title', 'Glucose test');
  await typeText('Location (optional)', 'Room 2');
  await typeText('Question 1', 'Fast first?');
  await pressButton('Add a question');
  await typeText('Question 2', '<3 & 👶');

  expect(await saveAndReadAppointments(services)).toMatchObject([
    {
      date: '2025-07-04',
      time: '08:15',
      title: 'Glucose test',
      location: 'Room 2',
      note: 'Fast first?\n<3 & 👶',
    },
  ]);
});

it('shows the next appointment on Today', async () => {
  const appointments = ['2025-06-24', '2025-08-01', '2025-07-04'].map((date) => buildAppointment({ date }));
  await renderApp({ records: buildRecordSet({ appointments }) });

  expect(
    await screen.findByRole('button', { name: 'Midwife, In 9 days · Fri, Jul 4 · 26w0d' }),
  ).toBeOnTheScreen();
});

it('removes the time of an appointment', async () => {
  const services = await openStoredAppointment();

  await pressButton('Remove the time');

  expect(await saveAndReadAppointments(services)).toMatchObject([
    { id: appointment.id, time: null, createdAt: appointment.createdAt },
  ]);
});

it('refuses a title over 80 characters without cutting it', async () => {
  const services = await openStoredAppointment();

  await typeText('Title', '👶'.repeat(81));
  await pressButton('Save');

  expect(await screen.findByText('1 character too long. The limit is 80.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('👶'.repeat(81));
  expect((await readStoredRecords(services)).appointments).toEqual([appointment]);
});

it('keeps the text when the save fails', async () => {
  const services = await openStoredAppointment();
  await typeText('Question 1', 'Can I fly?');
  failOperations(services, /INSERT/);

  await pressButton('Save');

  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Question 1')).toHaveDisplayValue('Can I fly?');
});

it('asks before discarding changes', async () => {
  await openStoredAppointment();
  await typeText('Title', 'Scan');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Scan');
});

it('deletes an appointment', async () => {
  const services = await openStoredAppointment();

  await pressButton('Delete appointment');

  expect(await screen.findByRole('button', { name: /^Add an appointment/ })).toBeOnTheScreen();
  expect((await readStoredRecords(services)).appointments).toEqual([]);
});

it('restores a deleted appointment on Undo', async () => {
  const services = await openStoredAppointment();
  await pressButton('Delete appointment');
  await screen.findByRole('heading', { name: 'Today' });

  await pressButton('Undo');

  await waitFor(async () => expect((await readStoredRecords(services)).appointments).toEqual([appointment]));
  expect(await screen.findByRole('button', { name: /^Midwife/ })).toBeOnTheScreen();
});

it('keeps an appointment outside the record range editable', async () => {
  const services = await renderApp({
    records: buildRecordSet({ appointments: [{ ...appointment, date: '2024-11-01' }] }),
  });
  await pressButton('Clinic visit');
  await pressButton('All appointments');
  await pressButton(/^Midwife/);

  await typeText('Title', 'Check-up');
  await pressButton('Save');

  await screen.findByRole('heading', { name: 'Earlier' });
  expect((await readStoredRecords(services)).appointments).toMatchObject([
    { date: '2024-11-01', title: 'Check-up' },
  ]);
});

it('keeps updatedAt after a Save without changes', async () => {
  const appointments = [buildAppointment({ note: 'Cramps?\n\nFlying? ' })];
  const services = await renderApp({ records: buildRecordSet({ appointments }) });
  await pressButton(/^Midwife/);

  await pressButton('Save');

  await findHeading('Today');
  expect((await readStoredRecords(services)).appointments).toEqual(appointments);
});

it('accepts a date up to a year after the due date', async () => {
  await renderApp();
  await pressButton(/^Add an appointment/);

  await pickValue(/^Date/, '2026-10-10');

  expect(screen.getByText('Sat, Oct 10, 2026')).toBeOnTheScreen();
});

it('suggests the location of another appointment', async () => {
  await renderApp({
    records: buildRecordSet({ appointments: [{ ...appointment, date: '2025-06-01', location: 'Room 2' }] }),
  });
  await pressButton(/^Add an appointment/);

  await pressButton('Room 2');

  expect(screen.getByLabelText('Location (optional)')).toHaveDisplayValue('Room 2');
});

it('offers reminders after a save', async () => {
  await openStoredAppointment();

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Remind me' })).toBeOnTheScreen();
});

describe('the list', () => {
  async function openList(appointments) {
    const services = await renderApp({ records: buildRecordSet({ appointments }) });
    await pressButton('Clinic visit');
    await pressButton('All appointments');
    await screen.findByRole('heading', { name: 'Coming up' });
    return services;
  }

  it('moves an appointment to Earlier an hour after its time', async () => {
    const { clock } = await openList([buildAppointment({ date: '2025-06-25', time: '15:00' })]);

    clock.setNow(getLocalInstant('2025-06-25', '16:00', clock.getTimeZone()));
    resumeApp();

    expect(await screen.findByRole('heading', { name: 'Earlier' })).toBeOnTheScreen();
  });

  it('renders only the first rows of many', async () => {
    await openList(
      Array.from({ length: 200 }, (_value, index) =>
        buildAppointment({ date: addCalendarDays('2025-07-01', index) }),
      ),
    );

    expect(screen.getAllByRole('button', { name: /^Midwife/ }).length).toBeLessThan(30);
  });
});
