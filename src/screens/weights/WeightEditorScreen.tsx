import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { QueryFallback } from '@/src/components/status/QueryFallback';
import { getActiveBabyNumbers } from '@/src/shared/babies/babyRecord';
import { getDefaultDate } from '@/src/shared/dates/calendarDate';
import { useToday } from '@/src/shared/dates/useToday';
import type { RootScreenProps } from '@/src/shared/navigation/routeParams';
import { getRecordDateRange } from '@/src/shared/pregnancy/gestation';
import { usePregnancy, usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { useStoredWeights } from '@/src/shared/weights/useWeights';
import { WeightForm } from './WeightForm';

export function WeightEditorScreen({ route }: RootScreenProps<'WeightEditor'>): ReactElement {
  const { subject, babyNumber, weightId, date } = route.params;
  const pregnancy = usePregnancy();
  const { areBabyWeightsVisible } = usePregnancyPolicy();
  const today = useToday();
  const weightsQuery = useStoredWeights(subject);
  if (weightId !== undefined && !weightsQuery.data) {
    return (
      <>
        <ScreenHeader title={t`Edit weight`} exit="close" />
        <QueryFallback query={weightsQuery} />
      </>
    );
  }
  return (
    <WeightForm
      initialWeight={
        subject === 'mother' || areBabyWeightsVisible
          ? weightsQuery.data?.find(({ id }) => id === weightId)
          : undefined
      }
      initialBabyNumber={
        subject === 'baby' && areBabyWeightsVisible
          ? (babyNumber ?? getActiveBabyNumbers(pregnancy)[0])
          : null
      }
      defaultDate={getDefaultDate(date ?? today, getRecordDateRange(pregnancy.dueDate))}
    />
  );
}
