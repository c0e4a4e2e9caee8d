import { useState } from 'react';
import { isDateInRange, type IsoDate } from '@/src/shared/dates/calendarDate';
import { useToday } from '@/src/shared/dates/useToday';
import { getCalendarRange } from '@/src/shared/pregnancy/gestation';
import { usePregnancy, usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { getJumpDate, type CalendarJump } from './calendarJump';

/** The row that the Calendar centers. */
export interface CalendarTarget {
  /** A date outside the list centers the nearest end. */
  date: IsoDate;
  /** Each new value flashes the row. Null centers it without a flash. */
  flashId: number | null;
  /** The row answers the open jump, and stays highlighted. */
  isJumpResult: boolean;
}

interface CalendarTargetControl {
  /** Null while no jump is open. */
  jump: CalendarJump | null;
  /** Null leaves the scroll position alone. */
  target: CalendarTarget | null;
  changeJump: (jump: CalendarJump | null) => void;
  jumpToToday: () => void;
}

interface TargetState {
  jump: CalendarJump | null;
  /** Applies only without a jump, whose date is derived so that it follows the due date. */
  centeredDate: IsoDate | null;
  flashId: number | null;
}

export function useCalendarTarget(openingDate: IsoDate): CalendarTargetControl {
  const { dueDate } = usePregnancy();
  const today = useToday();
  const [{ jump, centeredDate, flashId }, setState] = useState<TargetState>({
    jump: null,
    centeredDate: openingDate,
    flashId: null,
  });

  // A new day, a birth or a loss closes the open jump and returns to today.
  const resetKey = `${today}:${usePregnancyPolicy().state}`;
  const [appliedResetKey, setAppliedResetKey] = useState(resetKey);
  if (resetKey !== appliedResetKey) {
    setAppliedResetKey(resetKey);
    setState({ jump: null, centeredDate: today, flashId: null });
  }

  function flashTarget(nextJump: CalendarJump | null, nextCenteredDate: IsoDate | null): void {
    setState((previous) => ({
      jump: nextJump,
      centeredDate: nextCenteredDate,
      flashId: (previous.flashId ?? 0) + 1,
    }));
  }

  const date = jump ? getJumpDate(dueDate, jump) : centeredDate;
  return {
    jump,
    target: date === null ? null : { date, flashId, isJumpResult: jump !== null },
    changeJump: (nextJump) => flashTarget(nextJump, null),
    // Outside the list there is no row for today, so a result says where it lies.
    jumpToToday: () =>
      flashTarget(
        isDateInRange(today, getCalendarRange(dueDate)) ? null : { type: 'date', date: today },
        today,
      ),
  };
}
