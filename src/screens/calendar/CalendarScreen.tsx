import { t } from '@lingui/core/macro';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactElement } from 'react';
import { Chip } from '@/src/components/buttons/Chip';
import { IconButton } from '@/src/components/buttons/IconButton';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { getJumpDate, type CalendarJump } from '@/src/shared/calendar/calendarJump';
import { useDayMarks } from '@/src/shared/calendar/useDayMarks';
import { useScrollAnchor } from '@/src/shared/calendar/useScrollAnchor';
import { isDateInRange, type IsoDate } from '@/src/shared/dates/calendarDate';
import { useToday } from '@/src/shared/dates/useToday';
import type { TabParams } from '@/src/shared/navigation/routeParams';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { getCalendarRange } from '@/src/shared/pregnancy/gestation';
import { usePregnancy, usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { CalendarList, type CalendarTarget } from './CalendarList';
import { JumpBar } from './JumpBar';

type CalendarScreenProps = BottomTabScreenProps<TabParams, 'Calendar'>;

function Calendar({ route }: CalendarScreenProps): ReactElement {
  const navigation = useRootNavigation();
  const { dueDate } = usePregnancy();
  const today = useToday();
  const marksByDate = useDayMarks();
  const { openingDate, saveAnchor } = useScrollAnchor();
  const [jump, setJump] = useState<CalendarJump | null>(null);
  const [target, setTarget] = useState<CalendarTarget | null>({ date: openingDate, flashId: null });
  const [handledRequestId, setHandledRequestId] = useState<string>();

  function flashDate(date: IsoDate): void {
    setTarget((previous) => ({ date, flashId: (previous?.flashId ?? 0) + 1 }));
  }

  function changeJump(nextJump: CalendarJump | null): void {
    setJump(nextJump);
    if (nextJump) flashDate(getJumpDate(dueDate, nextJump));
    else setTarget(null);
  }

  function jumpToToday(): void {
    // Outside the list there is no row for today, so the answer says where it lies.
    setJump(isDateInRange(today, getCalendarRange(dueDate)) ? null : { type: 'date', date: today });
    flashDate(today);
  }

  const requestId = route.params?.todayRequestId;
  if (requestId !== undefined && requestId !== handledRequestId) {
    setHandledRequestId(requestId);
    jumpToToday();
  }

  return (
    <>
      <ScreenHeader
        title={t`Calendar`}
        actions={
          <>
            <IconButton
              icon="information-variant"
              label={t`About counting`}
              onPress={() => navigation.navigate('CountingGuide')}
            />
            <Chip label={t`Today`} aria-label={t`Go to today`} onPress={jumpToToday} />
          </>
        }
      >
        <JumpBar jump={jump} onChange={changeJump} />
      </ScreenHeader>
      <CalendarList
        target={target}
        marksByDate={marksByDate}
        onPressDate={(date) => navigation.navigate('Day', { date })}
        onCenterDateChange={saveAnchor}
      />
    </>
  );
}

/** A birth or a loss closes the open jump, which may count from the due date. */
export function CalendarScreen(props: CalendarScreenProps): ReactElement {
  return <Calendar key={usePregnancyPolicy().state} {...props} />;
}
