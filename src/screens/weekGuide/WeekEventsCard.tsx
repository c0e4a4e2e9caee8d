import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { RowCard } from '@/src/components/cards/RowCard';
import { ListRow } from '@/src/components/lists/ListRow';
import { clampDate, isDateInRange, type DateRange, type IsoDate } from '@/src/shared/dates/calendarDate';
import { formatDateRange, formatMonthDay, formatShortDate } from '@/src/shared/dates/dateText';
import { useLocalClock } from '@/src/shared/dates/useToday';
import { joinDetails } from '@/src/shared/i18n/textFormat';
import type { KeyDate } from '@/src/shared/keyDates/keyDates';
import { formatKeyDateTitle, formatPlanningDescription } from '@/src/shared/keyDates/keyDateText';
import { useKeyDates } from '@/src/shared/keyDates/useKeyDates';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { getWeekRange } from '@/src/shared/weekGuide/weekDates';

/** Only a test window has more than one day. */
function getKeyDateRange(keyDate: KeyDate): DateRange {
  return {
    firstDate: keyDate.date,
    lastDate: keyDate.type === 'milestone' ? keyDate.lastDate : keyDate.date,
  };
}

function formatDates(keyDate: KeyDate, today: IsoDate): string {
  const range = getKeyDateRange(keyDate);
  if (range.firstDate === range.lastDate) {
    return joinDetails(
      formatShortDate(keyDate.date),
      keyDate.type === 'planning' && formatPlanningDescription(keyDate.name),
    );
  }
  const date = formatMonthDay(range.lastDate);
  return isDateInRange(today, range) ? t`Now, until ${date}` : formatDateRange(range);
}

interface WeekEventsCardProps {
  week: number;
}

/** The key dates that fall in `week`, the current week's belly photo, and the warning signs. */
export function WeekEventsCard({ week }: WeekEventsCardProps): ReactElement {
  const navigation = useRootNavigation();
  const pregnancy = usePregnancy();
  const { today, uses24HourClock } = useLocalClock();
  const weekRange = getWeekRange(pregnancy.dueDate, week);
  const keyDates = useKeyDates().keyDates.filter((keyDate) => {
    const { firstDate, lastDate } = getKeyDateRange(keyDate);
    return keyDate.type !== 'today' && firstDate <= weekRange.lastDate && lastDate >= weekRange.firstDate;
  });

  return (
    <RowCard>
      {keyDates.map((keyDate) => (
        <ListRow
          key={keyDate.id}
          icon={keyDate.type === 'appointment' ? 'calendar-clock-outline' : 'flag-variant-outline'}
          iconColor={keyDate.type === 'appointment' ? 'success' : 'accent'}
          title={formatKeyDateTitle(pregnancy, keyDate, uses24HourClock)}
          subtitle={formatDates(keyDate, today)}
          onPress={() => navigation.navigate('Day', { date: clampDate(keyDate.date, weekRange) })}
        />
      ))}
      {isDateInRange(today, weekRange) && (
        <ListRow
          icon="human-pregnant"
          title={t`This week’s belly photo`}
          onPress={() => navigation.navigate('BellyPhoto')}
        />
      )}
      <ListRow
        icon="phone-outline"
        title={t`When to call`}
        subtitle={t`Signs that should not wait`}
        onPress={() => navigation.navigate('WhenToCall')}
      />
    </RowCard>
  );
}
