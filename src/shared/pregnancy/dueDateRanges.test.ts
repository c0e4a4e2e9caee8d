import { buildPregnancy } from '@/tests/support/builders';
import { getDueDateRanges } from './dueDateRanges';

const loss = buildPregnancy({ outcome: 'ended', endDate: '2025-03-01' });

it('gives a finished pregnancy eight weeks each way', () => {
  expect(getDueDateRanges([loss], loss.id, '2025-06-25')).toEqual([
    { firstDate: '2025-08-15', lastDate: '2025-12-05' },
  ]);
});

it('gives a new pregnancy only later due dates', () => {
  expect(getDueDateRanges([loss], null, '2025-06-25')).toEqual([
    { firstDate: '2025-10-11', lastDate: '2026-04-21' },
  ]);
});

it('keeps an earlier pregnancy before the current one', () => {
  const current = buildPregnancy({ id: 'current', dueDate: '2025-11-20' });

  expect(getDueDateRanges([loss, current], loss.id, '2025-06-25')).toMatchObject([
    { lastDate: '2025-11-19' },
  ]);
});
