import { screen } from '@testing-library/react-native';
import { buildWeightRecord } from '@/tests/support/builders';
import {
  pickValue,
  pressButton,
  pressControl,
  restartApp,
  openTab,
  typeText,
} from '@/tests/support/renderApp';
import {
  addMotherWeight,
  findGraph,
  openWeightsTab,
  readStoredWeights,
  saveAndCloseForm,
} from '@/tests/support/weightSteps';

describe('adding', () => {
  it('two weights give two points and +3.5 kg', async () => {
    await openWeightsTab();

    await addMotherWeight('60.0', '2025-03-14');
    await addMotherWeight('63.5', '2025-05-23');

    expect(await screen.findByText('+3.5 kg')).toBeOnTheScreen();
    expect(screen.getAllByTestId('chart-point')).toHaveLength(2);
  });

  it('250 kg is refused with the range', async () => {
    const services = await openWeightsTab();
    await pressButton('Add');
    await typeText('Your weight', '250');

    await pressButton('Save');

    expect(await screen.findByText('Enter a number between 30.0 kg and 200.0 kg.')).toBeOnTheScreen();
    expect(await readStoredWeights(services)).toEqual([]);
  });

  it('keeps a weight, dated today, across a restart', async () => {
    const services = await openWeightsTab();
    await addMotherWeight('63,5');

    await restartApp(services);
    await openTab('Weights');

    expect(await screen.findByRole('button', { name: /^63.5 kg, Wednesday, June 25/ })).toBeOnTheScreen();
  });

  it('starts with no date after day 330', async () => {
    await openWeightsTab({}, '2026-03-01');

    await pressButton('Add');

    expect(await screen.findByRole('button', { name: 'Date, Choose a date' })).toBeOnTheScreen();
  });

  it('clears the mother’s number on a switch to Baby', async () => {
    await openWeightsTab();
    await pressButton('Add');
    await typeText('Your weight', '72');

    await pressControl('radio', 'Baby');

    expect(screen.getByLabelText('Estimated weight')).toHaveDisplayValue('');
  });

  it('shows the Baby graph after a weight is switched to Baby and saved', async () => {
    await openWeightsTab();
    await pressButton('Add');
    await pressControl('radio', 'Baby');
    await typeText('Estimated weight', '1,250');

    await saveAndCloseForm();

    expect(await findGraph()).toHaveAccessibleName(/Latest: 1,250 g/);
  });

  it('keeps the typed text when the save fails', async () => {
    const services = await openWeightsTab();
    await pressButton('Add');
    await typeText('Your weight', '63.5');
    services.disk.beforeOperation = ({ isWrite }) => {
      if (isWrite) throw new Error('SQLITE_FULL');
    };

    await pressButton('Save');

    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your weight')).toHaveDisplayValue('63.5');
  });

  it('asks before discarding typed text', async () => {
    await openWeightsTab();
    await pressButton('Add');
    await typeText('Your weight', '63.5');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  const WEIGHT = buildWeightRecord({ value: 61.23 });

  async function openStoredWeight(weight = WEIGHT) {
    const services = await openWeightsTab({ weights: [weight] });
    await pressButton(/^61.2 kg/);
    return services;
  }

  it('updates the value and the update time of the same record', async () => {
    const services = await openStoredWeight();

    await typeText('Your weight', '62');
    await saveAndCloseForm();

    expect(await readStoredWeights(services)).toEqual([
      { ...WEIGHT, value: 62, updatedAt: expect.stringMatching(/^2025-06-25/) },
    ]);
  });

  it('keeps the stored value when only the note and the date change', async () => {
    const services = await openStoredWeight();

    await typeText('Note (optional)', "It's <3 👶'); --");
    await pickValue(/^Date/, '2025-06-01');
    await saveAndCloseForm();

    expect(await readStoredWeights(services)).toMatchObject([
      { value: 61.23, date: '2025-06-01', note: "It's <3 👶'); --" },
    ]);
  });

  it('saves a record that a due date change left outside the allowed dates', async () => {
    const services = await openStoredWeight({ ...WEIGHT, date: '2024-11-01' });

    await typeText('Your weight', '62');
    await saveAndCloseForm();

    expect(await readStoredWeights(services)).toMatchObject([{ value: 62, date: '2024-11-01' }]);
  });

  it('refuses a note over 200 characters', async () => {
    await openStoredWeight();
    await typeText('Note (optional)', 'a'.repeat(201));

    await pressButton('Save');

    expect(await screen.findByText('1 character too long. The limit is 200.')).toBeOnTheScreen();
  });

  it('deletes a record', async () => {
    const services = await openStoredWeight();

    await pressButton('Delete weight');

    expect(await screen.findByText('Add your first weight')).toBeOnTheScreen();
    expect(await readStoredWeights(services)).toEqual([]);
  });

  it('restores a deleted record unchanged on Undo', async () => {
    const services = await openStoredWeight();
    await pressButton('Delete weight');
    await screen.findByText('Add your first weight');

    await pressButton('Undo');

    await findGraph();
    expect(await readStoredWeights(services)).toEqual([WEIGHT]);
  });
});

describe('in pounds', () => {
  const POUND_RECORDS = { settings: { weightUnit: 'lb' } };

  it('reads 135.0 lb back after the unit is chosen', async () => {
    await openWeightsTab();
    await pressButton('Units: kg and g');
    await pressControl('radio', /^lb and oz/);
    await pressButton('Close');

    await addMotherWeight('135.0');

    expect(await screen.findByText('135.0 lb')).toBeOnTheScreen();
  });

  it('stores the baby’s pounds and ounces as grams', async () => {
    const services = await openWeightsTab(POUND_RECORDS);
    await pressControl('radio', 'Baby');
    await pressButton('Add');

    await typeText('Pounds', '2');
    await typeText('Ounces', '12');
    await saveAndCloseForm();

    expect(await screen.findByText('2 lb 12 oz')).toBeOnTheScreen();
    expect(await readStoredWeights(services)).toMatchObject([{ subject: 'baby', value: 1247 }]);
  });

  it('does not carry the mother’s pounds into the baby’s ounces', async () => {
    await openWeightsTab(POUND_RECORDS);
    await pressButton('Add');
    await typeText('Your weight', '7');

    await pressControl('radio', 'Baby');

    expect(screen.getByLabelText('Ounces')).toHaveDisplayValue('');
  });
});
