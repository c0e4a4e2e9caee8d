import { screen } from '@testing-library/react-native';
import { EMPTY_RECORD_SET } from '@/src/shared/records/recordTypes';
import {
  failOperations,
  pickValue,
  pressButton,
  pressControl,
  readStoredRecords,
  renderApp,
} from '@/tests/support/renderApp';

function renderSetup() {
  return renderApp({ today: '2025-05-01', records: EMPTY_RECORD_SET });
}

async function saveAndReadPregnancy(services) {
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Today' });
  return (await readStoredRecords(services)).pregnancies[0];
}

async function chooseOtherMethod(name) {
  await pressButton('IVF, a scan, or another way');
  await pressControl('radio', name);
}

async function pressRepeatedly(name, pressCount) {
  for (let index = 0; index < pressCount; index += 1) await pressButton(name);
}

it('a due date leads to Today with month 5, 16w6d and 162 days to go', async () => {
  await renderSetup();

  await pickValue(/^Due date/, '2025-10-10');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: '16 weeks 6 days' })).toBeOnTheScreen();
  expect(screen.getByText('Month 5 of 10')).toBeOnTheScreen();
  expect(screen.getByText('162 days to go')).toBeOnTheScreen();
});

it('a last period of 2025-01-03 stores the due date 2025-10-10', async () => {
  const services = await renderSetup();

  await pressControl('radio', 'Calculate from last period');
  await pickValue(/^First day/, '2025-01-03');

  expect(await saveAndReadPregnancy(services)).toMatchObject({
    dueDate: '2025-10-10',
    basis: 'lmp',
    lmpDate: '2025-01-03',
  });
});

it('a due date 400 days ahead is blocked with the allowed range', async () => {
  const services = await renderSetup();

  await pickValue(/^Due date/, '2026-06-05');
  await pressButton('Save');

  expect(
    screen.getByText('For your due date, choose a date between Apr 1, 2025 and Feb 25, 2026.'),
  ).toBeOnTheScreen();
  expect((await readStoredRecords(services)).pregnancies).toEqual([]);
});

it('shows the current week before saving', async () => {
  await renderSetup();

  await pickValue(/^Due date/, '2025-10-10');

  expect(screen.getByText('Today you are 16w6d · month 5')).toBeOnTheScreen();
});

it('asks for a date when Save is pressed without one', async () => {
  await renderSetup();

  await pressButton('Save');

  expect(screen.getByText(/^For your due date, choose a date between/)).toBeOnTheScreen();
});

it('keeps the date and shows an error when the save fails', async () => {
  const services = await renderSetup();
  await pickValue(/^Due date/, '2025-10-10');
  failOperations(services, /INSERT/);

  await pressButton('Save');

  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByText('Fri, Oct 10, 2025')).toBeOnTheScreen();
});

it('dates a day-5 transfer', async () => {
  const services = await renderSetup();

  await chooseOtherMethod('IVF transfer');
  await pickValue(/^Transfer date/, '2025-01-22');

  expect(await saveAndReadPregnancy(services)).toMatchObject({ dueDate: '2025-10-10', basis: 'dueDate' });
});

it('dates a scan at 9w2d', async () => {
  const services = await renderSetup();

  await chooseOtherMethod('An ultrasound scan');
  await pickValue(/^Scan date/, '2025-03-14');
  await pressButton('More weeks');
  await pressRepeatedly('More days', 2);

  expect(await saveAndReadPregnancy(services)).toMatchObject({ dueDate: '2025-10-15', basis: 'dueDate' });
});

it('dates a conception', async () => {
  const services = await renderSetup();

  await chooseOtherMethod('Conception date');
  await pickValue(/^Date of conception/, '2025-01-17');

  expect(await saveAndReadPregnancy(services)).toMatchObject({ dueDate: '2025-10-10', basis: 'dueDate' });
});

it('dates a 35-day cycle and keeps its last period', async () => {
  const services = await renderSetup();

  await chooseOtherMethod('Last period and cycle length');
  await pickValue(/^First day/, '2025-01-03');
  await pressRepeatedly('More days', 7);

  expect(await saveAndReadPregnancy(services)).toMatchObject({
    dueDate: '2025-10-17',
    basis: 'dueDate',
    lmpDate: '2025-01-03',
  });
});
