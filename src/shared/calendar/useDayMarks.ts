import { useDeferredValue } from 'react';
import { useBloodPressures } from '@/src/shared/bloodPressure/useBloodPressures';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { useDiarySummaries } from '@/src/shared/diary/useDiary';
import { useWeights } from '@/src/shared/weights/useWeights';
import { buildDayMarks, type DayMarks } from './dayMarks';

const NO_ROWS: readonly never[] = [];

function useDeferredRows<Row>(rows: readonly Row[] = NO_ROWS): readonly Row[] {
  return useDeferredValue(rows, NO_ROWS);
}

/** The marks are deferred, so that neither the Calendar's dates nor a save on another tab waits for them. */
export function useDayMarks(): Map<IsoDate, DayMarks> {
  const entries = useDeferredRows(useDiarySummaries().data);
  const motherWeights = useDeferredRows(useWeights('mother').data);
  const babyWeights = useDeferredRows(useWeights('baby').data);
  const bloodPressures = useDeferredRows(useBloodPressures().data);
  return buildDayMarks({ entries, weights: [...motherWeights, ...babyWeights], bloodPressures });
}
