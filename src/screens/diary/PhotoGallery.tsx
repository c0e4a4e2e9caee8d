import { msg, t } from '@lingui/core/macro';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { FLOATING_ACTIONS_CLEARANCE } from '@/src/components/buttons/FloatingActions';
import { PressableView } from '@/src/components/buttons/PressableView';
import { PhotoPrints } from '@/src/components/diary/PhotoPrints';
import { QueryFallback } from '@/src/components/status/QueryFallback';
import { StatusView } from '@/src/components/status/StatusView';
import { formatSpokenEntryDate } from '@/src/shared/diary/diaryLabels';
import type { GalleryKind } from '@/src/shared/diary/diaryPhotos';
import { formatPhotoKind } from '@/src/shared/diary/photoKinds';
import { useAddedItem } from '@/src/shared/diary/useAddedItem';
import { useDatedPhotos } from '@/src/shared/diary/useDiary';
import { joinLabels } from '@/src/shared/i18n/textFormat';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { usePregnancy, usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { SPACING } from '@/src/shared/theme/metrics';
import { DatedPhotoCard } from './DatedPhotoCard';

const COLUMN_COUNT = 2;

const EMPTY_TITLES = { ultrasound: msg`No ultrasounds yet`, belly: msg`No belly photos yet` };

interface PhotoGalleryProps {
  kind: GalleryKind;
}

/** Every photo of one type, in week order. It scrolls to a photo that has just been added. */
export function PhotoGallery({ kind }: PhotoGalleryProps): ReactElement {
  const pregnancy = usePregnancy();
  const { state } = usePregnancyPolicy();
  const navigation = useRootNavigation();
  const photosQuery = useDatedPhotos({ kind });
  const photos = photosQuery.data;
  const kindName = formatPhotoKind(kind);
  const [rowHeight, setRowHeight] = useState(0);
  const addedPhoto = useAddedItem(photos);
  const [shownPhoto, setShownPhoto] = useState(addedPhoto);
  // A covered list cannot scroll, so it waits for the editor to close.
  if (useIsFocused() && addedPhoto && addedPhoto !== shownPhoto) setShownPhoto(addedPhoto);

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
  const shownIndex = Math.max(
    photos.findIndex(({ id }) => id === shownPhoto?.id),
    0,
  );
  return (
    <FlatList
      key={shownPhoto?.id}
      data={photos}
      numColumns={COLUMN_COUNT}
      initialScrollIndex={Math.floor(shownIndex / COLUMN_COUNT)}
      getItemLayout={
        rowHeight > 0 || shownPhoto
          ? (_photos, index) => ({ length: rowHeight, offset: rowHeight * index, index })
          : undefined
      }
      initialNumToRender={4}
      windowSize={5}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <PressableView
          aria-label={joinLabels(kindName, formatSpokenEntryDate(pregnancy, item.date))}
          onPress={() => navigation.navigate('PhotoViewer', { photoId: item.id, filter: { kind } })}
          onLayout={({ nativeEvent }) =>
            setRowHeight((height) => Math.max(height, nativeEvent.layout.height))
          }
          style={[styles.cell, { minHeight: rowHeight }]}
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
