import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '@/src/components/buttons/Button';
import { Card } from '@/src/components/cards/Card';
import { CallButton } from '@/src/components/care/CallButton';
import { SaveFooter } from '@/src/components/fields/SaveFooter';
import { FormTextField } from '@/src/components/forms/FormTextField';
import { useRecordEditor } from '@/src/components/forms/useRecordEditor';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { createContractionSchema } from '@/src/shared/contractions/contractionForms';
import type { Contraction } from '@/src/shared/contractions/contractionRecord';
import {
  useContractions,
  useDeleteContraction,
  useSaveContraction,
} from '@/src/shared/contractions/useContractions';
import type { RowFields } from '@/src/shared/database/versionedRows';
import { getWallClock } from '@/src/shared/dates/instantText';
import { useLocalClock } from '@/src/shared/dates/useToday';
import { formatInteger } from '@/src/shared/i18n/numbers';
import type { RootScreenProps } from '@/src/shared/navigation/routeParams';
import { useServices } from '@/src/shared/services/useServices';
import { InstantField } from './InstantField';

export function ContractionEditorScreen({ route }: RootScreenProps<'ContractionEditor'>): ReactElement {
  const { query } = useContractions();
  // Only a loaded row opens this screen, and the form must outlive its deletion.
  const [storedRow] = useState(() => query.data?.find(({ id }) => id === route.params.contractionId));
  return (
    <>
      <ScreenHeader title={t`Contraction`} exit="close" actions={<CallButton />} />
      {storedRow && <ContractionForm storedRow={storedRow} />}
    </>
  );
}

interface ContractionFormProps {
  storedRow: Contraction;
}

function ContractionForm({ storedRow }: ContractionFormProps): ReactElement {
  const { clock } = useServices();
  const { timeZone } = useLocalClock();
  const { form, footerProps, deleteButtonProps } = useRecordEditor({
    storedRow,
    schema: createContractionSchema({
      initialInstant: storedRow.startedAt,
      timeZone,
      getNow: () => clock.getNow(),
    }),
    defaultValues: {
      startedAt: getWallClock(new Date(storedRow.startedAt), timeZone),
      durationSeconds: storedRow.durationSeconds === null ? '' : formatInteger(storedRow.durationSeconds),
    },
    buildFields: (values, id): RowFields<Contraction> => ({
      ...values,
      id,
      pregnancyId: storedRow.pregnancyId,
      isRunning: values.durationSeconds === null ? storedRow.isRunning : 0,
    }),
    saveMutation: useSaveContraction(),
    deleteMutation: useDeleteContraction(),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'startedAt' });
  return (
    <>
      <ScrollContent>
        <Card>
          <FormTextField
            control={form.control}
            name="durationSeconds"
            label={t`Length in seconds`}
            placeholder={t`Not timed`}
            inputMode="numeric"
            selectTextOnFocus
          />
        </Card>
        <Card>
          <InstantField value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
        </Card>
        {deleteButtonProps && (
          <Button label={t`Delete contraction`} variant="dangerText" {...deleteButtonProps} />
        )}
      </ScrollContent>
      <SaveFooter {...footerProps} />
    </>
  );
}
