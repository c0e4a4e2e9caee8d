import { buildPregnancy } from '@/tests/support/builders';
import { getPregnancyPolicy } from './pregnancyPolicy';

const REVEALED_FLAGS = ['areBabyWeightsVisible', 'arePhotosVisible'];
const BABY_FLAGS = [
  'isDueDateVisible',
  'isBabyVisible',
  'areReferencesVisible',
  'areAppointmentsVisible',
  ...REVEALED_FLAGS,
];

it.each([
  [{}, ['isCountdownVisible', ...BABY_FLAGS]],
  [{ isEarlier: true }, BABY_FLAGS],
  [{ outcome: 'birth' }, ['isBirthVisible', ...BABY_FLAGS]],
  [{ outcome: 'ended' }, []],
  [{ outcome: 'ended', isRevealed: true }, REVEALED_FLAGS],
])('for %j sets only %j', (fields, expectedFlags) => {
  const policy = getPregnancyPolicy(buildPregnancy(fields));

  expect(Object.keys(policy).filter((flag) => policy[flag] === true)).toEqual(expectedFlags);
});
