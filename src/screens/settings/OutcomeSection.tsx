import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { RowCard } from '@/src/components/cards/RowCard';
import { SectionHeading } from '@/src/components/headers/SectionHeading';
import { ListRow } from '@/src/components/lists/ListRow';
import { formatFullDate } from '@/src/shared/dates/dateText';
import { formatFailure } from '@/src/shared/errors/formatFailure';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { useSaveOutcome } from '@/src/shared/outcome/useSaveOutcome';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { showDialog } from '@/src/shared/stores/dialogStore';
import { showToast } from '@/src/shared/stores/toastStore';

/** The Settings rows that record a birth or an ending, or undo it. */
export function OutcomeSection(): ReactElement {
  const navigation = useRootNavigation();
  const { outcome, endDate } = usePregnancy();
  const saveOutcome = useSaveOutcome();

  async function confirmUndo(): Promise<void> {
    const choice = await showDialog({
      title: 'Count the days again?',
      message: 'Today and the calendar will count toward your due date again. All your records stay.',
      actions: [{ label: 'Count again', value: 'undo' }],
    });
    if (choice !== 'undo') return;
    saveOutcome.mutate(
      { outcome: null, endDate: null },
      { onError: (error) => showToast(formatFailure(t`This couldn’t be saved.`, error)) },
    );
  }

  return (
    <>
      <SectionHeading title="This pregnancy" />
      <RowCard>
        {outcome !== 'ended' && (
          <ListRow
            icon="baby-face-outline"
            title="Baby has arrived"
            subtitle={endDate ? `Born ${formatFullDate(endDate)}` : 'Record the birth'}
            onPress={() => navigation.navigate('Birth')}
          />
        )}
        {endDate === null ? (
          <ListRow
            icon="weather-night"
            title="End this pregnancy"
            subtitle="Stop counting and keep your records"
            onPress={() => navigation.navigate('Ending')}
          />
        ) : (
          <ListRow
            icon="undo"
            title="Undo and count again"
            subtitle={`Counting stopped on ${formatFullDate(endDate)}`}
            onPress={() => void confirmUndo()}
          />
        )}
      </RowCard>
    </>
  );
}
