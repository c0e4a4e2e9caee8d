import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { RowCard } from '@/src/components/cards/RowCard';
import { ListRow } from '@/src/components/lists/ListRow';
import { formatShortDate } from '@/src/shared/dates/dateText';
import type { DiaryDraft } from '@/src/shared/diary/diaryDraftRepository';
import { formatDiaryTitle } from '@/src/shared/diary/diaryLabels';
import { collapseWhitespace, joinDetails } from '@/src/shared/i18n/textFormat';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';

interface DiaryDraftsCardProps {
  drafts: DiaryDraft[];
}

export function DiaryDraftsCard({ drafts }: DiaryDraftsCardProps): ReactElement {
  const navigation = useRootNavigation();
  return (
    <RowCard>
      {drafts.map(({ id, date, title, body, photos, isExcludedFromBook }) => (
        <ListRow
          key={id}
          icon="file-document-edit-outline"
          title={t`Continue your draft`}
          titleColor="accent"
          subtitle={joinDetails(
            date && formatShortDate(date),
            formatDiaryTitle({
              id,
              title: '',
              excerpt: collapseWhitespace(title) || collapseWhitespace(body),
              photos,
            }),
            isExcludedFromBook === 1 && t`Left out of the book`,
          )}
          onPress={() => navigation.navigate('DiaryEditor', { entryId: id })}
        />
      ))}
    </RowCard>
  );
}
