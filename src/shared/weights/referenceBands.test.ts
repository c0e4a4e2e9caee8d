import { FETAL_WEIGHT_BAND } from './fetalWeightBand';
import { buildWeightGainBand, clipBand, getTwinTotalGain, interpolateBand } from './referenceBands';

describe('buildWeightGainBand', () => {
  it('runs from no gain at day 0, through 0.5–2 kg at week 14, to the total at week 40', () => {
    expect(buildWeightGainBand(166, 59)).toEqual([
      { week: 0, low: 59, high: 59 },
      { week: 14, low: 59.5, high: 61 },
      { week: 40, low: 70.5, high: 75 },
    ]);
  });

  it.each([
    ['under 18.5', 200, 73.5, 86, 91.5],
    ['exactly 18.5', 200, 74, 85.5, 90],
    ['exactly 25', 160, 64, 71, 75.5],
    ['exactly 30', 200, 120, 125, 129],
  ])('uses the total gain for a BMI of %s', (_bmi, heightCm, weightKg, low, high) => {
    expect(buildWeightGainBand(heightCm, weightKg).at(-1)).toEqual({ week: 40, low, high });
  });
});

describe('interpolateBand', () => {
  it('is linear between two weeks', () => {
    expect(interpolateBand(FETAL_WEIGHT_BAND, 24.5)).toEqual({
      week: 24.5,
      low: 624.5,
      median: 721.5,
      high: 829.5,
    });
  });

  it.each([13.9, 40.1])('returns null at week %d, outside the WHO weeks', (week) => {
    expect(interpolateBand(FETAL_WEIGHT_BAND, week)).toBeNull();
  });
});

describe('clipBand', () => {
  it.each([
    [10, 15.5, [14, 15, 15.5]],
    [38.5, 45, [38.5, 39, 40]],
    [2, 10, []],
  ])('keeps the WHO weeks between %d and %d', (min, max, expected) => {
    expect(clipBand(FETAL_WEIGHT_BAND, { min, max }).map(({ week }) => week)).toEqual(expected);
  });
});

it.each([
  [47, null],
  [48, { kg: { min: 17, max: 25 }, lb: { min: 37, max: 54 } }],
  [64, { kg: { min: 14, max: 23 }, lb: { min: 31, max: 50 } }],
  [77, { kg: { min: 11, max: 19 }, lb: { min: 25, max: 42 } }],
])('gives the twin total for %i kg at 160 cm', (weightKg, expectedTotal) => {
  expect(getTwinTotalGain(160, weightKg)).toEqual(expectedTotal);
});
