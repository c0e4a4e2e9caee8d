import { t } from '@lingui/core/macro';
import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { QueryFallback } from '@/src/components/status/QueryFallback';
import { AppText } from '@/src/components/text/AppText';
import { Icon } from '@/src/components/text/Icon';
import { ENTRY_TYPE } from '@/src/shared/diary/diaryRecords';
import { searchSummaries } from '@/src/shared/diary/diarySearch';
import type { DiarySummary } from '@/src/shared/diary/diarySummary';
import { useDiarySearchIndex } from '@/src/shared/diary/useDiary';
import { useAnnouncement } from '@/src/shared/hooks/useAnnouncement';
import { parseSearchTerms } from '@/src/shared/search/foldText';
import { SPACING } from '@/src/shared/theme/metrics';
import { DiarySearchRow } from './DiarySearchRow';

interface DiarySearchResultsProps {
  summaries: DiarySummary[];
  searchText: string;
}

export function DiarySearchResults({ summaries, searchText }: DiarySearchResultsProps): ReactElement {
  const indexQuery = useDiarySearchIndex();
  const searchIndex = indexQuery.data;
  const list = useRef<FlatList<DiarySummary>>(null);
  const terms = parseSearchTerms(searchText);
  // The index builds while the user starts to type.
  const matches =
    terms.length === 0 ? summaries : searchIndex && searchSummaries(summaries, searchIndex, terms);
  const matchCountText = matches && ENTRY_TYPE.formatCount(matches.length);
  useAnnouncement(matchCountText);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [searchText]);

  if (!matches) return <QueryFallback query={indexQuery} />;
  if (matches.length === 0) {
    // It stays at the top, since the keyboard would cover a centered `StatusView`.
    return (
      <ScrollContent style={styles.noMatches}>
        <Icon name="text-search" size={48} />
        <AppText role="heading" variant="heading" align="center">{t`Nothing found`}</AppText>
        <AppText color="textSecondary" align="center">{t`Try fewer words, or a part of a word.`}</AppText>
      </ScrollContent>
    );
  }
  return (
    <FlatList
      ref={list}
      testID="search-results"
      data={matches}
      renderItem={({ item }) => <DiarySearchRow summary={item} searchIndex={searchIndex} terms={terms} />}
      initialNumToRender={6}
      maxToRenderPerBatch={5}
      windowSize={3}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <AppText variant="captionLabel" color="textSecondary" style={styles.matchCount}>
          {matchCountText}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
  noMatches: { alignItems: 'center', gap: SPACING.sm, paddingTop: 2 * SPACING.xl },
  matchCount: { paddingHorizontal: SPACING.xs },
});
