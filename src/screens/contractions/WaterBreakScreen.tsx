import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '@/src/components/buttons/Button';
import { Card } from '@/src/components/cards/Card';
import { CallButton } from '@/src/components/care/CallButton';
import { CallNotice } from '@/src/components/care/CallNotice';
import { SaveFooter } from '@/src/components/fields/SaveFooter';
import { useRecordEditor } from '@/src/components/forms/useRecordEditor';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { QueryFallback } from '@/src/components/status/QueryFallback';
import { createWaterBreakSchema } from '@/src/shared/contractions/contractionForms';
import {
  useDeleteWaterBreak,
  useSaveWaterBreak,
  useWaterBreak,
} from '@/src/shared/contractions/useContractions';
import type { WaterBreak } from '@/src/shared/contractions/waterBreakRecord';
import { getWallClock } from '@/src/shared/dates/instantText';
import { useLocalClock } from '@/src/shared/dates/useToday';
import { getSingletonId } from '@/src/shared/pregnancy/pregnancyRecord';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { useServices } from '@/src/shared/services/useServices';
import { InstantField } from './InstantField';

export function WaterBreakScreen(): ReactElement {
  const waterBreak = useWaterBreak();
  return (
    <>
      <ScreenHeader title={t`Waters broke`} exit="close" actions={<CallButton />} />
      {waterBreak.data === undefined ? (
        <QueryFallback query={waterBreak} />
      ) : (
        <WaterBreakForm initialRow={waterBreak.data ?? undefined} />
      )}
    </>
  );
}

interface WaterBreakFormProps {
  /** Read once at mount. */
  initialRow: WaterBreak | undefined;
}

function WaterBreakForm({ initialRow }: WaterBreakFormProps): ReactElement {
  const { clock } = useServices();
  const { timeZone } = useLocalClock();
  const { id: pregnancyId } = usePregnancy();
  const [storedRow] = useState(initialRow);
  const [initialInstant] = useState(() => storedRow?.occurredAt ?? clock.getNow().toISOString());
  const { form, footerProps, deleteButtonProps } = useRecordEditor({
    storedRow,
    schema: createWaterBreakSchema({ initialInstant, timeZone, getNow: () => clock.getNow() }),
    defaultValues: { occurredAt: getWallClock(new Date(initialInstant), timeZone) },
    buildFields: (values) => ({ ...values, id: getSingletonId(pregnancyId, 'waters'), pregnancyId }),
    saveMutation: useSaveWaterBreak(),
    deleteMutation: useDeleteWaterBreak(),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'occurredAt' });
  return (
    <>
      <ScrollContent>
        <CallNotice message={t`When your waters break or fluid leaks, call now, day or night.`} isUrgent />
        <Card>
          <InstantField value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
        </Card>
        {deleteButtonProps && (
          <Button label={t`Remove the time`} variant="dangerText" {...deleteButtonProps} />
        )}
      </ScrollContent>
      <SaveFooter {...footerProps} />
    </>
  );
}
