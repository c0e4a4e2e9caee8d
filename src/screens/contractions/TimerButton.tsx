import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';
import { RoundButton } from '@/src/components/buttons/RoundButton';
import { AppText } from '@/src/components/text/AppText';
import { MAX_DURATION_SECONDS } from '@/src/shared/contractions/contractionForms';
import type { Contraction } from '@/src/shared/contractions/contractionRecord';
import { isTimerInDoubt } from '@/src/shared/contractions/contractionRules';
import type { RowFields } from '@/src/shared/database/versionedRows';
import { countElapsedSeconds, formatInstant, formatStopwatch } from '@/src/shared/dates/instantText';
import { useLocalClock } from '@/src/shared/dates/useToday';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { useServices } from '@/src/shared/services/useServices';
import { showDialog } from '@/src/shared/stores/dialogStore';
import { RunningClock } from './RunningClock';

interface TimerButtonProps {
  running: Contraction | undefined;
  onSave: (fields: RowFields<Contraction>) => void;
}

type DoubtAnswer = 'ended' | 'restarted' | 'forgotten';

function askAboutTimer(startText: string, elapsedSeconds: number): Promise<DoubtAnswer | null> {
  const duration = formatStopwatch(elapsedSeconds);
  const isPlausible = elapsedSeconds > 0 && elapsedSeconds <= MAX_DURATION_SECONDS;
  return showDialog<DoubtAnswer>({
    title: t`Was the timer left running?`,
    message: t`It was started at ${startText}. If you forgot it, its length is left out of the averages.`,
    actions: [
      { label: t`Yes, and a new one is starting`, value: 'restarted' },
      { label: t`Yes, stop it`, value: 'forgotten', variant: 'secondary' },
      ...(isPlausible
        ? [{ label: t`No, it lasted ${duration}`, value: 'ended', variant: 'secondary' } as const]
        : []),
    ],
  });
}

/** Starts and stops a contraction. A running timer is a stored start, so nothing has to run while the app is closed. */
export function TimerButton({ running, onSave }: TimerButtonProps): ReactElement {
  const { clock } = useServices();
  const localClock = useLocalClock();
  const { id: pregnancyId } = usePregnancy();

  function startTimer(now: Date): void {
    onSave({
      id: createUuid(),
      pregnancyId,
      startedAt: now.toISOString(),
      isRunning: 1,
      durationSeconds: null,
    });
  }

  async function stopTimer(contraction: Contraction, now: Date): Promise<void> {
    const elapsedSeconds = countElapsedSeconds(contraction.startedAt, now.getTime());
    const answer = isTimerInDoubt(elapsedSeconds)
      ? await askAboutTimer(formatInstant(contraction.startedAt, localClock), elapsedSeconds)
      : 'ended';
    if (answer === null) return;
    onSave({
      ...contraction,
      isRunning: 0,
      durationSeconds: answer === 'ended' ? Math.max(elapsedSeconds, 1) : null,
    });
    if (answer === 'restarted') startTimer(now);
  }

  return (
    <RoundButton
      label={running ? t`Stop the timer` : t`Start a contraction`}
      onPress={() => (running ? void stopTimer(running, clock.getNow()) : startTimer(clock.getNow()))}
    >
      {running ? (
        <RunningClock startedAt={running.startedAt} />
      ) : (
        <>
          <AppText variant="title" color="onAccent" maxScale={1.2}>{t`Start`}</AppText>
          <AppText
            variant="captionLabel"
            color="onAccent"
            align="center"
            maxScale={1.2}
          >{t`Tap when one begins`}</AppText>
        </>
      )}
    </RoundButton>
  );
}
