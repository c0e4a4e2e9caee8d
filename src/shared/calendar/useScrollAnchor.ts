import { useEffect, useRef, useState } from 'react';
import { useStorageMutation } from '@/src/shared/database/useStorage';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { useToday } from '@/src/shared/dates/useToday';
import { upsertSettings } from '@/src/shared/settings/settingsRepository';
import { useSettings } from '@/src/shared/settings/useSettings';

const SAVE_DELAY_MS = 400;

interface ScrollAnchor {
  /** The stored anchor at mount, or today. */
  openingDate: IsoDate;
  /** Stores `date` once scrolling has paused. */
  saveAnchor: (date: IsoDate) => void;
}

export function useScrollAnchor(): ScrollAnchor {
  const today = useToday();
  const { calendarScrollAnchor } = useSettings();
  // The anchor is read only at mount, so saving it invalidates nothing and re-renders no screen.
  const { mutate: saveSettings } = useStorageMutation([], upsertSettings);
  const [openingDate] = useState(calendarScrollAnchor ?? today);
  const timeout = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timeout.current), []);

  function saveAnchor(date: IsoDate): void {
    clearTimeout(timeout.current);
    // Resting on today stores no anchor, so that the Calendar opens at tomorrow's row tomorrow.
    const anchor = date === today ? null : date;
    timeout.current = setTimeout(() => saveSettings({ calendarScrollAnchor: anchor }), SAVE_DELAY_MS);
  }

  return { openingDate, saveAnchor };
}
