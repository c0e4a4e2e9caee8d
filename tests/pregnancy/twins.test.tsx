import { screen } from '@testing-library/react-native';
import { findHeading, openSettingsRow } from '@/tests/support/backupFlows';
import { buildBaby, buildPregnancy, buildWeightRecord } from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import {
  openTab,
  pressButton,
  pressControl,
  readStoredRecords,
  renderApp,
  typeText,
} from '@/tests/support/renderApp';
import { findGraph, openWeightsTab, saveAndCloseForm } from '@/tests/support/weightSteps';

const twinRecords = {
  pregnancy: buildPregnancy({ activeBabies: 'both', prePregnancyWeightKg: 59 }),
  babies: [buildBaby({ name: 'Pip' }), buildBaby({ babyNumber: 2, name: 'Dot' })],
  weights: [
    buildWeightRecord(),
    buildWeightRecord({ subject: 'baby', value: 702 }),
    buildWeightRecord({ subject: 'baby', babyNumber: 2, value: 611 }),
  ],
  settings: { heightCm: 166 },
};

it('stores twins and their names', async () => {
  const services = await renderApp();
  await openSettingsRow(/^Your baby/);
  await pressControl('radio', /^Twins/);
  await typeText('Baby B’s name (optional)', 'Dot');

  await pressButton('Save');

  await screen.findByText('Baby A and Dot');
  expect((await readStoredRecords(services)).pregnancies[0].activeBabies).toBe('both');
});

describe('the babies’ graph', () => {
  beforeEach(async () => {
    await openWeightsTab(twinRecords);
    await pressControl('radio', 'Babies');
  });

  it('has a named line for each', async () => {
    expect(await findGraph()).toHaveAccessibleName(
      /^Pip, Graph of 1 weight.*702 g.*Dot, Graph of 1 weight.*611 g/,
    );
  });

  it('has no band', async () => {
    await findGraph();

    expect(screen.queryByTestId('chart-band')).toBeNull();
  });

  it('takes a weight for the second twin', async () => {
    await pressButton('Add');
    await pressControl('radio', 'Dot');
    await typeText('Estimated weight', '640');
    await saveAndCloseForm();

    expect(await findGraph()).toHaveAccessibleName(/Dot, Graph of 2 weights/);
  });
});

it('gives the mother the twin total in place of a band', async () => {
  await openWeightsTab(twinRecords);

  expect(await screen.findByText('Usual total gain with twins: 17–25 kg')).toBeOnTheScreen();
});

it('shows both weights in Clinic visit', async () => {
  await renderApp({ records: buildRecordSet(twinRecords) });

  await pressButton('Clinic visit');

  expect(await screen.findAllByText(/^(702|611) g$/)).toHaveLength(2);
});

it('shows both weights on the day sheet', async () => {
  await renderApp({ records: buildRecordSet(twinRecords) });
  await openTab('Calendar');

  await pressButton(/^Mon, Jun 23/);

  expect(await screen.findAllByText(/^(Pip|Dot), estimated$/)).toHaveLength(2);
});

describe('going back to one baby', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({ records: buildRecordSet(twinRecords) });
    await openSettingsRow(/^Your babies/);
    await pressControl('radio', 'One baby');
    await pressButton('Dot');
    await pressButton('Save');
    await findHeading('Settings');
  });

  it('keeps the other’s records', async () => {
    const { babies, weights } = await readStoredRecords(services);

    expect([babies, weights]).toEqual([twinRecords.babies, twinRecords.weights]);
  });

  it('shows only the chosen baby’s weights', async () => {
    await pressButton('Back');
    await openTab('Weights');
    await pressControl('radio', 'Baby');

    expect(await findGraph()).toHaveAccessibleName(/^Graph of 1 weight.*611 g/);
  });
});
