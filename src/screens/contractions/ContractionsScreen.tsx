import { t } from '@lingui/core/macro';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { RowCard } from '@/src/components/cards/RowCard';
import { CallButton } from '@/src/components/care/CallButton';
import { SaveError } from '@/src/components/fields/SaveError';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { QueryFallback } from '@/src/components/status/QueryFallback';
import { useContractions } from '@/src/shared/contractions/useContractions';
import { usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { ContractionHistoryScreen } from './ContractionHistoryScreen';
import { LastHourSection } from './LastHourSection';
import { TimerButton } from './TimerButton';
import { WaterBreakRow } from './WaterBreakRow';

export function ContractionsScreen(): ReactElement {
  const { isCountdownVisible } = usePregnancyPolicy();
  // Once the pregnancy is over, only the record remains.
  return isCountdownVisible ? <ContractionTimerView /> : <ContractionHistoryScreen />;
}

function ContractionTimerView(): ReactElement {
  const { query, saveRow, saveError } = useContractions();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <>
      <ScreenHeader title={t`Contractions`} exit="back" actions={<CallButton />}>
        <SaveError error={saveError} />
      </ScreenHeader>
      {query.data ? (
        <>
          <ScrollContent>
            <LastHourSection contractions={query.data} />
            <RowCard>
              <WaterBreakRow />
            </RowCard>
          </ScrollContent>
          <TimerButton running={query.data.findLast(({ isRunning }) => isRunning)} onSave={saveRow} />
        </>
      ) : (
        <QueryFallback query={query} />
      )}
    </>
  );
}
