import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { CallButton } from '@/src/components/care/CallButton';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { QueryFallback } from '@/src/components/status/QueryFallback';
import { useBloodPressures } from '@/src/shared/bloodPressure/useBloodPressures';
import type { RootScreenProps } from '@/src/shared/navigation/routeParams';
import { ReadingForm } from './ReadingForm';

export function BloodPressureEditorScreen({ route }: RootScreenProps<'BloodPressureEditor'>): ReactElement {
  const { readingId, date } = route.params ?? {};
  const readingsQuery = useBloodPressures();
  return (
    <>
      <ScreenHeader
        title={readingId ? t`Edit reading` : t`New reading`}
        exit="close"
        actions={<CallButton />}
      />
      {readingId && !readingsQuery.data ? (
        <QueryFallback query={readingsQuery} />
      ) : (
        <ReadingForm
          initialReading={readingsQuery.data?.find(({ id }) => id === readingId)}
          defaultDate={date}
        />
      )}
    </>
  );
}
