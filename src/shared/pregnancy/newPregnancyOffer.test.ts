import { buildPregnancy } from '@/tests/support/builders';
import { getNewPregnancyOffer } from './newPregnancyOffer';

const BIRTH = { outcome: 'birth', endDate: '2025-10-03' };

it.each([
  ['an ongoing pregnancy', {}, '2025-10-30', false, false],
  ['a due date three weeks ago', {}, '2025-10-31', true, false],
  ['a due date six months ago', {}, '2026-04-10', true, true],
  ['a recent birth', BIRTH, '2026-04-02', true, false],
  ['a birth six months ago', BIRTH, '2026-04-03', true, true],
  ['a loss years ago', { outcome: 'ended', endDate: '2025-03-01' }, '2028-01-01', true, false],
  ['an earlier pregnancy', { ...BIRTH, isEarlier: true }, '2028-01-01', false, false],
])('decides where to offer a new pregnancy after %s', (_, fields, today, isInSettings, isOnToday) => {
  expect(getNewPregnancyOffer(buildPregnancy(fields), today)).toEqual({ isInSettings, isOnToday });
});
