import { t } from '@lingui/core/macro';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactElement } from 'react';
import { Chip } from '@/src/components/buttons/Chip';
import { IconButton } from '@/src/components/buttons/IconButton';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { useCalendarTarget } from '@/src/shared/calendar/useCalendarTarget';
import { useScrollAnchor } from '@/src/shared/calendar/useScrollAnchor';
import type { TabParams } from '@/src/shared/navigation/routeParams';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { useTheme } from '@/src/shared/theme/useTheme';
import { CalendarList } from './CalendarList';
import { JumpBar } from './JumpBar';

export function CalendarScreen({
  route: { params },
}: BottomTabScreenProps<TabParams, 'Calendar'>): ReactElement {
  const navigation = useRootNavigation();
  const { isNarrow } = useTheme();
  const { openingDate, saveAnchor } = useScrollAnchor();
  const { jump, target, changeJump, jumpToToday } = useCalendarTarget(openingDate);
  const [handledRequestId, setHandledRequestId] = useState<string>();

  const requestId = params?.todayRequestId ?? params?.dateRequest?.id;
  if (requestId !== undefined && requestId !== handledRequestId) {
    setHandledRequestId(requestId);
    if (params?.dateRequest) changeJump({ type: 'date', date: params.dateRequest.date });
    else jumpToToday();
  }

  function openKeyDates(): void {
    navigation.navigate('KeyDates');
  }

  return (
    <>
      <ScreenHeader
        title={t`Calendar`}
        actions={
          isNarrow ? (
            <>
              <IconButton icon="timeline-text-outline" label={t`Key dates`} onPress={openKeyDates} />
              <IconButton icon="calendar-today" label={t`Go to today`} onPress={jumpToToday} />
            </>
          ) : (
            <>
              <Chip label={t`Key dates`} onPress={openKeyDates} />
              <Chip label={t`Today`} aria-label={t`Go to today`} onPress={jumpToToday} />
            </>
          )
        }
      >
        <JumpBar jump={jump} onChange={changeJump} />
      </ScreenHeader>
      <CalendarList
        target={target}

        onPressDate={(date) => navigation.navigate('Day', { date })}
        onCenterDateChange={saveAnchor}
      />
    </>
  );
}
