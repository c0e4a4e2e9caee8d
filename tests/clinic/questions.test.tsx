import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAppointment, buildPregnancy } from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import {
  failOperations,
  pressButton,
  pressControl,
  readStoredRecords,
  renderApp,
  typeText,
} from '@/tests/support/renderApp';

const visit = buildAppointment({ date: '2025-06-25', note: 'Cramps?\nFlying?\nClasses?' });

async function openClinicVisit(records) {
  const services = await renderApp({ records: buildRecordSet({ appointments: [visit], ...records }) });
  await pressButton('Clinic visit');
  return services;
}

async function saveAndReadAppointments(services) {
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Come back in…' });
  return (await readStoredRecords(services)).appointments;
}

it('stores both of two quick checks', async () => {
  const services = await openClinicVisit();
  const [first, second] = await screen.findAllByRole('checkbox');

  fireEvent.press(first);
  fireEvent.press(second);

  await screen.findByRole('checkbox', { name: 'Flying?', checked: true });
  expect((await readStoredRecords(services)).appointments).toMatchObject([
    { askedQuestions: 'Cramps?\nFlying?' },
  ]);
});

it('unchecks a question', async () => {
  await openClinicVisit({ appointments: [{ ...visit, askedQuestions: 'Cramps?' }] });

  await pressControl('checkbox', 'Cramps?');

  expect(await screen.findByRole('checkbox', { name: 'Cramps?', checked: false })).toBeOnTheScreen();
});

it('reports a check that cannot be saved', async () => {
  failOperations(await openClinicVisit(), /INSERT/);

  await pressControl('checkbox', 'Cramps?');

  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
});

it('keeps the check of a reworded question', async () => {
  const services = await openClinicVisit();
  await pressButton(/^Midwife/);

  await pressControl('checkbox', 'Question 2 is asked');
  await typeText('Question 2', 'Flying in August?');

  expect(await saveAndReadAppointments(services)).toMatchObject([{ askedQuestions: 'Flying in August?' }]);
});

it('removes a question', async () => {
  const services = await openClinicVisit();
  await pressButton(/^Midwife/);

  await pressButton('Remove question 2');

  expect(await saveAndReadAppointments(services)).toMatchObject([{ note: 'Cramps?\nClasses?' }]);
});

it('offers the unchecked questions to the return visit', async () => {
  const services = await openClinicVisit({ appointments: [{ ...visit, askedQuestions: 'Flying?' }] });
  await pressButton(/^Add an appointment in 2 weeks/);

  await pressButton('Bring them all along');

  expect((await saveAndReadAppointments(services))[1]).toMatchObject({
    date: '2025-07-09',
    note: 'Cramps?\nClasses?',
  });
});

it('offers them on the day of a return visit that was booked earlier', async () => {
  const appointments = [{ ...visit, date: '2025-06-11' }, buildAppointment({ date: '2025-06-25' })];
  await openClinicVisit({ appointments });

  await pressButton('Bring along: Flying?');

  await screen.findByRole('checkbox', { name: 'Flying?' });
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Bring along: Flying?' })).toBeNull());
});

it('offers none after a loss', async () => {
  await openClinicVisit({
    pregnancy: buildPregnancy({ outcome: 'ended', endDate: '2025-06-24' }),
    appointments: [{ ...visit, date: '2025-06-11' }],
  });

  await pressButton(/^Add an appointment in 2 weeks/);

  await screen.findByLabelText('Question 1');
  expect(screen.queryByText('Classes?')).toBeNull();
});
