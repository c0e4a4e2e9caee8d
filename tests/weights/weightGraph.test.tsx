import { screen } from '@testing-library/react-native';
import { buildBaby, buildPregnancy, buildWeightRecord, PREGNANCY_ID } from '@/tests/support/builders';
import { pressButton, pressControl, readStoredRecords, typeText } from '@/tests/support/renderApp';
import { addMotherWeight, findGraph, openWeightsTab, saveAndCloseForm } from '@/tests/support/weightSteps';

const MOTHER_WEIGHT = buildWeightRecord({ date: '2025-05-23', value: 59.3 });
const BABY_WEIGHT = buildWeightRecord({ subject: 'baby', date: '2025-06-20', value: 702 });
const PRE_PREGNANCY = {
  settings: { heightCm: 166 },
  pregnancy: buildPregnancy({ prePregnancyWeightKg: 59 }),
};

async function openBabyGraph(records, today) {
  await openWeightsTab({ weights: [BABY_WEIGHT], ...records }, today);
  await pressControl('radio', 'Baby');
  return findGraph();
}

it.each([
  ['Mother', /^Weigh yourself/],
  ['Baby', /^Scans often give/],
])('invites a first weight under %s', async (subjectLabel, message) => {
  await openWeightsTab();

  await pressControl('radio', subjectLabel);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Add your first weight' })).toBeOnTheScreen();
});

it('counts the change from the earliest date, not from the first record added', async () => {
  await openWeightsTab({ weights: [MOTHER_WEIGHT] });

  await addMotherWeight('60.0', '2025-03-14');

  expect(await screen.findByText('−0.7 kg')).toBeOnTheScreen();
});

it('summarizes the graph for a screen reader', async () => {
  const graph = await openBabyGraph({
    weights: [buildWeightRecord({ subject: 'baby', date: '2025-04-26', value: 150 }), BABY_WEIGHT],
  });

  expect(graph).toHaveAccessibleName(
    'Graph of 2 weights by week. First: 150 g, 16 weeks 1 day. Latest: 702 g, 24 weeks 0 days. ' +
      'Usual range then: 576 g to 765 g.',
  );
});

it('draws a today line', async () => {
  await openBabyGraph();

  expect(screen.getByTestId('chart-today-line')).toBeOnTheScreen();
});

describe('reference bands', () => {
  it('draws the WHO band, and names its source', async () => {
    await openBabyGraph();

    expect(screen.getByTestId('chart-band')).toBeOnTheScreen();
    expect(screen.getByText(/^WHO 10th–90th percentile.*For one baby/)).toBeOnTheScreen();
  });

  it('draws the mother’s band once the user gives a height and starting weight', async () => {
    await openWeightsTab({ weights: [MOTHER_WEIGHT] });
    await pressButton(/^See the usual range/);

    await typeText('Height', '166');
    await typeText('Weight before pregnancy', '59');
    await saveAndCloseForm();

    expect(await screen.findByTestId('chart-band')).toBeOnTheScreen();
    expect(screen.getByText(/^Institute of Medicine. For one baby/)).toBeOnTheScreen();
  });

  it('takes feet, inches and pounds under the pound setting', async () => {
    const services = await openWeightsTab({ weights: [MOTHER_WEIGHT], settings: { weightUnit: 'lb' } });
    await pressButton(/^See the usual range/);

    await typeText('Feet', '5');
    await typeText('Inches', '5');
    await typeText('Weight before pregnancy', '135');
    await saveAndCloseForm();

    expect(await readStoredRecords(services)).toMatchObject({
      settings: { heightCm: 165.1 },
      pregnancies: [{ prePregnancyWeightKg: 61.23 }],
    });
  });

  it('asks for the weight when only the height is given', async () => {
    await openWeightsTab({ weights: [MOTHER_WEIGHT] });
    await pressButton(/^See the usual range/);
    await typeText('Height', '166');

    await pressButton('Save');

    expect(await screen.findByText('Add your weight too, or leave both empty.')).toBeOnTheScreen();
  });

  it('removes the mother’s band when both values are cleared', async () => {
    await openWeightsTab({ weights: [MOTHER_WEIGHT], ...PRE_PREGNANCY });
    await pressButton(/^Usual range for your starting weight/);

    await typeText('Height', '');
    await typeText('Weight before pregnancy', '');
    await saveAndCloseForm();

    expect(await screen.findByText('See the usual range')).toBeOnTheScreen();
    expect(screen.queryByTestId('chart-band')).toBeNull();
  });

  it('hides the band', async () => {
    await openBabyGraph();

    await pressButton('Hide usual range');

    await screen.findByRole('button', { name: 'Show usual range' });
    expect(screen.queryByTestId('chart-band')).toBeNull();
  });

  it('shows a hidden band again', async () => {
    await openBabyGraph({ settings: { referenceBandsVisible: false } });

    await pressButton('Show usual range');

    expect(await screen.findByTestId('chart-band')).toBeOnTheScreen();
  });
});

describe('after a birth', () => {
  const BIRTH_RECORDS = {
    pregnancy: buildPregnancy({ outcome: 'birth', endDate: '2025-10-03' }),
    babies: [buildBaby({ birthWeightGrams: 3310 })],
  };

  it('shows the birth weight', async () => {
    await openBabyGraph(BIRTH_RECORDS, '2025-10-05');

    expect(screen.getByText('birth weight')).toBeOnTheScreen();
    expect(screen.queryByText(/estimate/i)).toBeNull();
  });

  it('calls a scan’s weight from that day an estimate', async () => {
    const weights = [buildWeightRecord({ subject: 'baby', date: '2025-10-03', value: 3100 })];
    await openBabyGraph({ ...BIRTH_RECORDS, babies: [], weights }, '2025-10-05');

    expect(screen.getByText('latest estimate')).toBeOnTheScreen();
  });

  it('gives the mother’s weight no age', async () => {
    await openWeightsTab(
      { ...BIRTH_RECORDS, weights: [buildWeightRecord({ date: '2025-10-05' })] },
      '2025-10-05',
    );

    expect(await screen.findAllByText('2 days after the birth')).toHaveLength(2);
  });

  it('does not ask for an estimate', async () => {
    await openBabyGraph(BIRTH_RECORDS, '2025-10-05');

    await pressButton('Add');

    expect(await screen.findByLabelText('Baby’s weight')).toBeOnTheScreen();
  });
});

describe('after a loss', () => {
  const pregnancy = buildPregnancy({ outcome: 'ended', endDate: '2025-06-22' });
  const ASSUMING_WORDS = /baby|mother|usual range/i;

  it.each([
    ['no weights', [], 'Add your first weight'],
    ['the mother’s weights', [MOTHER_WEIGHT], 'first entry'],
  ])('assumes no baby and offers no range with %s', async (_case, weights, loadedText) => {
    await openWeightsTab({ pregnancy, weights });

    await screen.findByText(loadedText);

    expect(screen.queryByText(ASSUMING_WORDS)).toBeNull();
  });

  it('assumes no baby in the form', async () => {
    await openWeightsTab({ pregnancy });

    await pressButton('Add');

    await screen.findByLabelText('Your weight');
    expect(screen.queryByText(ASSUMING_WORDS)).toBeNull();
  });

  it('shows baby weights on request, without a band or a today line', async () => {
    await openBabyGraph({ pregnancy, settings: { revealedPregnancyIds: [PREGNANCY_ID] } });

    expect(screen.getByRole('button', { name: /^702 g/ })).toBeOnTheScreen();
    expect(screen.queryByTestId(/chart-band|chart-today-line/)).toBeNull();
  });
});
