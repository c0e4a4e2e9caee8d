import { i18n } from '@lingui/core';
import { getPregnancyPolicy } from '@/src/shared/pregnancy/pregnancyPolicy';
import { getWarningSignGroups } from './warningSigns';
function listHeadings(outcome, week) {
  return getWarningSignGroups({ ...getPregnancyPolicy({ outcome }), week }).map(({ heading }) =>
    i18n._(heading),
  );
}

it.each([
  [
    null,
    9,
    ['In the first weeks of pregnancy', 'During pregnancy', 'At any time', 'For a year after pregnancy'],
  ],
  [null, 36, ['During pregnancy', 'Before 37 weeks', 'At any time', 'For a year after pregnancy']],
  [null, 37, ['During pregnancy', 'At any time', 'For a year after pregnancy']],
  ['birth', 39, ['For a year after pregnancy', 'At any time']],
  ['ended', 8, ['For a year after pregnancy', 'In the first weeks of pregnancy', 'At any time']],
])('orders the signs for outcome %s in week %i', (outcome, week, expected) => {
  expect(listHeadings(outcome, week)).toEqual(expected);
});

it('names no baby after a loss', () => {
  const groups = getWarningSignGroups({ ...getPregnancyPolicy({ outcome: 'ended' }), week: 8 });

  expect(groups.flatMap(({ signs }) => signs.map((sign) => i18n._(sign))).join()).not.toMatch(/baby/);
});
