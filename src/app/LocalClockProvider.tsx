import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { floorToMinute, MINUTE_MS } from '@/src/shared/dates/calendarDate';
import { getLocalDate } from '@/src/shared/dates/timeZone';
import { CurrentMinuteContext } from '@/src/shared/dates/useCurrentMinute';
import { LocalClockContext } from '@/src/shared/dates/useToday';
import { useServices } from '@/src/shared/services/useServices';

interface LocalClockProviderProps {
  children: ReactNode;
}

/** Reads the clock on resume and at each full minute, which covers midnight and a change of time zone. */
export function LocalClockProvider({ children }: LocalClockProviderProps): ReactElement {
  const { clock } = useServices();
  const [timeZone, setTimeZone] = useState(() => clock.getTimeZone());
  const [today, setToday] = useState(() => getLocalDate(clock.getNow(), timeZone));
  const [uses24HourClock, setUses24HourClock] = useState(() => clock.uses24HourClock());
  const [currentMinute, setCurrentMinute] = useState(() => floorToMinute(clock.getNow().getTime()));

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    function readClock(): void {
      const now = clock.getNow();
      const currentTimeZone = clock.getTimeZone();
      setTimeZone(currentTimeZone);
      setToday(getLocalDate(now, currentTimeZone));
      setUses24HourClock(clock.uses24HourClock());
      setCurrentMinute(floorToMinute(now.getTime()));
      clearTimeout(timeout);
      timeout = setTimeout(readClock, MINUTE_MS - (now.getTime() % MINUTE_MS));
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
