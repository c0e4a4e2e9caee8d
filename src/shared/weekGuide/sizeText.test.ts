import { formatTypicalWeight, getSizeText } from './sizeText';

it.each([
  [4, 'kg', '2 mm'],
  [8, 'kg', '1.6 cm'],
  [12, 'kg', '5 cm'],
  [20, 'kg', '26 cm'],
  [4, 'lb', '0.1 in'],
  [12, 'lb', '2.1 in'],
  [24, 'lb', '12 in'],
  [40, 'st', '20 in'],
])('rounds the length of week %i in %s to %s', (week, weightUnit, expected) => {
  expect(getSizeText(week, weightUnit).length).toBe(expected);
});

it.each([
  [19, 'head to bottom'],
  [20, 'head to heel'],
])('measures week %i %s', (week, expected) => {
  expect(getSizeText(week, 'kg').measurement).toBe(expected);
});

it.each([3, 41])('has no size for week %i', (week) => {
  expect(getSizeText(week, 'kg')).toBeNull();
});

it.each([
  [13, 'kg', null],
  [24, 'kg', '665 g'],
  [38, 'kg', '3,190 g'],
  [24, 'lb', '1 lb 7 oz'],
  [41, 'kg', null],
])('gives week %i in %s the typical weight %s', (week, weightUnit, expected) => {
  expect(formatTypicalWeight(week, weightUnit)).toBe(expected);
});
