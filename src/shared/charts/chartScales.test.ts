import * as fc from 'fast-check';
import { buildValueAxis, buildWeekAxis, createLinearScale } from './chartScales';

const SEEDED = { seed: 20251010, numRuns: 300 };

it('maps a domain onto a reversed pixel range', () => {
  expect([60, 62.5, 70].map(createLinearScale({ min: 60, max: 70 }, 200, 0))).toEqual([200, 150, 0]);
});

describe('buildValueAxis', () => {
  it.each([
    ['a spread of kilograms', [59.2, 64.8], 0.1, [59, 60, 61, 62, 63, 64, 65]],
    ['a spread of grams', [150, 702], 1, [100, 200, 300, 400, 500, 600, 700, 800]],
    ['equal values', [60, 60], 0.1, [58.5, 59, 59.5, 60, 60.5, 61, 61.5]],
    ['a single gram', [1], 1, [0, 1, 2]],
  ])('has round ticks for %s', (_case, values, minStep, expected) => {
    expect(buildValueAxis(values, minStep).ticks).toEqual(expected);
  });

  it('covers any values with 3 to 8 ticks, none negative', () => {
    const property = fc.property(
      fc.array(fc.integer({ min: 1, max: 60_000 }), { minLength: 1 }),
      (tenthCounts) => {
        const values = tenthCounts.map((tenthCount) => tenthCount / 10);

        const { min, max, ticks } = buildValueAxis(values, 0.1);

        expect(values.filter((value) => value < min || value > max)).toEqual([]);
        expect(min).toBeGreaterThanOrEqual(0);
        expect(ticks.length).toBeGreaterThanOrEqual(3);
        expect(ticks.length).toBeLessThanOrEqual(8);
      },
    );
    fc.assert(property, SEEDED);
  });
});

describe('buildWeekAxis', () => {
  it('spans eight weeks around a single point', () => {
    expect(buildWeekAxis([24.5])).toEqual({ min: 21, max: 29, ticks: [22, 24, 26, 28] });
  });

  it('starts at week 0 for a point just after day 0', () => {
    expect(buildWeekAxis([0.5]).min).toBe(0);
  });

  it('extends to points before day 0 and after week 40', () => {
    expect(buildWeekAxis([-2, 47])).toEqual({ min: -3, max: 49, ticks: [0, 8, 16, 24, 32, 40, 48] });
  });

  it('covers any weeks with 3 to 8 ticks', () => {
    const property = fc.property(
      fc.array(fc.integer({ min: -700, max: 700 }), { minLength: 1 }),
      (gestDays) => {
        const weeks = gestDays.map((gestDay) => gestDay / 7);

        const { min, max, ticks } = buildWeekAxis(weeks);

        expect(weeks.filter((week) => week < min || week > max)).toEqual([]);
        expect(ticks.length).toBeGreaterThanOrEqual(3);
        expect(ticks.length).toBeLessThanOrEqual(8);
      },
    );
    fc.assert(property, SEEDED);
  });
});
