import { getFetalLength } from './fetalLength';

it.each([
  [4, 0.2, 'crownRump'],
  [19, 15.3, 'crownRump'],
  [20, 25.6, 'crownHeel'],
  [40, 51.2, 'crownHeel'],
])('gives week %i a length of %d cm, measured %s', (week, lengthCm, measurement) => {
  expect(getFetalLength(week)).toEqual({ lengthCm, measurement });
});

it.each([3, 41])('has no length for week %i', (week) => {
  expect(getFetalLength(week)).toBeNull();
});
