import { useDeferredValue } from 'react';
import { useBloodPressures } from '@/src/shared/bloodPressure/useBloodPressures';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { useDiarySummaries } from '@/src/shared/diary/useDiary';
import { useWeights } from '@/src/shared/weights/useWeights';
import { buildDayMarks, type DayMarks } from './dayMarks';

/** The marks are deferred, so that neither the Calendar's dates nor a save on another tab waits for them. */
export function useDayMarks(): Map<IsoDate, DayMarks> {
  const entries = useDeferredValue(useDiarySummaries().data);
  const motherWeights = useDeferredValue(useWeights('mother').data);
  const babyWeights = useDeferredValue(useWeights('baby').data);
  const bloodPressures = useDeferredValue(useBloodPressures().data);
  return buildDayMarks({
    entries: entries ?? [],
    weights: [...(motherWeights ?? []), ...(babyWeights ?? [])],
    bloodPressures: bloodPressures ?? [],
  });
}
