import { buildPregnancy } from '@/tests/support/builders';
import { getWritingPrompt } from './writingPrompts';

const BIRTH = { outcome: 'birth', endDate: '2025-10-03' };

it.each([
  ['2025-01-31', {}, 'How did you find out?'],
  ['2025-05-30', {}, 'Which names are on the list?'],
  ['2025-01-02', {}, null],
  ['2025-05-30', BIRTH, 'Which names are on the list?'],
  ['2025-10-03', BIRTH, 'How did the day begin?'],
  ['2025-10-04', BIRTH, 'What was new today?'],
  ['2025-05-30', { outcome: 'ended', endDate: '2025-06-01' }, null],
])('suggests for %s with %j: %s', (date, fields, expectedPrompt) => {
  expect(getWritingPrompt(buildPregnancy(fields), date)).toBe(expectedPrompt);
});
