import { readFileSync } from 'node:fs';
import { getBabyDrawingSvg } from './babyDrawings';

it.each([
  [-1, false, 'single-week-00'],
  [3, false, 'single-week-00'],
  [4, false, 'single-week-04'],
  [27, false, 'single-week-24'],
  [28, true, 'twins-week-28'],
  [42, false, 'single-week-36'],
])('draws week %i, with hasTwins %s, from %s', (week, hasTwins, fileName) => {
  const expectedSvg = readFileSync(`assets/baby/${fileName}.svg`, 'utf8').replace(/\r?\n/g, '');

  expect(getBabyDrawingSvg(week, hasTwins)).toBe(expectedSvg);
});
