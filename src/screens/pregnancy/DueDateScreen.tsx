import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { Button } from '@/src/components/buttons/Button';
import { Card } from '@/src/components/cards/Card';
import { DateField } from '@/src/components/fields/DateField';
import { SaveFooter } from '@/src/components/fields/SaveFooter';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { Footnote } from '@/src/components/text/Footnote';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { useToday } from '@/src/shared/dates/useToday';
import { useDiscardGuard } from '@/src/shared/hooks/useDiscardGuard';
import type { RootScreenProps } from '@/src/shared/navigation/routeParams';
import {
  buildScanInput,
  getDateKey,
  hasDatingChanges,
  restoreDatingInput,
  type Dating,
} from '@/src/shared/pregnancy/dating';
import { getLastPeriodRange } from '@/src/shared/pregnancy/dueDateRanges';
import { getDateOfGestDay } from '@/src/shared/pregnancy/gestation';
import { formatWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import { isLikelyNewPregnancy } from '@/src/shared/pregnancy/newPregnancyOffer';
import { useDatingForm } from '@/src/shared/pregnancy/useDatingForm';
import { useCreatePregnancy, usePregnancy, useUpdatePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { showDialog } from '@/src/shared/stores/dialogStore';
import { isMainMethod } from './DatingMethodField';
import { DatingSection } from './DatingSection';

function askIfNewPregnancy(): Promise<'new' | 'same' | null> {
  return showDialog({
    title: t`Is this a new pregnancy?`,
    message: t`That date is more than 20 weeks later. A new pregnancy starts with empty pages, and this one is kept with all its records.`,
    actions: [
      { label: t`Start a new pregnancy`, value: 'new' },
      { label: t`Change the due date`, value: 'same', variant: 'secondary' },
    ],
  });
}

export function DueDateScreen({ route }: RootScreenProps<'DueDate'>): ReactElement {
  const pregnancy = usePregnancy();
  const today = useToday();
  const [initialInput] = useState(() =>
    route.params?.isFromScan ? buildScanInput(pregnancy, today) : restoreDatingInput(pregnancy),
  );
  const form = useDatingForm(pregnancy, initialInput);
  const updateMutation = useUpdatePregnancy();
  const createMutation = useCreatePregnancy();
  const { input, updateInput } = form;
  // The suggested scan is no change until the user edits it.
  const hasChanges =
    JSON.stringify(input) !== JSON.stringify(initialInput) && hasDatingChanges(input, pregnancy);
  const closeScreen = useDiscardGuard(hasChanges);
  const isFromLastPeriod = getDateKey(input.method) === 'lmp';

  function formatPreview(dueDate: IsoDate): string {
    const date = pregnancy.endDate ?? (pregnancy.isEarlier ? pregnancy.dueDate : today);
    const currentLabel = formatWeekLabel(pregnancy, date);
    if (dueDate === pregnancy.dueDate) return t`No change: ${currentLabel}`;
    const newLabel = formatWeekLabel({ ...pregnancy, dueDate }, date);
    return t`${currentLabel} becomes ${newLabel}`;
  }

  async function saveDating(dating: Dating): Promise<void> {
    if (!hasChanges) return closeScreen();
    const choice = isLikelyNewPregnancy(pregnancy.dueDate, dating.dueDate)
      ? await askIfNewPregnancy()
      : 'same';
    if (choice === 'same') updateMutation.mutate(dating, { onSuccess: closeScreen });
    // The stored last period belongs to the old pregnancy.
    if (choice === 'new')
      createMutation.mutate({
        ...dating,
        lmpDate: dating.lmpDate === pregnancy.lmpDate ? null : dating.lmpDate,
      });
  }

  function deleteLastPeriod(): void {
    updateInput({
      method: isFromLastPeriod ? 'dueDate' : input.method,
      dates: { ...input.dates, lmp: undefined },
    });
  }

  return (
    <>
      <ScreenHeader title={t`Due date`} exit="back" />
      <ScrollContent revealKey={isMainMethod(input.method) ? null : input.method}>
        <DatingSection form={form} formatPreview={formatPreview} />
        {isFromLastPeriod ? (
          input.dates.lmp && (
            <Button label={t`Remove the last period`} variant="text" onPress={deleteLastPeriod} />
          )
        ) : (
          <Card>
            <DateField
              label={t`Last period (optional)`}
              value={input.dates.lmp ?? null}
              onChange={(lmp) => updateInput({ dates: { ...input.dates, lmp } })}
              range={getLastPeriodRange(form.dating?.dueDate ?? pregnancy.dueDate, today)}
              suggestedDate={getDateOfGestDay(pregnancy.dueDate, 0)}
              clearLabel={t`Remove the last period`}
              onClear={deleteLastPeriod}
            />
          </Card>
        )}
        <Footnote
          text={t`Week labels move with the due date. Your entries, weights and appointments keep their dates.`}
        />
      </ScrollContent>
      <SaveFooter
        onSave={() => form.submitForm((dating) => void saveDating(dating))}
        isBusy={updateMutation.isPending || createMutation.isPending}
        saveError={updateMutation.error ?? createMutation.error}
      />
    </>
  );
}
