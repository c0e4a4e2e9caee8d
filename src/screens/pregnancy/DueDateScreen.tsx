import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Button } from '@/src/components/buttons/Button';
import { SaveError } from '@/src/components/fields/SaveError';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { Footnote } from '@/src/components/text/Footnote';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { useToday } from '@/src/shared/dates/useToday';
import { useDiscardGuard } from '@/src/shared/hooks/useDiscardGuard';
import { DEFAULT_DATING_INPUT, type Dating } from '@/src/shared/pregnancy/dating';
import { formatWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import { useDatingForm } from '@/src/shared/pregnancy/useDatingForm';
import { usePregnancy, useSaveDating } from '@/src/shared/pregnancy/usePregnancy';
import { DatingSection } from './DatingSection';

export function DueDateScreen(): ReactElement {
  const pregnancy = usePregnancy();
  const today = useToday();
  const lmpDate = pregnancy.lmpDate ?? undefined;
  const form = useDatingForm({
    ...DEFAULT_DATING_INPUT,
    dates: { dueDate: pregnancy.dueDate, lmp: lmpDate, cycle: lmpDate },
  });
  const saveDating = useSaveDating();
  const changesDueDate = form.dating !== null && form.dating.dueDate !== pregnancy.dueDate;
  const closeScreen = useDiscardGuard(changesDueDate);

  function formatPreview(dueDate: IsoDate): string {
    const date = pregnancy.endDate ?? today;
    const currentLabel = formatWeekLabel(pregnancy, date);
    if (dueDate === pregnancy.dueDate) return t`No change: ${currentLabel}`;
    const newLabel = formatWeekLabel({ ...pregnancy, dueDate }, date);
    return t`${currentLabel} becomes ${newLabel}`;
  }

  function saveAndClose(dating: Dating): void {
    // Saving the same due date again must not discard the last period as its basis.
    if (!changesDueDate && dating.lmpDate === null) closeScreen();
    else saveDating.mutate(dating, { onSuccess: closeScreen });
  }

  function saveLmpOnly(dating: Dating): void {
    saveAndClose({ ...dating, dueDate: pregnancy.dueDate, basis: 'dueDate' });
  }

  return (
    <>
      <ScreenHeader title={t`Due date`} exit="back" />
      <ScrollContent>
        <DatingSection form={form} formatPreview={formatPreview} />
        <Footnote
          text={t`Week labels move with the due date. Your entries, weights and appointments keep their dates.`}
        />
        <SaveError error={saveDating.error} />
        <Button label={t`Save`} isBusy={saveDating.isPending} onPress={() => form.submitForm(saveAndClose)} />
        {form.input.method === 'lmp' && changesDueDate && (
          <Button
            label={t`Save last period, keep due date`}
            variant="text"
            onPress={() => form.submitForm(saveLmpOnly)}
          />
        )}
      </ScrollContent>
    </>
  );
}
