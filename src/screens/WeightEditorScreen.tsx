import type { ReactElement } from 'react';
import { WeightForm } from '@/src/components/forms/WeightForm';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { QueryFallback } from '@/src/components/sections/QueryFallback';
import { clampDate } from '@/src/shared/domain/calendarDate';
import { getRecordDateRange } from '@/src/shared/domain/gestation';
import { usePregnancy } from '@/src/shared/hooks/usePregnancy';
import { useToday } from '@/src/shared/hooks/useToday';
import { useWeights } from '@/src/shared/hooks/useWeights';
import type { RootScreenProps } from '@/src/shared/navigation/routeParams';

export function WeightEditorScreen({ route }: RootScreenProps<'WeightEditor'>): ReactElement {
  const { subject, weightId, date } = route.params;
  const { dueDate } = usePregnancy();
  const today = useToday();
  const weightsQuery = useWeights(subject);
  if (weightId !== undefined && !weightsQuery.data) {
    return (
      <>
        <ScreenHeader title="Edit weight" exit="close" />
        <QueryFallback query={weightsQuery} />
      </>
    );
  }
  return (
    <WeightForm
      initialWeight={weightsQuery.data?.find(({ id }) => id === weightId)}
      initialSubject={subject}
      defaultDate={clampDate(date ?? today, getRecordDateRange(dueDate))}
    />
  );
}
