import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { RowCard } from '@/src/components/cards/RowCard';
import { ListRow } from '@/src/components/lists/ListRow';
import { formatCoverPhoto } from '@/src/shared/book/bookText';
import type { OpenBook } from '@/src/shared/book/useBook';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';

function formatEntrySummary({ records, diaryEntryCount }: OpenBook): string {
  const includedCount = records.entries.length;
  const excludedCount = diaryEntryCount - includedCount;
  if (excludedCount === 0) return plural(diaryEntryCount, { one: '# entry', other: 'All # entries' });
  return plural(diaryEntryCount, {
    one: `${includedCount} of # entry · ${excludedCount} left out`,
    other: `${includedCount} of # entries · ${excludedCount} left out`,
  });
}

export function BookChoices({ openBook }: { openBook: OpenBook }): ReactElement {
  const navigation = useRootNavigation();
  const { book, records, coverPhoto } = openBook;
  return (
    <RowCard>
      <ListRow
        icon="format-title"
        title={t`Title and dedication`}
        subtitle={book.title}
        onPress={() => navigation.navigate('BookTitle')}
      />
      <ListRow
        icon="image-outline"
        title={t`Cover photo`}
        subtitle={coverPhoto ? formatCoverPhoto(records.pregnancy, coverPhoto) : t`No photo`}
        onPress={() => navigation.navigate('BookCover')}
      />
      <ListRow
        icon="format-list-checks"
        title={t`What goes in`}
        subtitle={formatEntrySummary(openBook)}
        onPress={() => navigation.navigate('BookContents')}
      />
    </RowCard>
  );
}
