import { createContext } from 'react';
import type { IsoDate } from '@/src/shared/domain/calendarDate';
import type { LocalClock } from '@/src/shared/domain/timeZone';
import { useRequiredContext } from '@/src/shared/services/useRequiredContext';

export const LocalClockContext = createContext<LocalClock | null>(null);

export function useLocalClock(): LocalClock {
  return useRequiredContext(LocalClockContext, 'LocalClockContext');
}

export function useToday(): IsoDate {
  return useLocalClock().today;
}
