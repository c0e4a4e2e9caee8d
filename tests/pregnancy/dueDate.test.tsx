import { screen } from '@testing-library/react-native';
import { findHeading } from '@/tests/support/backupFlows';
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

async function openDueDate(options) {
  const services = await renderApp({ records, ...options });
  await pressButton('Settings');
  await pressButton(/^Due date/);
  return services;
}

async function pickDueDate(date) {
  await pressControl('radio', 'I know my due date');
  await pickValue(/^Due date/, date);
}

async function saveAndReadRecords(services) {
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Settings' });
  return readStoredRecords(services);
}

it('previews the change', async () => {
  await openDueDate();

  await pickDueDate('2025-10-15');

  expect(screen.getByText('24w5d becomes 24w0d')).toBeOnTheScreen();
});

it('sets the basis to the due date and keeps the last period', async () => {
  const services = await openDueDate();

  await pickDueDate('2025-10-15');

  const {
    pregnancies: [pregnancy],
  } = await saveAndReadRecords(services);
  expect(pregnancy).toMatchObject({
    id: records.pregnancies[0].id,
    dueDate: '2025-10-15',
    basis: 'dueDate',
    lmpDate: '2025-01-03',
  });
});

it('moves the label of an entry but not its date', async () => {
  const services = await openDueDate();
  await pickDueDate('2025-10-15');

  const { entries } = await saveAndReadRecords(services);
  await pressButton('Back');
  await pressButton(/^Latest entry/);

  expect(entries).toEqual(records.entries);
  expect(await screen.findByText(/23w5d/)).toBeOnTheScreen();
});

it('changes nothing when the same due date is saved', async () => {
  const services = await openDueDate();

  expect((await saveAndReadRecords(services)).pregnancies[0]).toEqual(records.pregnancies[0]);
});

it('recalculates from a corrected last period', async () => {
  const services = await openDueDate();

  await pressControl('radio', 'Calculate from last period');
  await pickValue(/^First day/, '2025-01-05');

  const {
    pregnancies: [pregnancy],
  } = await saveAndReadRecords(services);
  expect(pregnancy).toMatchObject({ dueDate: '2025-10-12', basis: 'lmp', lmpDate: '2025-01-05' });
});

it('can correct the last period alone', async () => {
  const services = await openDueDate();
  await pressControl('radio', 'I know my due date');

  await pickValue(/^Last period/, '2025-01-05');

  expect((await saveAndReadRecords(services)).pregnancies).toMatchObject([
    { dueDate: '2025-10-10', basis: 'dueDate', lmpDate: '2025-01-05' },
  ]);
});

it('can delete the last period', async () => {
  const services = await openDueDate();

  await pressButton('Remove the last period');

  expect((await saveAndReadRecords(services)).pregnancies).toMatchObject([
    { dueDate: '2025-10-10', basis: 'dueDate', lmpDate: null },
  ]);
});

it('limits its picker to the allowed range', async () => {
  await openDueDate();
  await pressControl('radio', 'I know my due date');

  await pressButton(/^Due date/);

  expect(screen.getByLabelText('Picker value').props).toMatchObject({ min: '2025-05-26', max: '2026-04-21' });
});

it('corrects a due date that is long past', async () => {
  const services = await openDueDate({ today: '2025-11-20' });

  await pickDueDate('2025-10-12');

  expect((await saveAndReadRecords(services)).pregnancies[0].dueDate).toBe('2025-10-12');
});

describe('with a 35-day cycle', () => {
  const pregnancy = buildPregnancy({
    dueDate: '2025-10-17',
    datingMethod: 'cycle',
    lmpDate: '2025-01-03',
    cycleLengthDays: 35,
  });
  let services;

  beforeEach(async () => {
    services = await openDueDate({ records: buildRecordSet({ pregnancy }) });
  });

  it('opens on that cycle', () => {
    expect(screen.getByText('35')).toBeOnTheScreen();
  });

  it('changes nothing on Save', async () => {
    expect((await saveAndReadRecords(services)).pregnancies).toEqual([pregnancy]);
  });

  it('closes without a question after only a look at another method', async () => {
    await pressControl('radio', 'IVF transfer');

    await pressButton('Back');

    expect(await findHeading('Settings')).toBeOnTheScreen();
  });

  it('asks before it discards another cycle length', async () => {
    await pressButton('Fewer days');

    await pressButton('Back');

    expect(await findHeading('Discard your changes?')).toBeOnTheScreen();
  });
});

it('offers a new pregnancy for a date over 20 weeks later', async () => {
  const services = await openDueDate();
  await pickDueDate('2026-03-01');
  await pressButton('Save');

  await pressButton('Start a new pregnancy');

  await findHeading('Today');
  expect((await readStoredRecords(services)).pregnancies).toMatchObject([
    records.pregnancies[0],
    { dueDate: '2026-03-01', lmpDate: null },
  ]);
});
