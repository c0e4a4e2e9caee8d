import { createContext } from 'react';
import { useRequiredContext } from '@/src/shared/hooks/useRequiredContext';
import type { IsoDate } from './calendarDate';
import type { LocalClock } from './timeZone';

export const LocalClockContext = createContext<LocalClock | null>(null);

export function useLocalClock(): LocalClock {
  return useRequiredContext(LocalClockContext, 'LocalClockContext');
}

export function useToday(): IsoDate {
  return useLocalClock().today;
}
