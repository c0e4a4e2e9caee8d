import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { Button } from '@/src/components/buttons/Button';
import { RoundButton } from '@/src/components/buttons/RoundButton';
import { AppText } from '@/src/components/text/AppText';
import { Icon } from '@/src/components/text/Icon';
import {
  addMovement,
  finishSession,
  getSessionMinutes,
  removeMovement,
  TARGET_MOVEMENT_COUNT,
  type SessionFields,
} from '@/src/shared/movements/movementRules';
import type { MovementSession } from '@/src/shared/movements/movementSessionRecord';
import { formatSessionResult } from '@/src/shared/movements/movementText';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { useClockValue } from '@/src/shared/services/useClockValue';
import { useServices } from '@/src/shared/services/useServices';
import { SPACING } from '@/src/shared/theme/metrics';
import { MovementDots } from './MovementDots';
import { useIsSessionRecent } from './useIsSessionRecent';

interface SessionControlsProps {
  /** The latest session. */
  session: MovementSession | undefined;
  isRunning: boolean;
  onSave: (session: SessionFields) => void;
}

export function SessionControls({ session, isRunning, onSave }: SessionControlsProps): ReactElement {
  const { clock } = useServices();
  const { id: pregnancyId } = usePregnancy();
  const isRecent = useIsSessionRecent(session);

  function handlePress(): void {
    const now = clock.getNow();
    const newSession = {
      id: createUuid(),
      pregnancyId,
      startedAt: now.toISOString(),
      movementCount: 0,
      durationSeconds: null,
    };
    onSave(session && isRunning ? addMovement(session, now.getTime()) : newSession);
  }

  const label = isRunning ? t`I felt one` : t`Start a count`;
  return (
    <>
      {session && isRecent && (
        <View style={styles.progress}>
          <MovementDots count={session.movementCount} />
          <View style={styles.row}>
            <Button
              label={t`Undo`}
              variant="text"
              isCompact
              isDisabled={
                isRunning ? session.movementCount === 0 : session.movementCount < TARGET_MOVEMENT_COUNT
              }
              onPress={() => onSave(removeMovement(session))}
            />
            <SessionClock session={session} />
            <Button
              label={t`Finish`}
              variant="text"
              isCompact
              isDisabled={!isRunning}
              onPress={() => onSave(finishSession(session, clock.getNow().getTime()))}
            />
          </View>
        </View>
      )}
      <RoundButton label={label} onPress={handlePress}>
        <Icon name={isRunning ? 'foot-print' : 'timer-outline'} size={52} color="onAccent" />
        <AppText variant="label" color="onAccent" align="center" maxScale={1.2}>
          {label}
        </AppText>
      </RoundButton>
    </>
  );
}

function SessionClock({ session }: { session: MovementSession }): ReactElement {
  const minuteCount = useClockValue((nowMs) => getSessionMinutes(session, nowMs));
  return (
    <AppText color="textSecondary" align="center" maxScale={1.3} style={styles.clock}>
      {formatSessionResult(session.movementCount, minuteCount)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.xs, paddingTop: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  clock: { flex: 1 },
});
