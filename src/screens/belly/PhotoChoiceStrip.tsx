import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { playSelectionHaptic } from '@/src/components/buttons/playSelectionHaptic';
import { PressableView } from '@/src/components/buttons/PressableView';
import { PhotoThumbnail } from '@/src/components/diary/PhotoThumbnail';
import { AppText } from '@/src/components/text/AppText';
import type { BellyPhoto } from '@/src/shared/belly/bellyPhotos';
import { formatSpokenEntryDate } from '@/src/shared/diary/diaryLabels';
import { formatWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import { RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

const CHOICE_WIDTH = 72;
/** The screen's and the card's padding on both sides. */
const HORIZONTAL_INSET = 4 * SPACING.lg;

interface PhotoChoiceStripProps {
  label: string;
  photos: BellyPhoto[];
  selectedPhoto: BellyPhoto;
  onSelect: (photoId: string) => void;
  /** Replaces the week labels, for photos of one day. */
  formatCaption?: (index: number) => string;
}

/** A scrolling row of thumbnails with their week labels, which keeps the selected one in its center. */
export function PhotoChoiceStrip({
  label,
  photos,
  selectedPhoto,
  onSelect,
  formatCaption,
}: PhotoChoiceStripProps): ReactElement {
  const { colors } = useTheme();
  const list = useRef<FlatList<BellyPhoto>>(null);
  const selectedIndex = photos.indexOf(selectedPhoto);
  const visibleCount = Math.floor((useWindowDimensions().width - HORIZONTAL_INSET) / CHOICE_WIDTH);
  const [initialIndex] = useState(Math.max(selectedIndex + 1 - visibleCount, 0));
  const centeredIndex = useRef(selectedIndex);

  useEffect(() => {
    if (centeredIndex.current === selectedIndex) return;
    centeredIndex.current = selectedIndex;
    list.current?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5 });
  }, [selectedIndex]);

  return (
    <View role="radiogroup" aria-label={label} style={styles.strip}>
      <AppText variant="captionLabel" color="textSecondary">
        {label}
      </AppText>
      <FlatList
        ref={list}
        horizontal
        showsHorizontalScrollIndicator={false}
        data={photos}
        getItemLayout={(_photos, index) => ({ length: CHOICE_WIDTH, offset: CHOICE_WIDTH * index, index })}
        initialScrollIndex={initialIndex}
        initialNumToRender={visibleCount + 1}
        windowSize={3}
        renderItem={({ item: { id, fileName, pregnancy, date }, index }) => (
          <PressableView
            role="radio"
            aria-checked={index === selectedIndex}
            aria-label={formatCaption?.(index) ?? formatSpokenEntryDate(pregnancy, date)}
            onPress={() => {
              playSelectionHaptic();
              onSelect(id);
            }}
            style={[styles.choice, index === selectedIndex && { backgroundColor: colors.accent }]}
          >
            <PhotoThumbnail fileName={fileName} size={CHOICE_WIDTH - 2 * SPACING.xs} />
            <AppText
              variant="smallLabel"
              color={index === selectedIndex ? 'onAccent' : 'textPrimary'}
              align="center"
              maxScale={1.2}
              numberOfLines={2}
            >
              {formatCaption?.(index) ?? formatWeekLabel(pregnancy, date)}
            </AppText>
          </PressableView>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: 6 },
  choice: { width: CHOICE_WIDTH, gap: SPACING.xxs, padding: SPACING.xs, borderRadius: RADIUS.card },
});
