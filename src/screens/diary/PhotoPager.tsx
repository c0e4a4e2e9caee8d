import { t } from '@lingui/core/macro';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import {
  FlatList,
  StyleSheet,
  useWindowDimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import type { DiaryPhoto, PhotoKind } from '@/src/shared/diary/diaryRecords';
import { formatPhotoKind } from '@/src/shared/diary/photoKinds';
import type { PhotoPaging } from '@/src/shared/diary/usePhotoPaging';
import { joinLabels } from '@/src/shared/i18n/textFormat';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoPagerProps {
  photos: DiaryPhoto[];
  paging: PhotoPaging;
  height: number;
  onPhotoPress: () => void;
}

function formatPageLabel(position: number, photoCount: number, kind: PhotoKind): string {
  return joinLabels(t`Photo ${position} of ${photoCount}`, formatPhotoKind(kind));
}

/** One photo a page, as wide as the window. */
export function PhotoPager({ photos, paging, height, onPhotoPress }: PhotoPagerProps): ReactElement {
  const { index, isZoomed, setIndex, setIsZoomed } = paging;
  const { width } = useWindowDimensions();
  const listRef = useRef<FlatList<DiaryPhoto>>(null);
  const [initialIndex] = useState(index);
  const scrolledIndex = useRef(index);

  useEffect(() => {
    if (scrolledIndex.current === index) return;
    scrolledIndex.current = index;
    listRef.current?.scrollToIndex({ index, animated: false });
  }, [index]);

  function trackPage({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const pageIndex = Math.min(
      Math.max(Math.round(nativeEvent.contentOffset.x / width), 0),
      photos.length - 1,
    );
    if (pageIndex === scrolledIndex.current) return;
    scrolledIndex.current = pageIndex;
    setIndex(pageIndex);
  }

  return (
    <FlatList
      ref={listRef}
      testID="photo-pager"
      tabIndex={0}
      horizontal
      pagingEnabled
      scrollEnabled={!isZoomed}
      showsHorizontalScrollIndicator={false}
      data={photos}
      keyExtractor={({ id }) => id}
      getItemLayout={(_photos, pageIndex) => ({ length: width, offset: width * pageIndex, index: pageIndex })}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={3}
      onScroll={trackPage}
      scrollEventThrottle={16}
      style={[styles.list, { height }]}
      renderItem={({ item, index: pageIndex }) => (
        <ZoomablePhoto
          photo={item}
          viewport={{ width, height }}
          label={formatPageLabel(pageIndex + 1, photos.length, item.kind)}
          isZoomed={isZoomed && pageIndex === index}
          onZoomChange={setIsZoomed}
          onPress={onPhotoPress}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0 },
});
