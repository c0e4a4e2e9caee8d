import { msg, t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { Button } from '@/src/components/buttons/Button';
import { Chip } from '@/src/components/buttons/Chip';
import { FloatingActions } from '@/src/components/buttons/FloatingActions';
import { IconButton } from '@/src/components/buttons/IconButton';
import { SearchField } from '@/src/components/fields/SearchField';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { Row } from '@/src/components/layout/Row';
import { canComparePhotos, useBellyPhotos } from '@/src/shared/belly/useBellyPhotos';
import { BOOK_QUERY } from '@/src/shared/book/useBook';
import type { GalleryKind } from '@/src/shared/diary/diaryPhotos';
import type { DiarySummary } from '@/src/shared/diary/diarySummary';
import { useAddedItem } from '@/src/shared/diary/useAddedItem';
import { createDatedPhotosQuery, useDiarySummaries } from '@/src/shared/diary/useDiary';
import { useBackButton } from '@/src/shared/hooks/useBackButton';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { usePregnancyPrefetch } from '@/src/shared/pregnancy/usePregnancyQuery';
import { DiaryEntriesSection } from './DiaryEntriesSection';
import { DiarySearchResults } from './DiarySearchResults';
import { PhotoGallery } from './PhotoGallery';

type DiaryView = 'entries' | GalleryKind;

const VIEW_LABELS = { entries: msg`Entries`, ultrasound: msg`Ultrasounds`, belly: msg`Belly` };
const GALLERY_KINDS = ['ultrasound', 'belly'] as const;

/** After a loss, a gallery is offered only when it holds photos and they are shown. */
function useAvailableViews(summaries: DiarySummary[] = []): DiaryView[] {
  const { arePhotosVisible, isBabyVisible } = usePregnancyPolicy();
  if (summaries.length === 0 || !arePhotosVisible) return ['entries'];
  const isStored = (kind: GalleryKind): boolean =>
    summaries.some(({ photos }) => photos.some((photo) => photo.kind === kind));
  return ['entries', ...GALLERY_KINDS.filter((kind) => isBabyVisible || isStored(kind))];
}

function CompareButton(): ReactElement | null {
  const navigation = useRootNavigation();
  const bellyPhotos = useBellyPhotos().data;
  if (!bellyPhotos || !canComparePhotos(bellyPhotos)) return null;

  return (
    <Button
      label={t`Compare`}
      icon="compare"
      variant="secondary"
      isCompact
      onPress={() => navigation.navigate('BellyComparison')}
    />
  );
}

export function DiaryScreen(): ReactElement {
  const navigation = useRootNavigation();
  const prefetchQuery = usePregnancyPrefetch();
  const summaries = useDiarySummaries().data;
  const hasEntries = Boolean(summaries?.length);
  const views = useAvailableViews(summaries);
  const [selectedView, setSelectedView] = useState<DiaryView>('entries');
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearching = searchText !== null;
  const view = views.includes(selectedView) ? selectedView : 'entries';
  const photoKind = view === 'entries' ? undefined : view;
  const addedEntry = useAddedItem(summaries);
  const [shownEntry, setShownEntry] = useState(addedEntry);

  // A search or a gallery must not hide the next entry.
  if (!hasEntries && isSearching) setSearchText(null);
  if (addedEntry !== shownEntry) {
    setShownEntry(addedEntry);
    if (addedEntry && !addedEntry.photos.some(({ kind }) => kind === selectedView))
      setSelectedView('entries');
  }

  useBackButton(isSearching ? () => setSearchText(null) : null);

  if (summaries && isSearching) {
    return (
      <>
        <ScreenHeader
          title={t`Diary`}
          actions={<IconButton icon="close" label={t`Close search`} onPress={() => setSearchText(null)} />}
        >
          <SearchField label={t`Search titles and text`} value={searchText} onChangeText={setSearchText} />
        </ScreenHeader>
        <DiarySearchResults summaries={summaries} searchText={searchText} />
      </>
    );
  }

  return (
    <>
      <ScreenHeader
        title={t`Diary`}
        actions={
          hasEntries && (
            <>
              <IconButton icon="magnify" label={t`Search`} onPress={() => setSearchText('')} />
              <IconButton
                icon="image-plus-outline"
                label={t`Add photos by date`}
                onPress={() => navigation.navigate('ImportByDate', { photoKind })}
              />
              <IconButton
                icon="book-open-page-variant-outline"
                label={t`Your book`}
                onPressIn={() => prefetchQuery(BOOK_QUERY)}
                onPress={() => navigation.navigate('Book')}
              />
            </>
          )
        }
      >
        {views.length > 1 && (
          <Row role="radiogroup" aria-label={t`Show`}>
            {views.map((option) => (
              <Chip
                key={option}
                role="radio"
                aria-checked={option === view}
                label={t(VIEW_LABELS[option])}
                isActive={option === view}
                onPressIn={() =>
                  option !== 'entries' && prefetchQuery(createDatedPhotosQuery({ kind: option }))
                }
                onPress={() => setSelectedView(option)}
              />
            ))}
          </Row>
        )}
      </ScreenHeader>
      {view === 'entries' ? <DiaryEntriesSection /> : <PhotoGallery key={view} kind={view} />}
      {/* Add stays mounted while the content loads and changes, because a remount would cancel a tap. */}
      <FloatingActions>
        {view === 'belly' && <CompareButton />}
        <Button
          label={t`Add`}
          icon="plus"
          onPress={() => navigation.navigate('DiaryEditor', { photoKind })}
        />
      </FloatingActions>
    </>
  );
}
