import { screen } from '@testing-library/react-native';
import { openSettingsRow } from '@/tests/support/backupFlows';
import { buildAppointment, buildPregnancy, buildWeightRecord } from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import {
  createSeededServices,
  launchApp,
  openTab,
  pressButton,
  pressControl,
} from '@/tests/support/renderApp';
import { openRoute } from '@/tests/support/tools';

const WEIGHT_RECORDS = { weights: [buildWeightRecord()], settings: { heightCm: 160 } };

async function launchInRegion(regionCode, { pregnancyFields, ...records } = {}) {
  const pregnancy = buildPregnancy({ prePregnancyWeightKg: 55, ...pregnancyFields });
  const services = await createSeededServices({ records: buildRecordSet({ pregnancy, ...records }) });
  services.locale.getRegionCode = () => regionCode;
  await launchApp(services);
}

it.each([
  ['JP', 'Region, Japan'],
  ['DE', 'Region, US or elsewhere'],
])('starts as the phone’s region %s', async (regionCode, expectedName) => {
  await launchInRegion(regionCode);

  await pressButton('Settings');

  expect(await screen.findByRole('button', { name: expectedName })).toBeOnTheScreen();
});

it('shows Japan’s dates in English once the user chooses Japan', async () => {
  await launchInRegion('US');
  await openSettingsRow(/^Region/);
  await pressControl('radio', /^Japan/);
  await screen.findByRole('radio', { name: /^Japan/, checked: true });

  await openRoute('KeyDates');

  expect(await screen.findByRole('button', { name: /^Leave can start, Sat, Aug 30/ })).toBeOnTheScreen();
});

describe('in Japan', () => {
  it.each([
    ['a birth', 'birth', 1],
    ['a loss', 'ended', 0],
  ])('lists the end of leave only after a birth, for %s', async (_description, outcome, expectedCount) => {
    await launchInRegion('JP', {
      pregnancyFields: { outcome, endDate: '2025-06-24' },
      appointments: [buildAppointment()],
    });

    await openRoute('KeyDates');
    await screen.findByRole('button', { name: /Fri, Jul 4/ });

    expect(screen.queryAllByText('Last day of leave')).toHaveLength(expectedCount);
  });

  it.each([
    ['one baby', {}, 'Guide to your total gain by 40 weeks: 10–13 kg'],
    ['a BMI over 30', { prePregnancyWeightKg: 80 }, /^Your clinic advises you individually.* up to 5 kg/],
    ['twins', { activeBabies: 'both' }, /^Tenmoon has no Japanese guide for twins/],
  ])('names the weight guide for %s', async (_description, pregnancyFields, expectedText) => {
    await launchInRegion('JP', { pregnancyFields, ...WEIGHT_RECORDS });

    await openTab('Weights');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
