import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { BackHandler } from 'react-native';
import { Chip } from '@/src/components/buttons/Chip';
import { IconButton } from '@/src/components/buttons/IconButton';
import { SearchField } from '@/src/components/fields/SearchField';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { Row } from '@/src/components/layout/Row';
import { DiaryEntriesSection } from '@/src/components/sections/DiaryEntriesSection';
import { DiarySearchResults } from '@/src/components/sections/DiarySearchResults';
import { PhotoGallery } from '@/src/components/sections/PhotoGallery';
import { QueryFallback } from '@/src/components/sections/QueryFallback';
import type { GalleryKind } from '@/src/shared/domain/diaryPhotos';
import { useDiarySummaries, useStoredPhotoKinds } from '@/src/shared/hooks/useDiary';
import { usePregnancy } from '@/src/shared/hooks/usePregnancy';

type DiaryView = 'entries' | GalleryKind;

const VIEW_LABELS = { entries: 'Entries', ultrasound: 'Ultrasounds', belly: 'Belly' };
const GALLERY_KINDS = ['ultrasound', 'belly'] as const;

/** After a loss, a gallery is offered only when it holds her photos. */
function useAvailableViews(): DiaryView[] {
  const { outcome } = usePregnancy();
  const storedKinds = useStoredPhotoKinds().data ?? [];
  return ['entries', ...GALLERY_KINDS.filter((kind) => outcome !== 'ended' || storedKinds.includes(kind))];
}

export function DiaryScreen(): ReactElement {
  const summariesQuery = useDiarySummaries();
  const summaries = summariesQuery.data;
  const views = useAvailableViews();
  const [selectedView, setSelectedView] = useState<DiaryView>('entries');
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearching = searchText !== null && Boolean(summaries?.length);
  const view = views.includes(selectedView) ? selectedView : 'entries';

  useFocusEffect(
    useCallback(() => {
      if (!isSearching) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSearchText(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSearching]),
  );

  if (!summaries?.length) {
    return (
      <>
        <ScreenHeader title="Diary" />
        {summaries ? <DiaryEntriesSection summaries={summaries} /> : <QueryFallback query={summariesQuery} />}
      </>
    );
  }
  if (isSearching) {
    return (
      <>
        <ScreenHeader
          title="Diary"
          actions={<IconButton icon="close" label="Close search" onPress={() => setSearchText(null)} />}
        >
          <SearchField label="Search titles and text" value={searchText} onChangeText={setSearchText} />
        </ScreenHeader>
        <DiarySearchResults summaries={summaries} searchText={searchText} />
      </>
    );
  }
  return (
    <>
      <ScreenHeader
        title="Diary"
        actions={<IconButton icon="magnify" label="Search" onPress={() => setSearchText('')} />}
      >
        {views.length > 1 && (
          <Row role="radiogroup" aria-label="Show">
            {views.map((option) => (
              <Chip
                key={option}
                role="radio"
                aria-checked={option === view}
                label={VIEW_LABELS[option]}
                isActive={option === view}
                onPress={() => setSelectedView(option)}
              />
            ))}
          </Row>
        )}
      </ScreenHeader>
      {view === 'entries' ? (
        <DiaryEntriesSection summaries={summaries} />
      ) : (
        <PhotoGallery key={view} kind={view} />
      )}
    </>
  );
}
