import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { PREGNANCY_ID } from './builders';
import { getRootNavigation } from './routes';

const TIMESTAMPS = { createdAt: '2025-06-01T08:00:00.000Z', updatedAt: '2025-06-01T08:00:00.000Z' };

export function buildContraction(startedAt, durationSeconds = 50) {
  return {
    id: startedAt,
    pregnancyId: PREGNANCY_ID,
    startedAt: new Date(startedAt).toISOString(),
    isRunning: 0,
    durationSeconds,
    ...TIMESTAMPS,
  };
}

export function buildMovementSession(overrides = {}) {
  return {
    id: 'session',
    pregnancyId: PREGNANCY_ID,
    startedAt: '2025-08-07T12:00:00.000Z',
    movementCount: 10,
    durationSeconds: 1080,
    ...TIMESTAMPS,
    ...overrides,
  };
}

export function buildClinicContact(overrides = {}) {
  return {
    id: `${PREGNANCY_ID}:clinic`,
    pregnancyId: PREGNANCY_ID,
    name: 'Maternity unit',
    phoneNumber: '(202) 555-0143',
    ...TIMESTAMPS,
    ...overrides,
  };
}

/** Opens the route `name` above the tabs. */
export function openRoute(name, parameters) {
  return act(async () => getRootNavigation().navigate(name, parameters));
}

/** Stops the clock at the UTC time `dateTime`. */
export function freezeClock({ clock }, dateTime) {
  clock.getNow = () => new Date(`${dateTime}Z`);
}

export async function pressButtonAt(services, dateTime, name) {
  const button = await screen.findByRole('button', { name });
  freezeClock(services, dateTime);
  await fireEventAsync.press(button);
}
