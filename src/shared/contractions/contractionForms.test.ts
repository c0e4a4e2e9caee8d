import { createContractionSchema } from './contractionForms';

const schema = createContractionSchema({
  initialInstant: '2025-09-26T03:06:41.000Z',
  timeZone: 'UTC',
  getNow: () => new Date('2025-09-26T04:00Z'),
});

function parseForm({ time = '03:06', durationSeconds = '50' }) {
  return schema.safeParse({ startedAt: { date: '2025-09-26', time }, durationSeconds });
}

it.each([
  ['55', 55],
  [' 55 s', 55],
  ['５５', 55],
  ['1:10', 70],
  ['', null],
])('reads the length "%s" as %s', (text, expected) => {
  expect(parseForm({ durationSeconds: text }).data.durationSeconds).toBe(expected);
});

it.each(['0', '601', 'long', '1.5'])('refuses the length "%s"', (text) => {
  expect(parseForm({ durationSeconds: text }).error.issues[0].message).toBe(
    'Enter whole seconds, up to 600.',
  );
});

it('keeps the seconds of an unchanged start', () => {
  expect(parseForm({}).data.startedAt).toBe('2025-09-26T03:06:41.000Z');
});

it('refuses a start in the future', () => {
  expect(parseForm({ time: '04:01' }).error.issues[0].message).toBe('That time is still to come.');
});
