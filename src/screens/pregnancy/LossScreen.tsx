import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { Button } from '@/src/components/buttons/Button';
import { Card } from '@/src/components/cards/Card';
import { IntroCard } from '@/src/components/cards/IntroCard';
import { DateField } from '@/src/components/fields/DateField';
import { SaveError } from '@/src/components/fields/SaveError';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { IconMedallion } from '@/src/components/status/IconMedallion';
import { useToday } from '@/src/shared/dates/useToday';
import { createDateSchema } from '@/src/shared/forms/formRules';
import type { RootScreenProps } from '@/src/shared/navigation/routeParams';
import { useSaveOutcome } from '@/src/shared/outcome/useSaveOutcome';
import { getEndDateRange } from '@/src/shared/pregnancy/gestation';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';

export function LossScreen({ navigation }: RootScreenProps<'Loss'>): ReactElement {
  const range = getEndDateRange(usePregnancy().dueDate, useToday());
  const [endDate, setEndDate] = useState(range.lastDate);
  const saveOutcome = useSaveOutcome();
  const dateError = createDateSchema(range).safeParse(endDate).error?.issues[0]?.message;

  function saveLoss(): void {
    if (dateError) return;
    saveOutcome.mutate(
      { outcome: 'ended', endDate },
      { onSuccess: () => navigation.popTo('Tabs', { screen: 'Today' }) },
    );
  }

  return (
    <>
      <ScreenHeader title={t`End this pregnancy`} exit="back" />
      <ScrollContent>
        <IntroCard
          illustration={<IconMedallion icon="moon-waning-crescent" />}
          title={t`No need to say why`}
          message={t`Tenmoon will stop counting and put away the weekly updates. Everything you wrote and every photo stays, for whenever you want it. You can undo this in Settings.`}
        />
        <Card>
          <DateField
            label={t`Last day to count`}
            value={endDate}
            onChange={setEndDate}
            range={range}
            error={dateError}
          />
        </Card>
        <SaveError error={saveOutcome.error} />
        <Button label={t`Stop counting`} isBusy={saveOutcome.isPending} onPress={saveLoss} />
        <Button label={t`Not now`} variant="text" onPress={() => navigation.goBack()} />
      </ScrollContent>
    </>
  );
}
