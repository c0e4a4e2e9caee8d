import { screen } from '@testing-library/react-native';
import { buildBloodPressure } from '@/tests/support/buildBloodPressure';
import { buildPregnancy } from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import { pickValue, pressButton, readStoredRecords, renderApp, typeText } from '@/tests/support/renderApp';
import { openRoute } from '@/tests/support/tools';
import { findGraph } from '@/tests/support/weightSteps';

async function openReadings(records = {}, today = '2025-06-25') {
  const services = await renderApp({ today, records: buildRecordSet(records) });
  await openRoute('BloodPressure');
  return services;
}

async function typeReading(systolic, diastolic) {
  await typeText('Top (systolic)', systolic);
  await typeText('Bottom (diastolic)', diastolic);
}

async function addReading(systolic, diastolic) {
  await pressButton('Add reading');
  await typeReading(systolic, diastolic);
  await pressButton('Save');
}

async function readStoredReadings(services) {
  return (await readStoredRecords(services)).bloodPressures;
}

describe('adding', () => {
  it('stores two numbers under the current date and time', async () => {
    const services = await openReadings();

    await addReading('124', '78');

    await findGraph();
    expect(await readStoredReadings(services)).toMatchObject([
      { systolic: 124, diastolic: 78, date: '2025-06-25', time: expect.stringMatching(/^12:0/), note: '' },
    ]);
  });

  it('lists a reading with its chosen time and note', async () => {
    await openReadings();
    await pressButton('Add reading');
    await typeReading('124', '78');

    await pickValue(/^Time/, '08:05');
    await typeText('Note (optional)', 'Headache');
    await pressButton('Save');

    expect(
      await screen.findByRole('button', {
        name: /^124 over 78, Today, 8:05\sAM, 24 weeks 5 days, Headache$/,
      }),
    ).toBeOnTheScreen();
  });

  it('works six months after the birth', async () => {
    await openReadings(
      { pregnancy: buildPregnancy({ outcome: 'birth', endDate: '2025-10-03' }) },
      '2026-04-01',
    );

    await addReading('124', '78');

    expect(await screen.findByText('180 days after the birth')).toBeOnTheScreen();
  });

  it('refuses an impossible number', async () => {
    const services = await openReadings();

    await addReading('1240', '78');

    expect(await screen.findByText(/^Enter a whole top number between 50 and 300/)).toBeOnTheScreen();
    expect(await readStoredReadings(services)).toEqual([]);
  });

  it('offers to swap 78/124', async () => {
    await openReadings();
    await addReading('78', '124');
    await screen.findByText('The top number is the higher one. Did you mean 124/78?');

    await pressButton('Swap the numbers');

    expect(screen.getByLabelText('Top (systolic)')).toHaveDisplayValue('124');
  });
});

describe('advice', () => {
  it.each([
    ['138', '92', '138/92 is high. Contact your midwife or doctor.'],
    ['162', '88', /^162\/88 is very high\. Call now/],
  ])('for %s/%s appears in the form before it is saved', async (systolic, diastolic, expected) => {
    await openReadings();
    await pressButton('Add reading');

    await typeReading(systolic, diastolic);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('follows a saved reading to the screen that opened the form', async () => {
    await renderApp();
    await openRoute('BloodPressureEditor');
    await typeReading('162', '88');

    await pressButton('Save');

    expect(await screen.findByText('162/88 saved. Call now.')).toBeOnTheScreen();
  });

  it('for the latest reading is above the graph', async () => {
    await openReadings({ bloodPressures: [buildBloodPressure({ systolic: 162, diastolic: 88 })] });

    expect(await screen.findByText(/^162\/88 is very high\. Call now/)).toBeOnTheScreen();
  });

  it('stays after a lower repeat on the same day', async () => {
    const severeReading = buildBloodPressure({ date: '2025-06-25', systolic: 162, diastolic: 88 });

    await openReadings({
      bloodPressures: [severeReading, buildBloodPressure({ date: '2025-06-25', time: '08:20' })],
    });

    expect(await screen.findByText(/^162\/88 is very high\. Call now/)).toBeOnTheScreen();
  });

  it('never reassures below the thresholds', async () => {
    await openReadings({ bloodPressures: [buildBloodPressure()] });

    await findGraph();

    expect(screen.queryByText(/normal|fine|healthy|good|\bok/i)).toBeNull();
    expect(screen.getByText(/^Call now for a bad headache/)).toBeOnTheScreen();
  });

  it('comes with a Call button in the list and in the form', async () => {
    await openReadings();
    await screen.findByRole('button', { name: 'Call' });

    await pressButton('Add reading');

    await screen.findByRole('heading', { name: 'New reading' });
    expect(screen.getByRole('button', { name: 'Call' })).toBeOnTheScreen();
  });
});

it('graphs both numbers of each reading', async () => {
  await openReadings({
    bloodPressures: [buildBloodPressure({ date: '2025-06-03', systolic: 142 }), buildBloodPressure()],
  });

  expect(await findGraph()).toHaveAccessibleName(
    'Graph of 2 blood pressure readings by week. Highest: 142 over 78, Tuesday, June 3.',
  );
  expect(screen.getAllByTestId('chart-point')).toHaveLength(4);
});

describe('a stored reading', () => {
  const READING = buildBloodPressure();
  let services;

  beforeEach(async () => {
    services = await openReadings({ bloodPressures: [READING] });
    await pressButton(/^124 over 78/);
  });

  it('can be corrected', async () => {
    await typeReading('128', '78');
    await pressButton('Save');

    await screen.findByRole('button', { name: /^128 over 78/ });
    expect(await readStoredReadings(services)).toMatchObject([
      { id: READING.id, systolic: 128, time: '08:05' },
    ]);
  });

  it('returns on Undo after a delete', async () => {
    await pressButton('Delete reading');
    await screen.findByText('Add your first reading');

    await pressButton('Undo');

    await findGraph();
    expect(await readStoredReadings(services)).toEqual([READING]);
  });
});
