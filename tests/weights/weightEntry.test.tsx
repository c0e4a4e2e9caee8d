import { screen } from '@testing-library/react-native';
import { buildPregnancy, buildWeightRecord } from '@/tests/support/builders';
import { pickValue, pressButton, pressControl, typeText } from '@/tests/support/renderApp';
import { findGraph, openWeightsTab, readStoredWeights, saveAndCloseForm } from '@/tests/support/weightSteps';

describe('"Is that right?"', () => {
  const LAST_WEIGHT = buildWeightRecord({ date: '2025-06-23', value: 67 });

  async function submitFarWeight() {
    const services = await openWeightsTab({ weights: [LAST_WEIGHT] });
    await pressButton('Add');
    await typeText('Your weight', '76');
    await pressButton('Save');
    return services;
  }

  it('is asked for 3 g at week 38', async () => {
    await openWeightsTab({}, '2025-09-26');
    await pressButton('Add');
    await pressControl('radio', 'Baby');
    await typeText('Estimated weight', '3');

    await pressButton('Save');

    expect(await screen.findByText('Is that right?')).toBeOnTheScreen();
    expect(screen.getByText(/^3 g is far from the usual range for this date\./)).toBeOnTheScreen();
  });

  it('names the last weight', async () => {
    await submitFarWeight();

    expect(await screen.findByText(/^76.0 kg is far from the 67.0 kg of Jun 23\./)).toBeOnTheScreen();
  });

  it('saves on Yes', async () => {
    const services = await submitFarWeight();

    await pressButton('Yes, save it');

    await screen.findByRole('heading', { name: 'Weights' });
    expect(await readStoredWeights(services)).toMatchObject([{ value: 67 }, { value: 76 }]);
  });

  it('returns to the typed text on "Change it"', async () => {
    const services = await submitFarWeight();

    await pressButton('Change it');

    expect(await screen.findByLabelText('Your weight')).toHaveDisplayValue('76');
    expect(await readStoredWeights(services)).toEqual([LAST_WEIGHT]);
  });

  it('is not asked again when only the note changes', async () => {
    const weights = [LAST_WEIGHT, buildWeightRecord({ date: '2025-06-24', value: 76 })];
    const services = await openWeightsTab({ weights });
    await pressButton(/^76.0 kg/);

    await typeText('Note (optional)', 'New scales');
    await saveAndCloseForm();

    expect((await readStoredWeights(services))[1].note).toBe('New scales');
  });
});

describe('"Save and add another"', () => {
  async function saveFirstWeight() {
    const services = await openWeightsTab();
    await pressButton('Add');
    await typeText('Your weight', '60');
    await pickValue(/^Date/, '2025-03-14');
    await pressButton('Save and add another');
    await screen.findByText('60.0 kg saved for Mar 14');
    return services;
  }

  it('empties the number and keeps the date', async () => {
    await saveFirstWeight();

    expect(screen.getByLabelText('Your weight')).toHaveDisplayValue('');
    expect(screen.getByRole('button', { name: 'Date, Fri, Mar 14, 2025' })).toBeOnTheScreen();
  });

  it('stores the next weight as another record', async () => {
    const services = await saveFirstWeight();

    await typeText('Your weight', '61');
    await pickValue(/^Date/, '2025-04-11');
    await saveAndCloseForm();

    expect(await readStoredWeights(services)).toMatchObject([
      { date: '2025-03-14', value: 60 },
      { date: '2025-04-11', value: 61 },
    ]);
  });

  it('lets the form close without a question', async () => {
    await saveFirstWeight();

    await pressButton('Close');

    expect(await findGraph()).toHaveAccessibleName(/Latest: 60.0 kg/);
  });
});

describe('a weight dated in the future', () => {
  const FUTURE_WEIGHT = buildWeightRecord({ date: '2025-07-20', value: 70 });

  it('is not the current weight', async () => {
    await openWeightsTab({ weights: [buildWeightRecord({ value: 64 }), FUTURE_WEIGHT] });

    expect(await findGraph()).toHaveAccessibleName(/Latest: 64.0 kg/);
    expect(screen.getByLabelText(/first entry$/)).toHaveAccessibleName(/^64.0 kg/);
  });

  it('is not the current weight when it is the only one', async () => {
    await openWeightsTab({ weights: [FUTURE_WEIGHT] });

    await findGraph();

    expect(screen.queryByLabelText(/first entry$|Latest/)).toBeNull();
  });

  it('is not a twin’s current weight', async () => {
    await openWeightsTab({
      pregnancy: buildPregnancy({ activeBabies: 'both' }),
      weights: [buildWeightRecord({ subject: 'baby', date: '2025-07-20', value: 1100 })],
    });

    await pressControl('radio', 'Babies');

    expect(await screen.findByText('No weight yet')).toBeOnTheScreen();
  });

  it('is marked in the list', async () => {
    await openWeightsTab({ weights: [FUTURE_WEIGHT] });

    expect(await screen.findByRole('button', { name: /^70.0 kg.*Future date$/ })).toBeOnTheScreen();
  });
});
