import { buildPregnancy } from '@/tests/support/builders';
import { getPregnancyPolicy } from './pregnancyPolicy';

it.each([
  [
    null,
    [
      'isCountdownVisible',
      'isDueDateVisible',
      'areReferencesVisible',
      'areBabyWeightsVisible',
      'arePhotosVisible',
    ],
  ],
  [
    'birth',
    [
      'isBirthVisible',
      'isDueDateVisible',
      'areReferencesVisible',
      'areBabyWeightsVisible',
      'arePhotosVisible',
    ],
  ],
  ['ended', []],
])('with the outcome %s sets only %j', (outcome, expectedFlags) => {
  const policy = getPregnancyPolicy(buildPregnancy({ outcome }));

  expect(Object.keys(policy).filter((flag) => policy[flag] === true)).toEqual(expectedFlags);
});
