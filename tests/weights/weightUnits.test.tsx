import { screen } from '@testing-library/react-native';
import { EMPTY_RECORD_SET } from '@/src/shared/records/recordTypes';
import { openSettingsRow } from '@/tests/support/backupFlows';
import { buildPregnancy, buildWeightRecord } from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import {
  createSeededServices,
  launchApp,
  openTab,
  pickValue,
  pressButton,
  pressControl,
  readStoredRecords,
  typeText,
} from '@/tests/support/renderApp';
import {
  addMotherWeight,
  openWeightsTab,
  readStoredWeights,
  saveAndCloseForm,
} from '@/tests/support/weightSteps';

async function launchInRegion(regionCode, records) {
  const services = await createSeededServices({ records });
  services.locale.getRegionCode = () => regionCode;
  await launchApp(services);
  return services;
}

async function saveDueDate(dueDate) {
  await pickValue(/^Due date/, dueDate);
  await pressButton('Save');
  await openTab('Weights');
}

describe('a new install', () => {
  it('stores 150 as pounds in the US', async () => {
    const services = await launchInRegion('US', EMPTY_RECORD_SET);
    await saveDueDate('2025-10-10');

    await addMotherWeight('150');

    expect(await readStoredWeights(services)).toMatchObject([{ value: 68.04 }]);
  });

  it.each([
    ['GB', 'Units: st and lb'],
    ['JP', 'Units: kg and g'],
    [null, 'Units: kg and g'],
  ])('in the region %s starts with "%s"', async (regionCode, expectedName) => {
    await launchInRegion(regionCode, EMPTY_RECORD_SET);

    await saveDueDate('2025-10-10');

    expect(await screen.findByRole('button', { name: expectedName })).toBeOnTheScreen();
  });
});

describe('an install in the US that never stored a unit', () => {
  it('keeps kilograms', async () => {
    await launchInRegion('US', buildRecordSet());

    await openTab('Weights');

    expect(await screen.findByRole('button', { name: 'Units: kg and g' })).toBeOnTheScreen();
  });

  it('keeps kilograms in a later pregnancy', async () => {
    const pregnancy = buildPregnancy({ outcome: 'ended', endDate: '2025-03-20' });
    await launchInRegion('US', buildRecordSet({ pregnancy }));
    await openSettingsRow(/^Start a new pregnancy/);

    await saveDueDate('2026-02-01');

    expect(await screen.findByRole('button', { name: 'Units: kg and g' })).toBeOnTheScreen();
  });
});

describe('the unit switch in the form', () => {
  it('reads a typed number in the new unit', async () => {
    await openWeightsTab();
    await pressButton('Add');
    await typeText('Your weight', '150');

    await pressControl('radio', 'lb');
    await saveAndCloseForm();

    expect(await screen.findByText('150.0 lb')).toBeOnTheScreen();
  });

  it('takes stones and pounds', async () => {
    await openWeightsTab();
    await pressButton('Add');

    await pressControl('radio', 'st and lb');
    await typeText('Stones', '10');
    await typeText('Pounds', '7');
    await saveAndCloseForm();

    expect(await screen.findByText('10 st 7 lb')).toBeOnTheScreen();
  });

  it('converts a stored weight', async () => {
    await openWeightsTab({ weights: [buildWeightRecord({ value: 61.23 })] });
    await pressButton(/^61.2 kg/);

    await pressControl('radio', 'lb');

    expect(screen.getByLabelText('Your weight')).toHaveDisplayValue('135.0');
  });

  it('leaves a stored weight unchanged', async () => {
    const weight = buildWeightRecord({ value: 61.21 });
    const services = await openWeightsTab({ weights: [weight] });
    await pressButton(/^61.2 kg/);

    await pressControl('radio', 'st and lb');
    await saveAndCloseForm();

    expect(await readStoredWeights(services)).toEqual([weight]);
  });

  it('returns to stones after a baby’s weight is switched to grams and back', async () => {
    const services = await openWeightsTab({ settings: { weightUnit: 'st' } });
    await pressButton('Add');
    await pressControl('radio', 'Baby');

    await pressControl('radio', 'g');
    await pressControl('radio', 'lb and oz');
    await pressButton('Close');

    await screen.findByRole('button', { name: 'Units: st and lb' });
    expect((await readStoredRecords(services)).settings).toEqual({ weightUnit: 'st' });
  });
});
