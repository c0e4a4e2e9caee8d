import { plural, t } from '@lingui/core/macro';
import { formatInteger } from '@/src/shared/i18n/numbers';
import type { SessionStatus } from './movementRules';

/** "6 in 11 minutes" */
export function formatSessionResult(movementCount: number, minuteCount: number): string {
  const count = formatInteger(movementCount);
  const minutes = formatInteger(minuteCount);
  return plural(minuteCount, {
    one: `${count} in ${minutes} minute`,
    other: `${count} in ${minutes} minutes`,
  });
}

/** No result reassures. */
export function formatSessionAdvice(status: Exclude<SessionStatus, 'running'>, startText: string): string {
  switch (status) {
    case 'reachedTen':
      return t`A count cannot tell you how things are. If the movements felt weaker, slower or different, call now.`;
    case 'stopped':
      return t`You stopped before ten. If you felt less than usual, or you are unsure, call now.`;
    case 'timedOut':
      return t`Fewer than ten movements in two hours, counted from ${startText}. Call now.`;
  }
}
