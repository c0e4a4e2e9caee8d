import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { QueryFallback } from '@/src/components/status/QueryFallback';
import { useSavedDates } from '@/src/shared/keyDates/useSavedDates';
import type { RootScreenProps } from '@/src/shared/navigation/routeParams';
import { SavedDateForm } from './SavedDateForm';

export function SavedDateEditorScreen({ route }: RootScreenProps<'SavedDateEditor'>): ReactElement {
  const savedDates = useSavedDates();
  if (!savedDates.data) {
    return (
      <>
        <ScreenHeader title={t`Your date`} exit="close" />
        <QueryFallback query={savedDates} />
      </>
    );
  }
  return (
    <SavedDateForm
      initialSavedDate={savedDates.data.find(({ id }) => id === route.params.savedDateId)}
      defaultDate={route.params.date ?? null}
    />
  );
}
