import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { playSelectionHaptic } from '@/src/components/buttons/playSelectionHaptic';
import { PressableView } from '@/src/components/buttons/PressableView';
import { StoredPhoto } from '@/src/components/diary/StoredPhoto';
import { SaveError } from '@/src/components/fields/SaveError';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { RevealCard } from '@/src/components/pregnancy/RevealCard';
import { QueryFallback } from '@/src/components/status/QueryFallback';
import { AppText } from '@/src/components/text/AppText';
import { Footnote } from '@/src/components/text/Footnote';
import { Icon } from '@/src/components/text/Icon';
import { listDatedPhotos } from '@/src/shared/book/bookPhotos';
import { describePhoto } from '@/src/shared/book/bookText';
import { useBook, useUpdateBookDesign, type OpenBook } from '@/src/shared/book/useBook';
import type { DatedPhoto } from '@/src/shared/diary/diaryPhotos';
import { usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import { SmallCover } from './SmallCover';

interface CoverChoiceProps {
  label: string;
  isChecked: boolean;
  onPress: () => void;
  children: ReactNode;
}

function CoverChoice({ label, isChecked, onPress, children }: CoverChoiceProps): ReactElement {
  const { colors } = useTheme();
  return (
    <PressableView
      role="radio"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.choice, { borderColor: isChecked ? colors.accent : colors.background }]}
    >
      <View style={[styles.tile, { backgroundColor: colors.surface }]}>{children}</View>
      {isChecked && (
        <View style={[styles.mark, { backgroundColor: colors.accent }]}>
          <Icon name="check" size={18} color="onAccent" />
        </View>
      )}
    </PressableView>
  );
}

function CoverChoices({ openBook: { book, records, coverPhoto } }: { openBook: OpenBook }): ReactElement {
  const insets = useSafeAreaInsets();
  const { arePhotosVisible } = usePregnancyPolicy();
  const { mutate: updateDesign, error } = useUpdateBookDesign();
  const photos = listDatedPhotos(records).reverse();

  function choosePhoto(photo: DatedPhoto | null): void {
    playSelectionHaptic();
    updateDesign(photo ? { coverPhotoId: photo.id, isCoverPhotoExcluded: 0 } : { isCoverPhotoExcluded: 1 });
  }

  return (
    <>
      <View style={styles.header}>
        <SmallCover book={book} photo={coverPhoto} />
        <SaveError error={error} />
        {photos.length > 0 ? <RevealCard /> : <Footnote text={t`Photos from your diary will appear here.`} />}
      </View>
      <FlatList
        role="radiogroup"
        aria-label={t`Cover photo`}
        data={[null, ...(arePhotosVisible ? photos : [])]}
        keyExtractor={(photo) => photo?.id ?? 'none'}
        numColumns={3}
        initialNumToRender={5}
        windowSize={5}
        contentContainerStyle={[styles.grid, { paddingBottom: insets.bottom + SPACING.lg }]}
        renderItem={({ item: photo }) => (
          <CoverChoice
            label={photo ? describePhoto(photo) : t`No photo`}
            isChecked={photo?.id === coverPhoto?.id}
            onPress={() => choosePhoto(photo)}
          >
            {photo ? (
              <StoredPhoto fileName={photo.fileName} contentFit="cover" />
            ) : (
              <>
                <Icon name="moon-waning-crescent" size={28} />
                <AppText variant="captionLabel" align="center" maxScale={1.3}>{t`No photo`}</AppText>
              </>
            )}
          </CoverChoice>
        )}
      />
    </>
  );
}

/** A choice is saved at once. */
export function BookCoverScreen(): ReactElement {
  const bookQuery = useBook();
  return (
    <>
      <ScreenHeader title={t`Cover photo`} exit="back" />
      {bookQuery.data ? <CoverChoices openBook={bookQuery.data} /> : <QueryFallback query={bookQuery} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.md },
  grid: { paddingHorizontal: SPACING.md },
  choice: { width: '33.33%', padding: SPACING.xxs, borderWidth: 3, borderRadius: RADIUS.card },
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    overflow: 'hidden',
    borderRadius: RADIUS.thumbnail,
  },
  mark: { position: 'absolute', top: SPACING.sm, right: SPACING.sm, padding: 3, borderRadius: RADIUS.round },
});
