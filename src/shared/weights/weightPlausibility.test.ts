import { buildPregnancy, buildWeightRecord } from '@/tests/support/builders';
import { findWeightAnomaly } from './weightPlausibility';

function findAnomalyCode(entryFields, otherFields = [], pregnancyFields = {}) {
  const { subject = 'mother' } = entryFields;
  const weights = otherFields.map((fields) => buildWeightRecord({ subject, ...fields }));
  return findWeightAnomaly(buildWeightRecord(entryFields), weights, buildPregnancy(pregnancyFields))?.code;
}

describe('the mother’s weight', () => {
  const LAST_WEIGHT = { date: '2025-06-16', value: 67 };

  it.each([76, 57, 150])('finds %d kg far from 67 kg a week earlier', (value) => {
    expect(findAnomalyCode({ date: '2025-06-23', value }, [LAST_WEIGHT])).toBe('otherWeight');
  });

  it.each([
    ['2025-06-23', 69],
    ['2025-10-06', 78],
    ['2025-02-01', 59],
  ])('accepts a gradual change to %s and %d kg', (date, value) => {
    expect(findAnomalyCode({ date, value }, [LAST_WEIGHT])).toBeUndefined();
  });

  it('is compared with the weight that is nearest in date', () => {
    const weights = [{ date: '2025-03-01', value: 60 }, LAST_WEIGHT];

    expect(findAnomalyCode({ date: '2025-03-02', value: 67 }, weights)).toBe('otherWeight');
  });

  it('is not compared with its own stored value', () => {
    expect(findAnomalyCode({ id: 'edited', value: 68 }, [{ id: 'edited', value: 150 }])).toBeUndefined();
  });

  it('is compared with the weight before pregnancy if there is no other', () => {
    expect(findAnomalyCode({ value: 150 }, [], { prePregnancyWeightKg: 62 })).toBe('prePregnancyWeight');
  });

  it('may drop by 8 kg across the birth', () => {
    const birth = { outcome: 'birth', endDate: '2025-10-03' };
    const weights = [{ date: '2025-10-01', value: 78 }];

    expect(findAnomalyCode({ date: '2025-10-06', value: 70 }, weights, birth)).toBeUndefined();
  });
});

describe('a baby’s weight', () => {
  const WEEK_38 = { subject: 'baby', date: '2025-09-26' };

  it.each([
    [3, '2025-09-26'],
    [320, '2025-10-20'],
    [3000, '2025-05-23'],
    [600, '2025-03-28'],
  ])('finds %d g on %s far from the band', (value, date) => {
    expect(findAnomalyCode({ subject: 'baby', date, value })).toBe('band');
  });

  it.each([
    [2100, '2025-09-26'],
    [4600, '2025-09-26'],
    [14, '2025-03-21'],
  ])('accepts %d g on %s', (value, date) => {
    expect(findAnomalyCode({ subject: 'baby', date, value })).toBeUndefined();
  });

  it('accepts growth along the band', () => {
    expect(
      findAnomalyCode({ ...WEEK_38, value: 3100 }, [{ date: '2025-05-23', value: 330 }]),
    ).toBeUndefined();
  });

  it('finds 1,700 g far from 3,700 g a week earlier', () => {
    expect(findAnomalyCode({ ...WEEK_38, value: 1700 }, [{ date: '2025-09-19', value: 3700 }])).toBe(
      'otherWeight',
    );
  });

  it('is not compared with the other twin', () => {
    const otherTwin = { date: '2025-09-19', value: 3700, babyNumber: 2 };

    expect(findAnomalyCode({ ...WEEK_38, value: 1700 }, [otherTwin])).toBeUndefined();
  });

  it('is not compared with the band after a loss', () => {
    expect(
      findAnomalyCode({ ...WEEK_38, value: 900 }, [], { outcome: 'ended', endDate: '2025-09-26' }),
    ).toBeUndefined();
  });
});
