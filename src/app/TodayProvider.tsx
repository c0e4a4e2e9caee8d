import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { getLocalDate } from '@/src/shared/domain/calendarDate';
import { TodayContext } from '@/src/shared/hooks/useToday';
import { useServices } from '@/src/shared/services/AppServices';

const MILLISECONDS_PER_MINUTE = 60_000;

interface TodayProviderProps {
  children: ReactNode;
}

/** Reads the clock on resume and at each full minute, which covers midnight and a change of time zone. */
export function TodayProvider({ children }: TodayProviderProps): ReactElement {
  const { clock } = useServices();
  const [today, setToday] = useState(() => getLocalDate(clock.getNow()));

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    function updateToday(): void {
      const now = clock.getNow();
      setToday(getLocalDate(now));
      clearTimeout(timeout);
      timeout = setTimeout(updateToday, MILLISECONDS_PER_MINUTE - (now.getTime() % MILLISECONDS_PER_MINUTE));
    }
    updateToday();
    const subscription = AppState.addEventListener('change', updateToday);
    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  }, [clock]);

  return <TodayContext value={today}>{children}</TodayContext>;
}
