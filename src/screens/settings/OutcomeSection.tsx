import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { RowCard } from '@/src/components/cards/RowCard';
import { SectionHeading } from '@/src/components/headers/SectionHeading';
import { ListRow } from '@/src/components/lists/ListRow';
import { NewPregnancyRow } from '@/src/components/pregnancy/NewPregnancyRow';
import { formatFullDate } from '@/src/shared/dates/dateText';
import { useToday } from '@/src/shared/dates/useToday';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { useSetRevealed } from '@/src/shared/outcome/useOutcome';
import { getGestationalAge } from '@/src/shared/pregnancy/gestation';
import { getNewPregnancyOffer } from '@/src/shared/pregnancy/newPregnancyOffer';
import {
  usePregnancies,
  usePregnancy,
  usePregnancyPolicy,
  useUpdatePregnancy,
} from '@/src/shared/pregnancy/usePregnancy';
import { showDialog } from '@/src/shared/stores/dialogStore';
import { showSaveFailure } from '@/src/shared/stores/showSaveFailure';

/** The Settings rows that record or undo a birth or a loss, and lead to other pregnancies. */
export function OutcomeSection(): ReactElement {
  const navigation = useRootNavigation();
  const pregnancy = usePregnancy();
  const today = useToday();
  const { state, isBabyVisible, isDueDateVisible } = usePregnancyPolicy();
  const hasEarlierPregnancies = (usePregnancies().data?.length ?? 0) > 1;
  const updateMutation = useUpdatePregnancy();
  const setRevealed = useSetRevealed();
  const { dueDate, endDate, isEarlier, isRevealed } = pregnancy;
  const endDateText = endDate && formatFullDate(endDate);
  const { isInSettings: isNewPregnancyOffered } = getNewPregnancyOffer(pregnancy, today);

  async function confirmUndo(): Promise<void> {
    const choice = await showDialog({
      title: isEarlier ? t`Remove the last day?` : t`Count the days again?`,
      message: isEarlier
        ? t`Later dates get their week labels again, and photos are shown. All your records stay.`
        : t`The count toward this due date will resume, with its weekly updates and photos. If you are pregnant again, start a new pregnancy instead.`,
      actions: [{ label: isEarlier ? t`Remove it` : t`Count again`, value: 'undo' }],
    });
    if (choice === null) return;
    updateMutation.mutate({ outcome: null, endDate: null }, { onError: showSaveFailure });
  }

  return (
    <>
      <SectionHeading title={t`This pregnancy`} />
      <RowCard>
        {isBabyVisible && getGestationalAge(dueDate, today).gestDay >= 0 && (
          <ListRow
            icon="baby-face-outline"
            title={endDateText ? t`The birth` : t`Baby has arrived`}
            subtitle={endDateText ? t`Born ${endDateText}` : t`Record the birth`}
            onPress={() => navigation.navigate('Birth')}
          />
        )}
        {state === 'loss' && (
          <ListRow
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            title={isRevealed ? t`Put photos and measurements away` : t`Show photos and measurements`}
            trailing={<></>}
            onPress={() => setRevealed(!isRevealed)}
          />
        )}
        {!isDueDateVisible && (
          <ListRow
            icon="calendar-edit"
            title={t`Correct the weeks`}
            onPress={() => navigation.navigate('DueDate')}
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
            title={isEarlier ? t`Undo` : t`Undo and count again`}
            subtitle={t`Counting stopped on ${endDateText}`}
            onPress={() => void confirmUndo()}
          />
        )}
      </RowCard>
      {(isNewPregnancyOffered || hasEarlierPregnancies) && (
        <RowCard>
          {isNewPregnancyOffered && <NewPregnancyRow />}
          {hasEarlierPregnancies && (
            <ListRow
              icon="bookshelf"
              title={t`Earlier pregnancies`}
              onPress={() => navigation.navigate('EarlierPregnancies')}
            />
          )}
        </RowCard>
      )}
    </>
  );
}
