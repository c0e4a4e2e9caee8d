import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { PhotoThumbnail } from '@/src/components/diary/PhotoThumbnail';
import { DividedList } from '@/src/components/layout/DividedList';
import { ListRow } from '@/src/components/lists/ListRow';
import { useBabyLabel } from '@/src/shared/babies/useBabies';
import { formatPressure, formatPressureAdvice } from '@/src/shared/bloodPressure/bloodPressureText';
import { useBloodPressures } from '@/src/shared/bloodPressure/useBloodPressures';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { formatTime } from '@/src/shared/dates/dateText';
import { useLocalClock } from '@/src/shared/dates/useToday';
import { formatDiaryTitle } from '@/src/shared/diary/diaryLabels';
import { PHOTO_TYPE } from '@/src/shared/diary/diaryRecords';
import { useDiarySummaries } from '@/src/shared/diary/useDiary';
import { joinDetails } from '@/src/shared/i18n/textFormat';
import { useKeyDates } from '@/src/shared/keyDates/useKeyDates';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { getMilestonesIncluding } from '@/src/shared/pregnancy/milestones';
import { formatMilestoneDescription, formatMilestoneTitle } from '@/src/shared/pregnancy/milestoneText';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { useRegion } from '@/src/shared/settings/useRegion';
import { useSettings } from '@/src/shared/settings/useSettings';
import { useWeights } from '@/src/shared/weights/useWeights';
import { formatWeight, formatWeightOwner } from '@/src/shared/weights/weightText';
import { DayKeyDateRow, isListedOnDaySheet } from './DayKeyDateRow';

interface DayRecordListProps {
  date: IsoDate;
}

/** The records and key dates of `date`. Opening a record replaces the day sheet. */
export function DayRecordList({ date }: DayRecordListProps): ReactElement {
  const navigation = useRootNavigation();
  const pregnancy = usePregnancy();
  const { weightUnit } = useSettings();
  const region = useRegion();
  const getBabyLabel = useBabyLabel();
  const { today, uses24HourClock } = useLocalClock();
  const entries = useDiarySummaries();
  const motherWeights = useWeights('mother');
  const babyWeights = useWeights('baby');
  const readings = useBloodPressures();
  const { keyDates, incompleteQueries } = useKeyDates();
  const failedQueries = [entries, motherWeights, babyWeights, readings, ...incompleteQueries].filter(
    (query) => query.error,
  );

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
          subtitle={entry.photoCount > 0 ? PHOTO_TYPE.formatCount(entry.photoCount) : t`Diary entry`}
          onPress={() => navigation.replace('DiaryEntry', { entryId: entry.id })}
        />
      ))}
      {[...filterByDate(motherWeights.data), ...filterByDate(babyWeights.data)].map((weight) => (
        <ListRow
          key={weight.id}
          icon={weight.subject === 'mother' ? 'scale-bathroom' : 'baby-face-outline'}
          title={formatWeight(weight, weightUnit)}
          subtitle={formatWeightOwner(pregnancy, weight, getBabyLabel(weight.babyNumber ?? 1))}
          onPress={() =>
            weight.isBirthWeight
              ? navigation.replace('Birth')
              : navigation.replace('WeightEditor', { subject: weight.subject, weightId: weight.id })
          }
        />
      ))}
      {filterByDate(readings.data).map((reading) => (
        <ListRow
          key={reading.id}
          icon="heart-pulse"
          title={joinDetails(formatPressure(reading), formatPressureAdvice(reading, today))}
          subtitle={joinDetails(t`Blood pressure`, formatTime(reading.time, uses24HourClock))}
          onPress={() => navigation.replace('BloodPressureEditor', { readingId: reading.id })}
        />
      ))}
      {filterByDate(keyDates)
        .filter(isListedOnDaySheet)
        .map((keyDate) => (
          <DayKeyDateRow key={keyDate.id} keyDate={keyDate} />
        ))}
      {getMilestonesIncluding(pregnancy, region, date).map((milestone) => (
        <ListRow
          key={milestone.name}
          icon="flag-variant-outline"
          title={formatMilestoneTitle(milestone)}
          subtitle={formatMilestoneDescription(milestone)}
        />
      ))}
      {failedQueries.length > 0 && (
        <ListRow
          icon="refresh"
          title={t`Some records didn’t open`}
          subtitle={t`Try again`}
          onPress={() => failedQueries.forEach((query) => void query.refetch())}
        />
      )}
    </DividedList>
  );
}
