import { createContext } from 'react';
import type { IsoDate } from '@/src/shared/domain/calendarDate';
import { useRequiredContext } from '@/src/shared/services/useRequiredContext';

export const TodayContext = createContext<IsoDate | null>(null);

/** Returns the phone's date. It changes at midnight and on resume. */
export function useToday(): IsoDate {
  return useRequiredContext(TodayContext, 'TodayContext');
}
