import { useBloodPressures } from '@/src/shared/bloodPressure/useBloodPressures';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { useDiarySummaries } from '@/src/shared/diary/useDiary';
import { useKeyDates } from '@/src/shared/keyDates/useKeyDates';
import { useWeights } from '@/src/shared/weights/useWeights';
import { buildDayMarks, type DayMarks } from './dayMarks';

/** The Calendar shows its dates at once, and each kind of mark when it has loaded. */
export function useDayMarks(): Map<IsoDate, DayMarks> {
  const { keyDates } = useKeyDates();
  const entries = useDiarySummaries().data;
  const motherWeights = useWeights('mother').data;
  const babyWeights = useWeights('baby').data;
  const bloodPressures = useBloodPressures().data;
  return buildDayMarks({
    keyDates,
    entries: entries ?? [],
    weights: [...(motherWeights ?? []), ...(babyWeights ?? [])],
    bloodPressures: bloodPressures ?? [],
  });
}
