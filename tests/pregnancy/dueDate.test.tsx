import { screen } from '@testing-library/react-native';
import { buildDiaryEntry, buildPregnancy } from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import {
  pickValue,
  pressButton,
  pressControl,
  readStoredRecords,
  renderApp,
} from '@/tests/support/renderApp';

const records = buildRecordSet({
  pregnancy: buildPregnancy({ basis: 'lmp', lmpDate: '2025-01-03' }),
  entries: [buildDiaryEntry({ date: '2025-06-23' })],
});

async function openDueDate() {
  const services = await renderApp({ records });
  await pressButton('Settings');
  await pressButton(/^Due date/);
  return services;
}

async function saveAndReadRecords(services, buttonName = 'Save') {
  await pressButton(buttonName);
  await screen.findByRole('heading', { name: 'Settings' });
  return readStoredRecords(services);
}

it('previews the change', async () => {
  await openDueDate();

  await pickValue(/^Due date/, '2025-10-15');

  expect(screen.getByText('24w5d becomes 24w0d')).toBeOnTheScreen();
});

it('sets the basis to the due date and keeps the last period', async () => {
  const services = await openDueDate();

  await pickValue(/^Due date/, '2025-10-15');

  const { pregnancy } = await saveAndReadRecords(services);
  expect(pregnancy).toMatchObject({
    id: records.pregnancy.id,
    dueDate: '2025-10-15',
    basis: 'dueDate',
    lmpDate: '2025-01-03',
  });
});

it('moves the label of an entry but not its date', async () => {
  const services = await openDueDate();
  await pickValue(/^Due date/, '2025-10-15');

  const { entries } = await saveAndReadRecords(services);
  await pressButton('Back');

  expect(entries).toEqual(records.entries);
  expect(await screen.findByText('Latest entry · 23w5d')).toBeOnTheScreen();
});

it('changes nothing when the same due date is saved', async () => {
  const services = await openDueDate();

  expect((await saveAndReadRecords(services)).pregnancy).toEqual(records.pregnancy);
});

it('recalculates from a corrected last period', async () => {
  const services = await openDueDate();

  await pressControl('radio', 'Calculate from last period');
  await pickValue(/^First day/, '2025-01-05');

  const { pregnancy } = await saveAndReadRecords(services);
  expect(pregnancy).toMatchObject({ dueDate: '2025-10-12', basis: 'lmp', lmpDate: '2025-01-05' });
});

it('can correct the last period alone', async () => {
  const services = await openDueDate();

  await pressControl('radio', 'Calculate from last period');
  await pickValue(/^First day/, '2025-01-05');

  const { pregnancy } = await saveAndReadRecords(services, 'Save last period, keep due date');
  expect(pregnancy).toMatchObject({ dueDate: '2025-10-10', basis: 'dueDate', lmpDate: '2025-01-05' });
});

it('refuses a date outside the range of Setup', async () => {
  const services = await openDueDate();

  await pickValue(/^Due date/, '2026-08-01');
  await pressButton('Save');

  expect(screen.getByText(/between May 26, 2025 and Apr 21, 2026/)).toBeOnTheScreen();
  expect((await readStoredRecords(services)).pregnancy.dueDate).toBe('2025-10-10');
});
