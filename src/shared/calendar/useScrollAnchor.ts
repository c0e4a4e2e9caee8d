import { useEffect, useRef } from 'react';
import { useStorageMutation } from '@/src/shared/database/useStorage';
import { isDateInRange, type IsoDate } from '@/src/shared/dates/calendarDate';
import { useToday } from '@/src/shared/dates/useToday';
import { getCalendarRange } from '@/src/shared/pregnancy/gestation';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { upsertSettings } from '@/src/shared/settings/settingsRepository';
import { useSettings } from '@/src/shared/settings/useSettings';

const SAVE_DELAY_MS = 400;

interface ScrollAnchor {
  /** The anchor if it was stored today and lies in this pregnancy, or else today. Read it at mount only. */
  openingDate: IsoDate;
  /** Stores `date` once scrolling has paused. */
  saveAnchor: (date: IsoDate) => void;
}

export function useScrollAnchor(): ScrollAnchor {
  const today = useToday();
  const range = getCalendarRange(usePregnancy().dueDate);
  const { calendarScrollAnchor: anchor, calendarScrolledOn } = useSettings();
  // Saving the anchor invalidates nothing, so that scrolling re-renders no screen.
  const { mutate: saveSettings } = useStorageMutation([], upsertSettings);
  const timeout = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timeout.current), []);

  function saveAnchor(date: IsoDate): void {
    clearTimeout(timeout.current);
    timeout.current = setTimeout(
      () => saveSettings({ calendarScrollAnchor: date, calendarScrolledOn: today }),
      SAVE_DELAY_MS,
    );
  }

  const isAnchorCurrent = anchor !== null && calendarScrolledOn === today && isDateInRange(anchor, range);
  return { openingDate: isAnchorCurrent ? anchor : today, saveAnchor };
}
