import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { playSelectionHaptic } from '@/src/components/buttons/playSelectionHaptic';
import { PressableView } from '@/src/components/buttons/PressableView';
import { PhotoThumbnail } from '@/src/components/diary/PhotoThumbnail';
import { AppText } from '@/src/components/text/AppText';
import { formatSpokenEntryDate } from '@/src/shared/diary/diaryLabels';
import type { DatedPhoto } from '@/src/shared/diary/diaryPhotos';
import { formatWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

const CHOICE_WIDTH = 72;
/** The screen's and the card's padding on both sides. */
const HORIZONTAL_INSET = 4 * SPACING.lg;

interface PhotoChoiceStripProps {
  label: string;
  photos: DatedPhoto[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** A scrolling row of thumbnails with their week labels, of which one is selected. */
export function PhotoChoiceStrip({
  label,
  photos,
  selectedIndex,
  onSelect,
}: PhotoChoiceStripProps): ReactElement {
  const { colors } = useTheme();
  const pregnancy = usePregnancy();
  const visibleCount = Math.floor((useWindowDimensions().width - HORIZONTAL_INSET) / CHOICE_WIDTH);
  const [initialIndex] = useState(Math.max(selectedIndex + 1 - visibleCount, 0));
  return (
    <View role="radiogroup" aria-label={label} style={styles.strip}>
      <AppText variant="captionLabel" color="textSecondary">
        {label}
      </AppText>
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={photos}
        getItemLayout={(_photos, index) => ({ length: CHOICE_WIDTH, offset: CHOICE_WIDTH * index, index })}
        initialScrollIndex={initialIndex}
        windowSize={3}
        renderItem={({ item, index }) => (
          <PressableView
            role="radio"
            aria-checked={index === selectedIndex}
            aria-label={formatSpokenEntryDate(pregnancy, item.date)}
            onPress={() => {
              playSelectionHaptic();
              onSelect(index);
            }}
            style={[styles.choice, index === selectedIndex && { backgroundColor: colors.accent }]}
          >
            <PhotoThumbnail fileName={item.fileName} size={CHOICE_WIDTH - 2 * SPACING.xs} />
            <AppText
              variant="smallLabel"
              color={index === selectedIndex ? 'onAccent' : 'textPrimary'}
              align="center"
              maxScale={1.2}
              numberOfLines={2}
            >
              {formatWeekLabel(pregnancy, item.date)}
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
