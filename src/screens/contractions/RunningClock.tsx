import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/src/components/text/AppText';
import { Icon } from '@/src/components/text/Icon';
import { MAX_DURATION_SECONDS } from '@/src/shared/contractions/contractionForms';
import { isTimerInDoubt } from '@/src/shared/contractions/contractionRules';
import type { IsoDateTime } from '@/src/shared/dates/calendarDate';
import { countElapsedSeconds, formatStopwatch } from '@/src/shared/dates/instantText';
import { useClockValue } from '@/src/shared/services/useClockValue';

interface RunningClockProps {
  startedAt: IsoDateTime;
}

/** The only part of the screen that renders each second. */
export function RunningClock({ startedAt }: RunningClockProps): ReactElement {
  const elapsedSeconds = useClockValue((nowMs) => countElapsedSeconds(startedAt, nowMs));
  const isReadable = elapsedSeconds >= 0 && elapsedSeconds <= MAX_DURATION_SECONDS;
  return (
    <>
      {isReadable ? (
        <AppText variant="display" color="onAccent" maxScale={1} style={styles.digits}>
          {formatStopwatch(elapsedSeconds)}
        </AppText>
      ) : (
        <Icon name="timer-alert-outline" size={48} color="onAccent" />
      )}
      <AppText variant="captionLabel" color="onAccent" align="center" maxScale={1.2}>
        {isTimerInDoubt(elapsedSeconds) ? t`Left running? Tap` : t`Tap when it ends`}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});
