import { msg, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { FLOATING_ACTIONS_CLEARANCE } from '@/src/components/buttons/FloatingActions';
import { PressableView } from '@/src/components/buttons/PressableView';
import { QueryFallback } from '@/src/components/status/QueryFallback';
import { StatusView } from '@/src/components/status/StatusView';
import { formatSpokenEntryDate } from '@/src/shared/diary/diaryLabels';
import type { GalleryKind } from '@/src/shared/diary/diaryPhotos';
import { formatPhotoKind } from '@/src/shared/diary/photoKinds';
import { useDatedPhotos } from '@/src/shared/diary/useDiary';
import { joinLabels } from '@/src/shared/i18n/textFormat';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { usePregnancy, usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { SPACING } from '@/src/shared/theme/metrics';
import { DatedPhotoCard } from './DatedPhotoCard';
import { PhotoPrints } from './PhotoPrints';

const EMPTY_TITLES = { ultrasound: msg`No ultrasounds yet`, belly: msg`No belly photos yet` };

interface PhotoGalleryProps {
  kind: GalleryKind;
}

/** Every photo of one type, in week order. */
export function PhotoGallery({ kind }: PhotoGalleryProps): ReactElement {
  const pregnancy = usePregnancy();
  const { state } = usePregnancyPolicy();
  const navigation = useRootNavigation();
  const photosQuery = useDatedPhotos({ kind });
  const photos = photosQuery.data;
  const kindName = formatPhotoKind(kind);
  if (!photos) return <QueryFallback query={photosQuery} />;

  if (photos.length === 0) {
    return (
      <StatusView
        illustration={<PhotoPrints backIcon="camera-outline" frontIcon="image-outline" />}
        title={state === 'ongoing' ? t(EMPTY_TITLES[kind]) : t`No photos here`}
        message={t`Photos that you mark “${kindName}” in an entry gather here, in order.`}
      />
    );
  }
  return (
    <FlatList
      data={photos}
      numColumns={2}
      initialNumToRender={4}
      windowSize={5}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <PressableView
          aria-label={joinLabels(kindName, formatSpokenEntryDate(pregnancy, item.date))}
          onPress={() => navigation.navigate('PhotoViewer', { photoId: item.id, filter: { kind } })}
          style={styles.cell}
        >
          <DatedPhotoCard photo={item} />
        </PressableView>
      )}
    />
  );
}

const CELL_PADDING = 6;

const styles = StyleSheet.create({
  content: { padding: SPACING.lg - CELL_PADDING, paddingBottom: FLOATING_ACTIONS_CLEARANCE },
  cell: { width: '50%', padding: CELL_PADDING },
});
