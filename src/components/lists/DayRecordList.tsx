import type { ReactElement } from 'react';
import { PhotoThumbnail } from '@/src/components/photos/PhotoThumbnail';
import type { IsoDate } from '@/src/shared/domain/calendarDate';
import { getMilestonesIncluding } from '@/src/shared/domain/milestones';
import { formatAppointmentWithTime } from '@/src/shared/formatting/appointments';
import { formatDiaryTitle } from '@/src/shared/formatting/diaryLabels';
import { formatCount } from '@/src/shared/formatting/numbers';
import { formatWeight, formatWeightSubject } from '@/src/shared/formatting/weights';
import { useAppointmentRecords } from '@/src/shared/hooks/useAppointmentRecords';
import { useDiarySummaries } from '@/src/shared/hooks/useDiary';
import { usePregnancy } from '@/src/shared/hooks/usePregnancy';
import { useSettings } from '@/src/shared/hooks/useSettings';
import { useLocalClock } from '@/src/shared/hooks/useToday';
import { useWeights } from '@/src/shared/hooks/useWeights';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { DividedList } from './DividedList';
import { ListRow } from './ListRow';

interface DayRecordListProps {
  date: IsoDate;
}

/** The entries, weights, appointments and milestones of `date`. Opening one replaces the day sheet. */
export function DayRecordList({ date }: DayRecordListProps): ReactElement {
  const navigation = useRootNavigation();
  const pregnancy = usePregnancy();
  const { weightUnit } = useSettings();
  const { uses24HourClock } = useLocalClock();
  const entries = useDiarySummaries();
  const motherWeights = useWeights('mother');
  const babyWeights = useWeights('baby');
  const appointments = useAppointmentRecords();
  const failedQueries = [entries, motherWeights, babyWeights, appointments].filter((query) => query.isError);

  function filterByDate<Item extends { date: IsoDate }>(items: Item[] | undefined): Item[] {
    return items?.filter((item) => item.date === date) ?? [];
  }

  return (
    <DividedList>
      {filterByDate(entries.data).map((entry) => (
        <ListRow
          key={entry.id}
          leading={<PhotoThumbnail fileName={entry.thumbnailFileName} size={52} />}
          title={formatDiaryTitle(entry)}
          subtitle={entry.photoCount > 0 ? formatCount(entry.photoCount, 'photo') : 'Diary entry'}
          onPress={() => navigation.replace('DiaryEntry', { entryId: entry.id })}
        />
      ))}
      {[...filterByDate(motherWeights.data), ...filterByDate(babyWeights.data)].map((weight) => (
        <ListRow
          key={weight.id}
          icon={weight.subject === 'mother' ? 'scale-bathroom' : 'baby-face-outline'}
          title={formatWeight(weight, weightUnit)}
          subtitle={formatWeightSubject(pregnancy, weight)}
          onPress={() => navigation.replace('WeightEditor', { subject: weight.subject, weightId: weight.id })}
        />
      ))}
      {filterByDate(appointments.data).map((appointment) => (
        <ListRow
          key={appointment.id}
          icon="calendar-clock-outline"
          iconColor="success"
          title={formatAppointmentWithTime(appointment, uses24HourClock)}
          subtitle="Appointment"
          onPress={() => navigation.replace('AppointmentEditor', { appointmentId: appointment.id })}
        />
      ))}
      {getMilestonesIncluding(pregnancy, date).map(({ title, description }) => (
        <ListRow key={title} icon="flag-variant-outline" title={title} subtitle={description} />
      ))}
      {failedQueries.length > 0 && (
        <ListRow
          icon="refresh"
          title="Some records didn’t open"
          subtitle="Try again"
          onPress={() => failedQueries.forEach((query) => void query.refetch())}
        />
      )}
    </DividedList>
  );
}
