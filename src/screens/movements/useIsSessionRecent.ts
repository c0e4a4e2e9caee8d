import { countElapsedSeconds } from '@/src/shared/dates/instantText';
import { getSessionSeconds } from '@/src/shared/movements/movementRules';
import type { MovementSession } from '@/src/shared/movements/movementSessionRecord';
import { useClockValue } from '@/src/shared/services/useClockValue';

const RECENT_SECONDS = 15 * 60;

/** Returns whether `session` is running or has just ended. */
export function useIsSessionRecent(session: MovementSession | undefined): boolean {
  return useClockValue(
    (nowMs) =>
      session !== undefined &&
      countElapsedSeconds(session.startedAt, nowMs) < getSessionSeconds(session, nowMs) + RECENT_SECONDS,
  );
}
