import { addMovement, finishSession, getSessionStatus } from './movementRules';

const START_MS = Date.parse('2025-08-07T12:00Z');
const MINUTE_MS = 60_000;

function buildRunningSession(movementCount) {
  return {
    id: 'session',
    pregnancyId: 'pregnancy',
    startedAt: '2025-08-07T12:00:00.000Z',
    movementCount,
    durationSeconds: null,
  };
}

it('finishes at the tenth movement', () => {
  expect(addMovement(buildRunningSession(9), START_MS + 18 * MINUTE_MS)).toMatchObject({
    movementCount: 10,
    durationSeconds: 1080,
  });
});

it.each([
  [119, 'running'],
  [120, 'timedOut'],
])('is, with nine movements after %i minutes, %s', (minuteCount, expected) => {
  expect(getSessionStatus(buildRunningSession(9), START_MS + minuteCount * MINUTE_MS)).toBe(expected);
});

it('does not count a movement after two hours', () => {
  expect(addMovement(buildRunningSession(9), START_MS + 121 * MINUTE_MS).movementCount).toBe(9);
});

it('stores no negative length after the clock was set back', () => {
  expect(finishSession(buildRunningSession(3), START_MS - MINUTE_MS).durationSeconds).toBe(0);
});
