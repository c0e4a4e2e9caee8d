import { createContext } from 'react';
import { useRequiredContext } from '@/src/shared/hooks/useRequiredContext';

export const CurrentMinuteContext = createContext<number | null>(null);

/** Returns the start of the current minute in epoch milliseconds. The caller renders again each minute. */
export function useCurrentMinute(): number {
  return useRequiredContext(CurrentMinuteContext, 'CurrentMinuteContext');
}
