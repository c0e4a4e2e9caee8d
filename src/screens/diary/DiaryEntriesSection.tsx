import { msg, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/src/components/buttons/Button';
import { RowCard } from '@/src/components/cards/RowCard';
import { PhotoPrints } from '@/src/components/diary/PhotoPrints';
import { ListRow } from '@/src/components/lists/ListRow';
import { RevealCard } from '@/src/components/pregnancy/RevealCard';
import { QueryFallback } from '@/src/components/status/QueryFallback';
import { StatusView } from '@/src/components/status/StatusView';
import { useDiaryDrafts, useDiarySummaries } from '@/src/shared/diary/useDiary';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { SPACING } from '@/src/shared/theme/metrics';
import { DiaryDraftsCard } from './DiaryDraftsCard';
import { DiaryEntryList } from './DiaryEntryList';

const EMPTY_STATES = {
  ongoing: {
    backIcon: 'human-pregnant',
    frontIcon: 'heart',
    message: msg`Keep a scan, a belly photo or a few words. They become your own book.`,
  },
  birth: {
    backIcon: 'baby-face-outline',
    frontIcon: 'heart',
    message: msg`Keep a photo or a few words. They become your own book.`,
  },
  unfinished: {
    backIcon: 'feather',
    frontIcon: 'heart',
    message: msg`Keep a photo or a few words. They become your own book.`,
  },
  loss: {
    backIcon: 'feather',
    frontIcon: 'leaf',
    message: msg`This space is yours, if you ever want to write something down or keep a photo.`,
  },
} as const;

/** The unsaved drafts and every entry, or the empty state. */
export function DiaryEntriesSection(): ReactElement {
  const { state, arePhotosVisible } = usePregnancyPolicy();
  const navigation = useRootNavigation();
  const summariesQuery = useDiarySummaries();
  const summaries = summariesQuery.data;
  const { data: drafts = [], isPending: areDraftsPending } = useDiaryDrafts();
  const openImport = (): void => navigation.navigate('ImportByDate');

  // Drafts that arrived later would move the entries under the user's finger.
  if (!summaries || areDraftsPending) return <QueryFallback query={summariesQuery} />;
  const hasHiddenPhotos = !arePhotosVisible && summaries.some(({ photoCount }) => photoCount > 0);
  if (summaries.length === 0 && drafts.length === 0) {
    const { message, ...icons } = EMPTY_STATES[state];
    return (
      <StatusView illustration={<PhotoPrints {...icons} />} title={t`No entries yet`} message={t(message)}>
        {arePhotosVisible && (
          <Button
            label={t`Add photos by date`}
            icon="image-plus-outline"
            variant="secondary"
            onPress={openImport}
          />
        )}
      </StatusView>
    );
  }
  return (
    <DiaryEntryList
      summaries={summaries}
      header={
        drafts.length > 0 || hasHiddenPhotos ? (
          <View style={styles.header}>
            {hasHiddenPhotos && <RevealCard />}
            {drafts.length > 0 && <DiaryDraftsCard drafts={drafts} />}
          </View>
        ) : null
      }
      footer={
        arePhotosVisible ? (
          <RowCard>
            <ListRow
              icon="image-plus-outline"
              title={t`Fill in earlier weeks`}
              subtitle={t`Add photos by the day you took them`}
              onPress={openImport}
            />
          </RowCard>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
});
