import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { RowCard } from '@/src/components/cards/RowCard';
import { ListRow } from '@/src/components/lists/ListRow';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { getBirthEntryId } from '@/src/shared/diary/birthEntry';
import { useDiaryEntry } from '@/src/shared/diary/useDiary';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';

interface BirthRecordsCardProps {
  birthDate: IsoDate;
}

export function BirthRecordsCard({ birthDate }: BirthRecordsCardProps): ReactElement {
  const navigation = useRootNavigation();
  const entryId = getBirthEntryId(usePregnancy().id);
  const hasStory = Boolean(useDiaryEntry(entryId).data?.body);

  return (
    <RowCard>
      {hasStory ? (
        <ListRow
          icon="book-open-variant"
          title={t`The birth story`}
          onPress={() => navigation.navigate('DiaryEntry', { entryId })}
        />
      ) : (
        <ListRow
          icon="pencil-outline"
          title={t`Write the birth story`}
          subtitle={t`While you remember it`}
          onPress={() => navigation.navigate('DiaryEditor', { entryId, date: birthDate })}
        />
      )}
      <ListRow
        icon="baby-face-outline"
        title={t`The birth`}
        subtitle={t`Name, time, weight, length and photo`}
        onPress={() => navigation.navigate('Birth')}
      />
    </RowCard>
  );
}
