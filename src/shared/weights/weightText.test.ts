import { formatLength } from '@/src/shared/measures/measureText';
import { buildPregnancy, buildWeightRecord } from '@/tests/support/builders';
import { formatWeight, formatWeightChange, formatWeightOwner } from './weightText';

it.each([
  ['mother', 60, 'kg', '60.0 kg'],
  ['mother', 61.23, 'kg', '61.2 kg'],
  ['mother', 61.23, 'lb', '135.0 lb'],
  ['baby', 1250, 'kg', '1,250 g'],
  ['baby', 3402, 'lb', '7 lb 8 oz'],
  ['baby', 453, 'lb', '1 lb 0 oz'],
  ['baby', 150, 'lb', '5.3 oz'],
  ['baby', 1, 'lb', '0.1 oz'],
])('formats a %s value of %d under %s as %s', (subject, value, weightUnit, expected) => {
  expect(formatWeight({ subject, value }, weightUnit)).toBe(expected);
});

it.each([
  [60, 63.5, 'kg', '+3.5 kg'],
  [60, 59.3, 'kg', '−0.7 kg'],
  [60.04, 60, 'kg', '0.0 kg'],
  [60.04, 60.06, 'kg', '+0.1 kg'],
  [61.23, 63.5, 'lb', '+5.0 lb'],
])('formats the change from %d to %d under %s as %s', (firstValue, laterValue, weightUnit, expected) => {
  const [first, later] = [firstValue, laterValue].map((value) => buildWeightRecord({ value }));

  expect(formatWeightChange(first, later, weightUnit)).toBe(expected);
});

it.each([
  ['2025-10-02', 'Baby, estimated'],
  ['2025-10-03', 'Baby, estimated'],
  ['2025-10-04', 'Baby'],
])('labels a baby weight of %s as "%s" after a birth on 2025-10-03', (date, expected) => {
  const pregnancy = buildPregnancy({ outcome: 'birth', endDate: '2025-10-03' });

  expect(formatWeightOwner(pregnancy, { subject: 'baby', date }, 'Baby')).toBe(expected);
});

it.each([
  [30, 'kg', '30 cm'],
  [30, 'lb', '11.8 in'],
  [0.2, 'lb', '0.1 in'],
])('formats a length of %d cm under %s as %s', (lengthCm, weightUnit, expected) => {
  expect(formatLength(lengthCm, weightUnit)).toBe(expected);
});
