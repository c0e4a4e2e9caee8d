import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { RowCard } from '@/src/components/cards/RowCard';
import { SectionHeading } from '@/src/components/headers/SectionHeading';
import { ListRow } from '@/src/components/lists/ListRow';
import { formatFullDate } from '@/src/shared/dates/dateText';
import { formatFailure } from '@/src/shared/errors/formatFailure';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { useSaveOutcome } from '@/src/shared/outcome/useSaveOutcome';
import { usePregnancy, usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { showDialog } from '@/src/shared/stores/dialogStore';
import { showToast } from '@/src/shared/stores/toastStore';

/** The Settings rows that record a birth or a loss, or undo it. */
export function OutcomeSection(): ReactElement {
  const navigation = useRootNavigation();
  const { endDate } = usePregnancy();
  const { state } = usePregnancyPolicy();
  const endDateText = endDate && formatFullDate(endDate);
  const saveOutcome = useSaveOutcome();

  async function confirmUndo(): Promise<void> {
    const choice = await showDialog({
      title: t`Count the days again?`,
      message: t`Today and the calendar will count toward your due date again. All your records stay.`,
      actions: [{ label: t`Count again`, value: 'undo' }],
    });
    if (choice !== 'undo') return;
    saveOutcome.mutate(
      { outcome: null, endDate: null },
      { onError: (error) => showToast(formatFailure(t`This couldn’t be saved.`, error)) },
    );
  }

  return (
    <>
      <SectionHeading title={t`This pregnancy`} />
      <RowCard>
        {state !== 'loss' && (
          <ListRow
            icon="baby-face-outline"
            title={t`Baby has arrived`}
            subtitle={endDateText ? t`Born ${endDateText}` : t`Record the birth`}
            onPress={() => navigation.navigate('Birth')}
          />
        )}
        {endDateText === null ? (
          <ListRow
            icon="weather-night"
            title={t`End this pregnancy`}
            subtitle={t`Stop counting and keep your records`}
            onPress={() => navigation.navigate('Loss')}
          />
        ) : (
          <ListRow
            icon="undo"
            title={t`Undo and count again`}
            subtitle={t`Counting stopped on ${endDateText}`}
            onPress={() => void confirmUndo()}
          />
        )}
      </RowCard>
    </>
  );
}
