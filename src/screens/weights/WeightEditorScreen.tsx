import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { QueryFallback } from '@/src/components/status/QueryFallback';
import { clampDate } from '@/src/shared/dates/calendarDate';
import { useToday } from '@/src/shared/dates/useToday';
import type { RootScreenProps } from '@/src/shared/navigation/routeParams';
import { getRecordDateRange } from '@/src/shared/pregnancy/gestation';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { useWeights } from '@/src/shared/weights/useWeights';
import { WeightForm } from './WeightForm';

export function WeightEditorScreen({ route }: RootScreenProps<'WeightEditor'>): ReactElement {
  const { subject, weightId, date } = route.params;
  const { dueDate } = usePregnancy();
  const today = useToday();
  const weightsQuery = useWeights(subject);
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
      initialWeight={weightsQuery.data?.find(({ id }) => id === weightId)}
      initialSubject={subject}
      defaultDate={clampDate(date ?? today, getRecordDateRange(dueDate))}
    />
  );
}
