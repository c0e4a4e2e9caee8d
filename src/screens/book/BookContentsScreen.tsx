import { msg, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CardSlice } from '@/src/components/cards/CardSlice';
import { RowCard } from '@/src/components/cards/RowCard';
import { CheckRow } from '@/src/components/fields/CheckRow';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { SectionHeading } from '@/src/components/headers/SectionHeading';
import { QueryFallback } from '@/src/components/status/QueryFallback';
import { AppText } from '@/src/components/text/AppText';
import { EXCLUSION_COLUMNS, listAvailableParts, listIncludedParts } from '@/src/shared/book/bookParts';
import {
  useBook,
  useUpdateBookDesign,
  useUpdateEntryExclusion,
  type OpenBook,
} from '@/src/shared/book/useBook';
import { formatMonthDay } from '@/src/shared/dates/dateText';
import { formatDiaryTitle } from '@/src/shared/diary/diaryLabels';
import { PHOTO_TYPE } from '@/src/shared/diary/diaryRecords';
import type { DiarySummary } from '@/src/shared/diary/diarySummary';
import { useDiarySummaries } from '@/src/shared/diary/useDiary';
import { joinDetails } from '@/src/shared/i18n/textFormat';
import { formatWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { showSaveFailure } from '@/src/shared/stores/showSaveFailure';
import { SPACING } from '@/src/shared/theme/metrics';

const PART_TEXTS = {
  drawings: { title: msg`Drawings`, subtitle: msg`Your baby at the start of each chapter` },
  belly: { title: msg`How you grew`, subtitle: msg`One belly photo for each week` },
  birth: { title: msg`The birth page`, subtitle: msg`Name, time, weight and length` },
};

function PartChoices({ openBook: { records, preferences } }: { openBook: OpenBook }): ReactElement | null {
  const { mutate: updateDesign } = useUpdateBookDesign();
  const parts = listAvailableParts(records);
  const includedParts = listIncludedParts(records, preferences);
  if (parts.length === 0) return null;
  return (
    <RowCard>
      {parts.map((part) => (
        <CheckRow
          key={part}
          title={t(PART_TEXTS[part].title)}
          subtitle={t(PART_TEXTS[part].subtitle)}
          isChecked={includedParts.includes(part)}
          onChange={(isChecked) =>
            updateDesign({ [EXCLUSION_COLUMNS[part]]: isChecked ? 0 : 1 }, { onError: showSaveFailure })
          }
        />
      ))}
    </RowCard>
  );
}

function EntryChoice({ summary }: { summary: DiarySummary }): ReactElement {
  const pregnancy = usePregnancy();
  const { mutate: updateExclusion } = useUpdateEntryExclusion();
  const { id, date, photos, isExcludedFromBook } = summary;
  return (
    <CheckRow
      title={formatDiaryTitle(summary)}
      subtitle={joinDetails(
        formatMonthDay(date),
        formatWeekLabel(pregnancy, date),
        photos.length > 0 && PHOTO_TYPE.formatCount(photos.length),
      )}
      isChecked={!isExcludedFromBook}
      onChange={(isChecked) =>
        updateExclusion({ id, isExcludedFromBook: isChecked ? 0 : 1 }, { onError: showSaveFailure })
      }
    />
  );
}

/** A choice is saved at once. */
export function BookContentsScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const bookQuery = useBook();
  const summariesQuery = useDiarySummaries();
  const summaries = summariesQuery.data;
  return (
    <>
      <ScreenHeader title={t`What goes in`} exit="back" />
      {bookQuery.data && summaries ? (
        <FlatList
          data={summaries}
          contentContainerStyle={{ padding: SPACING.lg, paddingBottom: insets.bottom + SPACING.lg }}
          ListHeaderComponent={
            <View style={styles.header}>
              <PartChoices openBook={bookQuery.data} />
              <SectionHeading title={t`Entries`} />
              <AppText variant="caption" color="textSecondary" style={styles.hint}>
                {t`An entry that you leave out stays in your diary and your full backup, with its photos.`}
              </AppText>
            </View>
          }
          renderItem={({ item, index }) => (
            <CardSlice isFirst={index === 0} isLast={index === summaries.length - 1}>
              <EntryChoice summary={item} />
            </CardSlice>
          )}
        />
      ) : (
        <QueryFallback query={summaries ? bookQuery : summariesQuery} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, marginBottom: SPACING.md },
  hint: { paddingHorizontal: SPACING.xs },
});
