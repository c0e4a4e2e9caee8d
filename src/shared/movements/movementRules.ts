import type { RowFields } from '@/src/shared/database/versionedRows';
import { countElapsedSeconds } from '@/src/shared/dates/instantText';
import type { MovementSession } from './movementSessionRecord';

export const TARGET_MOVEMENT_COUNT = 10;
export const MAX_SESSION_SECONDS = 2 * 60 * 60;

export type SessionFields = RowFields<MovementSession>;

/** `timedOut` has fewer than ten movements after two hours, and `stopped` was finished sooner with fewer than ten. */
export type SessionStatus = 'running' | 'reachedTen' | 'stopped' | 'timedOut';

/** Returns the session's length, which a running one reaches at `nowMs`. It never exceeds two hours. */
export function getSessionSeconds({ startedAt, durationSeconds }: SessionFields, nowMs: number): number {
  return durationSeconds ?? Math.min(Math.max(countElapsedSeconds(startedAt, nowMs), 0), MAX_SESSION_SECONDS);
}

export function getSessionStatus(session: SessionFields, nowMs: number): SessionStatus {
  if (session.movementCount >= TARGET_MOVEMENT_COUNT) return 'reachedTen';
  if (getSessionSeconds(session, nowMs) >= MAX_SESSION_SECONDS) return 'timedOut';
  return session.durationSeconds === null ? 'running' : 'stopped';
}

export function finishSession(session: SessionFields, nowMs: number): SessionFields {
  return { ...session, durationSeconds: getSessionSeconds(session, nowMs) };
}

/** The tenth movement finishes the session. One after two hours does not count, so it cannot hide a low count. */
export function addMovement(session: SessionFields, nowMs: number): SessionFields {
  if (getSessionStatus(session, nowMs) !== 'running') return session;
  const countedSession = { ...session, movementCount: session.movementCount + 1 };
  return countedSession.movementCount < TARGET_MOVEMENT_COUNT
    ? countedSession
    : finishSession(countedSession, nowMs);
}

/** Undoing the tenth movement resumes the session. */
export function removeMovement(session: SessionFields): SessionFields {
  return { ...session, movementCount: Math.max(session.movementCount - 1, 0), durationSeconds: null };
}

/** Rounds up, so that a session never reads "0 minutes". */
export function getSessionMinutes(session: SessionFields, nowMs: number): number {
  return Math.max(Math.ceil(getSessionSeconds(session, nowMs) / 60), 1);
}
