import { hasTwins } from '@/src/shared/babies/babyRecord';
import { useLatestBloodPressure } from '@/src/shared/bloodPressure/useBloodPressures';
import { useToday } from '@/src/shared/dates/useToday';
import { getGestationalAge } from '@/src/shared/pregnancy/gestation';
import { usePregnancy, usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { getTodayPlan, type TodayPlan } from './todayPlan';

export function useTodayPlan(): TodayPlan {
  const pregnancy = usePregnancy();
  return getTodayPlan({
    state: usePregnancyPolicy().state,
    isEarlier: pregnancy.isEarlier,
    week: getGestationalAge(pregnancy.dueDate, useToday()).week,
    hasTwins: hasTwins(pregnancy),
    hasBloodPressure: Boolean(useLatestBloodPressure().data),
  });
}
