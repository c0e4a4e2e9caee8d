import { t } from '@lingui/core/macro';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { Card } from '@/src/components/cards/Card';
import { CallButton } from '@/src/components/care/CallButton';
import { SaveError } from '@/src/components/fields/SaveError';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { QueryFallback } from '@/src/components/status/QueryFallback';
import { AppText } from '@/src/components/text/AppText';
import { getSessionStatus } from '@/src/shared/movements/movementRules';
import { useMovementSessions } from '@/src/shared/movements/useMovementSessions';
import { usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { useClockValue } from '@/src/shared/services/useClockValue';
import { MovementHistoryScreen } from './MovementHistoryScreen';
import { MovementNotice } from './MovementNotice';
import { SessionAdvice } from './SessionAdvice';
import { SessionChart } from './SessionChart';
import { SessionControls } from './SessionControls';

export function MovementsScreen(): ReactElement {
  const { isCountdownVisible } = usePregnancyPolicy();
  // Once the pregnancy is over, only the record remains.
  return isCountdownVisible ? <MovementCounterView /> : <MovementHistoryScreen />;
}

function MovementCounterView(): ReactElement {
  const { query, saveRow, saveError } = useMovementSessions();
  const latestSession = query.data?.at(-1);
  const status = useClockValue((nowMs) => (latestSession ? getSessionStatus(latestSession, nowMs) : 'none'));
  const finishedSessions = status === 'running' ? query.data?.slice(0, -1) : query.data;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <>
      <ScreenHeader title={t`Movements`} exit="back" actions={<CallButton />}>
        <SaveError error={saveError} />
      </ScreenHeader>
      {finishedSessions ? (
        <>
          <ScrollContent>
            {latestSession && status !== 'none' && status !== 'running' && (
              <SessionAdvice session={latestSession} status={status} />
            )}
            <MovementNotice />
            {finishedSessions.length > 0 ? <SessionChart sessions={finishedSessions} /> : <CountingHelp />}
          </ScrollContent>
          <SessionControls session={latestSession} isRunning={status === 'running'} onSave={saveRow} />
        </>
      ) : (
        <QueryFallback query={query} />
      )}
    </>
  );
}

function CountingHelp(): ReactElement {
  return (
    <Card>
      <AppText variant="heading">{t`Get to know the pattern`}</AppText>
      <AppText color="textSecondary">
        {t`Lie on your left side, and tap for each kick, roll or flutter. Hiccups don’t count. Fewer than ten in two hours means calling.`}
      </AppText>
    </Card>
  );
}
