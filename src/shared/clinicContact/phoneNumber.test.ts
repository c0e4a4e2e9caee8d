import { getDialableNumber } from './phoneNumber';

it.each([
  ['(202) 555-0143', '2025550143'],
  [' +44 (0)20 7946 0958 ', '+442079460958'],
  ['０３ー１２３４−５６７８', '0312345678'],
  ['\u202A٠٢ ٢٣٤٥ ٦٧٨٩\u202C', '0223456789'],
  ['Tel: 01.23.45.67.89', '0123456789'],
  ['030/123456', '030123456'],
  ['202-555-0143 ext. 12', '2025550143,12'],
  ['111', '111'],
])('dials %s as %s', (text, expected) => {
  expect(getDialableNumber(text)).toBe(expected);
});

it.each(['', 'ask Ann', '12', '020 7946 0958 / 020 7946 0959', '*21*123#'])('refuses "%s"', (text) => {
  expect(getDialableNumber(text)).toBeNull();
});
