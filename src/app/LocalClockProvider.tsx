import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { getLocalDate } from '@/src/shared/dates/timeZone';
import { CurrentMinuteContext } from '@/src/shared/dates/useCurrentMinute';
import { LocalClockContext } from '@/src/shared/dates/useToday';
import { useServices } from '@/src/shared/services/useServices';

const MILLISECONDS_PER_MINUTE = 60_000;

function floorToMinute(instant: Date): number {
  return instant.getTime() - (instant.getTime() % MILLISECONDS_PER_MINUTE);
}

interface LocalClockProviderProps {
  children: ReactNode;
}

/** Reads the clock on resume and at each full minute, which covers midnight and a change of time zone. */
export function LocalClockProvider({ children }: LocalClockProviderProps): ReactElement {
  const { clock } = useServices();
  const [timeZone, setTimeZone] = useState(() => clock.getTimeZone());
  const [today, setToday] = useState(() => getLocalDate(clock.getNow(), timeZone));
  const [uses24HourClock, setUses24HourClock] = useState(() => clock.uses24HourClock());
  const [currentMinute, setCurrentMinute] = useState(() => floorToMinute(clock.getNow()));

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    function readClock(): void {
      const now = clock.getNow();
      const currentTimeZone = clock.getTimeZone();
      setTimeZone(currentTimeZone);
      setToday(getLocalDate(now, currentTimeZone));
      setUses24HourClock(clock.uses24HourClock());
      setCurrentMinute(floorToMinute(now));
      clearTimeout(timeout);
      timeout = setTimeout(readClock, MILLISECONDS_PER_MINUTE - (now.getTime() % MILLISECONDS_PER_MINUTE));
    }
    readClock();
    const subscription = AppState.addEventListener('change', readClock);
    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  }, [clock]);

  return (
    <LocalClockContext value={{ today, timeZone, uses24HourClock }}>
      <CurrentMinuteContext value={currentMinute}>{children}</CurrentMinuteContext>
    </LocalClockContext>
  );
}
