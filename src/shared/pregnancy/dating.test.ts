import { buildPregnancy } from '@/tests/support/builders';
import { DEFAULT_DATING_INPUT, getDateKey, resolveDating, restoreDatingInput } from './dating';
import { formatDatingError } from './datingText';
import { getDueDateRanges } from './dueDateRanges';

function resolveMethod(method, date, overrides = {}) {
  return resolveDating(
    { ...DEFAULT_DATING_INPUT, method, dates: { [getDateKey(method)]: date }, ...overrides },
    getDueDateRanges([], null, '2025-05-01'),
    '2025-05-01',
  );
}

it.each(['2025-04-01', '2026-02-25'])('accepts the boundary due date %s', (date) => {
  expect(resolveMethod('dueDate', date).dating.dueDate).toBe(date);
});

it.each(['2025-03-31', '2026-02-26'])('refuses the due date %s, one day outside the range', (date) => {
  expect(resolveMethod('dueDate', date).dating).toBeNull();
});

it('refuses a future last period even though its due date is in range', () => {
  expect(formatDatingError('lmp', resolveMethod('lmp', '2025-05-02').error)).toBe(
    'That date is in the future. For your last period, choose a date between Jun 25, 2024 and May 1, 2025.',
  );
});

it('accepts a planned transfer', () => {
  expect(resolveMethod('transfer', '2025-05-10').dating.dueDate).toBe('2026-01-26');
});

it.each([
  [3, '2025-10-12'],
  [5, '2025-10-10'],
  [6, '2025-10-09'],
])('dates a day-%i transfer on 2025-01-22 to %s', (embryoAgeDays, expected) => {
  expect(resolveMethod('transfer', '2025-01-22', { embryoAgeDays }).dating.dueDate).toBe(expected);
});

it('moves the due date earlier for a short cycle', () => {
  expect(resolveMethod('cycle', '2025-01-03', { cycleLengthDays: 24 }).dating.dueDate).toBe('2025-10-06');
});

it.each([
  ['lmp', '2025-01-03', {}],
  ['cycle', '2025-01-03', { cycleLengthDays: 35 }],
  ['transfer', '2025-01-22', { embryoAgeDays: 3 }],
  ['scan', '2025-03-14', { scanWeek: 10, scanDayOfWeek: 2 }],
  ['conception', '2025-01-17', {}],
])('restores the input of the method %s', (method, date, values) => {
  const { dating } = resolveMethod(method, date, values);

  expect(restoreDatingInput(dating)).toMatchObject({
    method,
    dates: { [getDateKey(method)]: date },
    ...values,
  });
});

it('restores a due date that its method no longer gives as that date', () => {
  const pregnancy = buildPregnancy({ datingMethod: 'cycle', lmpDate: '2025-01-03', cycleLengthDays: 35 });

  expect(restoreDatingInput(pregnancy).method).toBe('dueDate');
});
