import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { ListRow } from '@/src/components/lists/ListRow';
import { formatAppointmentWithTime } from '@/src/shared/appointments/appointmentText';
import { useLocalClock } from '@/src/shared/dates/useToday';
import { joinDetails } from '@/src/shared/i18n/textFormat';
import type { KeyDate } from '@/src/shared/keyDates/keyDates';
import { formatKeyDateTitle, formatPlanningDescription } from '@/src/shared/keyDates/keyDateText';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { TAG_STYLES } from './dayTags';

type ListedKeyDate = Extract<KeyDate, { type: 'appointment' | 'savedDate' | 'planning' }>;

/** The sheet names the other types in its subtitle, and lists a test window on each of its days. */
export function isListedOnDaySheet(keyDate: KeyDate): keyDate is ListedKeyDate {
  return ['appointment', 'savedDate', 'planning'].includes(keyDate.type);
}

interface DayKeyDateRowProps {
  keyDate: ListedKeyDate;
}

/** The user opened this day, so a title is shown after a loss too. */
export function DayKeyDateRow({ keyDate }: DayKeyDateRowProps): ReactElement {
  const navigation = useRootNavigation();
  const pregnancy = usePregnancy();
  const { uses24HourClock } = useLocalClock();
  const { icon } = TAG_STYLES[keyDate.type];
  switch (keyDate.type) {
    case 'appointment':
      return (
        <ListRow
          icon={icon}
          iconColor="success"
          title={formatAppointmentWithTime(keyDate.appointment, uses24HourClock)}
          subtitle={joinDetails(t`Appointment`, keyDate.appointment.location)}
          onPress={() => navigation.replace('AppointmentEditor', { appointmentId: keyDate.id })}
        />
      );
    case 'savedDate':
      return (
        <ListRow
          icon={icon}
          iconColor="success"
          title={keyDate.savedDate.title}
          subtitle={t`Your date`}
          onPress={() => navigation.replace('SavedDateEditor', { savedDateId: keyDate.id })}
        />
      );
    case 'planning':
      return (
        <ListRow
          icon={icon}
          title={formatKeyDateTitle(pregnancy, keyDate, uses24HourClock)}
          subtitle={formatPlanningDescription(keyDate.name)}
        />
      );
  }
}
