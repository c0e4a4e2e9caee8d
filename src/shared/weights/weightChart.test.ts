import { WEIGHT_MEASURES } from '@/src/shared/measures/measures';
import { DEFAULT_SETTINGS } from '@/src/shared/settings/settings';
import { buildPregnancy, buildWeightRecord } from '@/tests/support/builders';
import { FETAL_WEIGHT_BAND } from './fetalWeightBand';
import { buildWeightChartData, getVisibleBand } from './weightChart';

const SETTINGS = { ...DEFAULT_SETTINGS, heightCm: 166, prePregnancyWeightKg: 59 };

function buildBabyChart({ date = '2025-04-25', value = 150, ...overrides } = {}) {
  return buildWeightChartData({
    weights: [buildWeightRecord({ subject: 'baby', date, value })],
    measure: WEIGHT_MEASURES.baby.kg,
    band: FETAL_WEIGHT_BAND,
    timeline: buildPregnancy(),
    today: '2025-05-02',
    ...overrides,
  });
}

describe('getVisibleBand', () => {
  it.each(['mother', 'baby'])('ends the %s band at the birth', (subject) => {
    const pregnancy = buildPregnancy({ outcome: 'birth', endDate: '2025-09-26', prePregnancyWeightKg: 59 });

    expect(getVisibleBand(subject, pregnancy, SETTINGS).at(-1).week).toBe(38);
  });

  it.each(['mother', 'baby'])('has no %s band after a loss', (subject) => {
    const pregnancy = buildPregnancy({ outcome: 'ended', endDate: '2025-06-20' });

    expect(getVisibleBand(subject, pregnancy, SETTINGS)).toEqual([]);
  });

  it.each(['mother', 'baby'])('has no %s band for twins', (subject) => {
    expect(
      getVisibleBand(subject, buildPregnancy({ activeBabies: 'both', prePregnancyWeightKg: 59 }), SETTINGS),
    ).toEqual([]);
  });

  it.each([
    [47.3, [{ week: 40, low: 59.3, high: 62.3 }]],
    [47.5, [{ week: 40, low: 57.5, high: 60.5 }]],
    [64, [{ week: 40, low: 71, high: 74 }]],
    [77, []],
  ])('is one total in Japan, for %d kg at 160 cm', (prePregnancyWeightKg, expected) => {
    const pregnancy = buildPregnancy({ prePregnancyWeightKg });

    expect(getVisibleBand('mother', pregnancy, { ...SETTINGS, heightCm: 160 }, 'JP')).toEqual(expected);
  });

  it('has no mother band without a height', () => {
    expect(getVisibleBand('mother', buildPregnancy(), { ...SETTINGS, heightCm: null })).toEqual([]);
  });
});

describe('buildWeightChartData', () => {
  it('extends both axes to a total at 40 weeks', () => {
    const { weekAxis, valueAxis } = buildBabyChart({ band: [{ week: 40, low: 3000, high: 4000 }] });

    expect([weekAxis.max, valueAxis.max]).toEqual([42, 4000]);
  });

  it('plots a record and today at their weeks', () => {
    expect(buildBabyChart()).toMatchObject({ points: [{ week: 16, value: 150 }], todayWeek: 17 });
  });

  it('scales the value axis to an early record when today is week 40', () => {
    expect(buildBabyChart({ today: '2025-10-10' }).valueAxis.max).toBe(400);
  });

  it('has no today line after a birth', () => {
    const timeline = buildPregnancy({ outcome: 'birth', endDate: '2025-10-03' });

    expect(buildBabyChart({ timeline, today: '2025-10-05' }).todayWeek).toBeNull();
  });

  it('does not stretch the week axis to a today that is years later', () => {
    expect(buildBabyChart({ today: '2028-01-01' }).weekAxis.max).toBeLessThan(22);
  });

  it.each([
    [150, 'oz', 5.3],
    [3402, 'lb', 7.5],
  ])('counts %d g in %s under the pound setting', (value, unit, axisValue) => {
    expect(buildBabyChart({ value, measure: WEIGHT_MEASURES.baby.lb })).toMatchObject({
      unit,
      points: [{ value: axisValue }],
    });
  });
});
